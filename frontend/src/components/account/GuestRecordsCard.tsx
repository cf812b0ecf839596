import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { Card, FigureTile, Row, Text } from '@/components/ui';
import type { GuestRecords } from '@/db/owners';
import { useLocale } from '@/i18n';

/** What a guest left on this phone, for the signed-in person to recognise. */
export function GuestRecordsCard({ records }: { records: GuestRecords }): ReactElement {
  const { t, format } = useLocale();
  return (
    <>
      <Text color="secondary">{t('account.mergeHelp')}</Text>
      <Card>
        <Row wrap>
          <FigureTile
            icon={ListChecks}
            value={format.number(records.attempts)}
            label={t('account.quizzes')}
          />
          <FigureTile
            icon={Star}
            tone="warning"
            value={format.number(records.bookmarks)}
            label={t('account.bookmarks')}
          />
        </Row>
      </Card>
    </>
  );
}
