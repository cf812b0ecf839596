import type { Template } from '../kit/template';

export const biologyTemplates: Template[] = [];
