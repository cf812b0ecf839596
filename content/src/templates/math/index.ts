import type { Template } from '../kit/template';

export const mathTemplates: Template[] = [];
