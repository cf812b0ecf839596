import type { Template } from '../kit/template';
import { botany01 } from './bio1-01';
import { botany02 } from './bio1-02';
import { botany03 } from './bio1-03';
import { botany04 } from './bio1-04';

export const biologyTemplates: Template[] = [...botany01, ...botany02, ...botany03, ...botany04];
