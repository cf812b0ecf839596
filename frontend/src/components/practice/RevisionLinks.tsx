import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { Card, ListRow } from '@/components/ui';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useMistakeTotals } from '@/hooks/useMistakes';
import { useLocale } from '@/i18n';
import { space } from '@/theme';

/** The ways to the Mistake Bank and Bookmarks, with what each holds. */
export function RevisionLinks(): ReactElement {
  const { t } = useLocale();
  const { total = 0, due = 0 } = useMistakeTotals().data ?? {};
  const starred = useBookmarks().data?.length ?? 0;
  const mistakes = t('common.questions', { count: total });
  return (
    <Card style={{ gap: 0, paddingVertical: space.sm }}>
      <ListRow
        icon={NotebookPen}
        tone="wrong"
        title={t('mistakes.title')}
        subtitle={due > 0 ? `${mistakes} · ${t('mistakes.dueCount', { count: due })}` : mistakes}
        onPress={() => router.push('/mistakes')}
      />
      <ListRow
        icon={Star}
        tone="warning"
        title={t('bookmarks.title')}
        subtitle={t('common.questions', { count: starred })}
        onPress={() => router.push('/bookmarks')}
      />
    </Card>
  );
}
