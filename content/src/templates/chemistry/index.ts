import type { Template } from '../kit/template';

export const chemistryTemplates: Template[] = [];
