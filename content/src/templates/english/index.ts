import type { Template } from '../kit/template';
import { partsOfSpeechTemplates } from './eng-01';
import { tenseTemplates } from './eng-02';
import { prepositionTemplates } from './eng-03';
import { agreementTemplates } from './eng-04';
import { transformationTemplates } from './eng-05';
import { vocabularyTemplates } from './eng-06';
import { idiomTemplates } from './eng-07';
import { correctionTemplates } from './eng-08';

export const englishTemplates: Template[] = [
  ...partsOfSpeechTemplates,
  ...tenseTemplates,
  ...prepositionTemplates,
  ...agreementTemplates,
  ...transformationTemplates,
  ...vocabularyTemplates,
  ...idiomTemplates,
  ...correctionTemplates,
];
