import type { Template } from '../kit/template';

export const physicsTemplates: Template[] = [];
