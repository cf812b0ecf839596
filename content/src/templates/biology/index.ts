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
import { zoology01 } from './bio2-01';
import { zoology02 } from './bio2-02';
import { zoology03 } from './bio2-03';
import { zoology04 } from './bio2-04';
import { zoology05 } from './bio2-05';
import { zoology06 } from './bio2-06';
import { zoology07 } from './bio2-07';
import { zoology08 } from './bio2-08';
import { zoology09 } from './bio2-09';
import { zoology10 } from './bio2-10';
import { zoology11 } from './bio2-11';
import { zoology12 } from './bio2-12';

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
  ...zoology01,
  ...zoology02,
  ...zoology03,
  ...zoology04,
  ...zoology05,
  ...zoology06,
  ...zoology07,
  ...zoology08,
  ...zoology09,
  ...zoology10,
  ...zoology11,
  ...zoology12,
];
