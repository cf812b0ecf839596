import type { Template } from '../kit/template';

export const businessTemplates: Template[] = [];
