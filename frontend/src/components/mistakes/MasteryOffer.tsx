import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/components/ui';
import { useMastering } from '@/hooks/useMastering';
import { useMistake } from '@/hooks/useMistakes';
import { useLocale } from '@/i18n';

/** Appears once a mistake has been revised correctly twice in a row. */
export function MasteryOffer({ questionId }: { questionId: string }): ReactNode {
  const { t } = useLocale();
  const { master, busy } = useMastering(questionId);
  return (
    useMistake(questionId).data?.offerMastery && (
      <Notice tone="right" icon={Award} message={t('mistakes.offer')}>
        <Button compact label={t('mistakes.master')} busy={busy} onPress={master} />
      </Notice>
    )
  );
}
