import type { CatalogPaper } from '@medha/core/bank/catalog';

import type { Locale } from '@/i18n';
import { failureOf } from '@/lib/failure';

export const modelName = ({ followsExam }: CatalogPaper, { t }: Locale): string =>
  t(followsExam ? 'bank.modelPaper' : 'bank.practicePaper');

/** The common sentence for a missing pack speaks of a chapter. */
export const paperFailure = (error: unknown, { t, failure }: Locale): string =>
  failureOf(error).kind === 'not-downloaded' ? t('bank.notDownloaded') : failure(error);
