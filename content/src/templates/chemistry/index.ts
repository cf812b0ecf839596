import type { Template } from '../kit/template';
import { templates as chem1Chapter01 } from './chem1-01';
import { templates as chem1Chapter02 } from './chem1-02';
import { templates as chem1Chapter03 } from './chem1-03';
import { templates as chem1Chapter04 } from './chem1-04';
import { templates as chem1Chapter05 } from './chem1-05';
import { templates as chem2Chapter01 } from './chem2-01';
import { templates as chem2Chapter02 } from './chem2-02';
import { templates as chem2Chapter03 } from './chem2-03';
import { templates as chem2Chapter04 } from './chem2-04';
import { templates as chem2Chapter05 } from './chem2-05';

export const chemistryTemplates: Template[] = [
  ...chem1Chapter01,
  ...chem1Chapter02,
  ...chem1Chapter03,
  ...chem1Chapter04,
  ...chem1Chapter05,
  ...chem2Chapter01,
  ...chem2Chapter02,
  ...chem2Chapter03,
  ...chem2Chapter04,
  ...chem2Chapter05,
];
