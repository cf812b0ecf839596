import type { Template } from '../kit/template';

export const ictTemplates: Template[] = [];
