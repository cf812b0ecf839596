import type { Template } from '../kit/template';

export const banglaTemplates: Template[] = [];
