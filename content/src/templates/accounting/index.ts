import type { Template } from '../kit/template';

export const accountingTemplates: Template[] = [];
