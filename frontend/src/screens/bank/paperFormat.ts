import type { CatalogPaper } from '@medha/core/bank/catalog';

import type { Locale } from '@/i18n';

export function paperFormat(paper: CatalogPaper, { t }: Locale): string {
  const { questionCount: count, durationMin: minutes, markPerQ: mark, negativeMark: cost } = paper;
  const format = t('bank.format', { count, minutes, mark, cost });
  if (!paper.followsExam) return `${format}\n${t('bank.practiceOnly')}`;
  return paper.kind === 'model' ? `${format}\n${t('bank.unofficial')}` : format;
}
