import type { Template } from '../kit/template';
import { bangladeshGeographyTemplates } from './gk-01';
import { bengalHistoryTemplates } from './gk-02';
import { liberationTemplates } from './gk-03';
import { heritageTemplates } from './gk-04';
import { worldGeographyTemplates } from './gk-05';
import { organisationTemplates } from './gk-06';
import { worldHistoryTemplates } from './gk-07';
import { everydayScienceTemplates } from './gk-08';

export const gkTemplates: Template[] = [
  ...bangladeshGeographyTemplates,
  ...bengalHistoryTemplates,
  ...liberationTemplates,
  ...heritageTemplates,
  ...worldGeographyTemplates,
  ...organisationTemplates,
  ...worldHistoryTemplates,
  ...everydayScienceTemplates,
];
