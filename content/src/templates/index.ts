import { accountingTemplates } from './accounting';
import { banglaTemplates } from './bangla';
import { biologyTemplates } from './biology';
import { businessTemplates } from './business';
import { chemistryTemplates } from './chemistry';
import { englishTemplates } from './english';
import { gkTemplates } from './gk';
import { ictTemplates } from './ict';
import { mathTemplates } from './math';
import { physicsTemplates } from './physics';
import type { Template } from './kit/template';

export const templates: Template[] = [
  ...physicsTemplates,
  ...chemistryTemplates,
  ...mathTemplates,
  ...biologyTemplates,
  ...banglaTemplates,
  ...englishTemplates,
  ...gkTemplates,
  ...ictTemplates,
  ...accountingTemplates,
  ...businessTemplates,
];
