import type { Template } from '../kit/template';
import { templates as busChapter01 } from './bus-01';
import { templates as busChapter02 } from './bus-02';

export const businessTemplates: Template[] = [...busChapter01, ...busChapter02];
