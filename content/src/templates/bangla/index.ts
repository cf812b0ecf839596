import type { Template } from '../kit/template';
import { soundAndSpellingTemplates } from './ban-01';
import { sandhiTemplates } from './ban-02';
import { compoundTemplates } from './ban-03';
import { syntaxTemplates } from './ban-04';
import { affixTemplates } from './ban-05';
import { vocabularyTemplates } from './ban-06';
import { idiomTemplates } from './ban-07';
import { literatureTemplates } from './ban-08';

export const banglaTemplates: Template[] = [
  ...soundAndSpellingTemplates,
  ...sandhiTemplates,
  ...compoundTemplates,
  ...syntaxTemplates,
  ...affixTemplates,
  ...vocabularyTemplates,
  ...idiomTemplates,
  ...literatureTemplates,
];
