import type { Template } from '../kit/template';

export const gkTemplates: Template[] = [];
