import type { Template } from '../kit/template';

export const englishTemplates: Template[] = [];
