import type { Template } from '../kit/template';
import { templates as accChapter01 } from './acc-01';
import { templates as accChapter02 } from './acc-02';

export const accountingTemplates: Template[] = [...accChapter01, ...accChapter02];
