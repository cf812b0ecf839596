import type { Template } from '../kit/template';
import { templates as ictChapter01 } from './ict-01';
import { templates as ictChapter02 } from './ict-02';

export const ictTemplates: Template[] = [...ictChapter01, ...ictChapter02];
