import type { Template } from '../kit/template';
import { botany01 } from './bio1-01';
import { botany02 } from './bio1-02';
import { botany03 } from './bio1-03';
import { botany04 } from './bio1-04';
import { botany05 } from './bio1-05';
import { botany06 } from './bio1-06';
import { botany07 } from './bio1-07';
import { botany08 } from './bio1-08';
import { botany09 } from './bio1-09';
import { botany10 } from './bio1-10';
import { botany11 } from './bio1-11';
import { botany12 } from './bio1-12';

export const biologyTemplates: Template[] = [
  ...botany01,
  ...botany02,
  ...botany03,
  ...botany04,
  ...botany05,
  ...botany06,
  ...botany07,
  ...botany08,
  ...botany09,
  ...botany10,
  ...botany11,
  ...botany12,
];
