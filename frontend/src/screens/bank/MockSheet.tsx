import type { Shelf } from '@medha/core/bank/shelves';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { subjectEmblem } from '@/components/emblems';
import { Button, Column, ListRow, Notice, Sheet, Skeleton, Text } from '@/components/ui';
import { startDownloads } from '@/downloads/queue';
import { bytesOf } from '@/downloads/selection';
import { useMockPlan, useStartMock, type MockPlan } from '@/hooks/useMock';
import { useLocale } from '@/i18n';
import { openQuiz } from '@/lib/quizRoutes';

import { DownloadProgress } from '../downloads/DownloadProgress';
import { useDownloading } from './usePaperDownload';
import { useShareName } from './useShareName';
import { paperFailure } from './wording';

interface MockSheetProps {
  shelf: Shelf;
  onClose: () => void;
}

function Actions({ shelf, plan, onClose }: MockSheetProps & { plan: MockPlan }): ReactElement {
  const { t, format, failure } = useLocale();
  const { size, wanted, minutes, missing } = plan;
  const start = useStartMock(shelf);
  const downloading = useDownloading();
  const full = size === wanted;
  const begin = (): void =>
    start.mutate(undefined, {
      onSuccess(attemptId) {
        onClose();
        openQuiz(attemptId);
      },
    });
  return (
    <>
      {start.error && <Notice tone="wrong" message={failure(start.error)} />}
      {!full && missing.length === 0 && <Notice tone="neutral" message={t('bank.mockLacking')} />}
      {downloading && <DownloadProgress />}
      {!downloading && missing.length > 0 && (
        <Button
          icon={Download}
          variant={full ? 'soft' : 'primary'}
          label={t('bank.mockDownload', {
            count: missing.length,
            size: format.bytes(bytesOf(missing)),
          })}
          onPress={() => startDownloads(missing)}
        />
      )}
      {size > 0 && (
        <Button
          variant={full ? 'primary' : 'soft'}
          label={
            full
              ? t('bank.mockStart', { minutes })
              : t('bank.mockShort', { length: t('bank.length', { count: size, minutes }) })
          }
          busy={start.isPending}
          onPress={begin}
        />
      )}
    </>
  );
}

export function MockSheet({ shelf, onClose }: MockSheetProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const shareName = useShareName();
  const { data: plan, error } = useMockPlan(shelf);
  const help = [
    t('bank.mockHelp'),
    !shelf.format && t('bank.mockPattern'),
    plan?.format.followsExam === false && t('bank.practiceOnly'),
  ];
  return (
    <Sheet
      visible
      title={t('bank.newMock')}
      onClose={onClose}
      footer={plan && <Actions shelf={shelf} plan={plan} onClose={onClose} />}
    >
      <Text variant="small" color="secondary">
        {help.filter(Boolean).join(' ')}
      </Text>
      {error && <Notice tone="wrong" message={paperFailure(error, locale)} />}
      {!plan && !error && <Skeleton height={56} />}
      <Column gap="none">
        {plan?.shares.map((share) => (
          <ListRow
            key={share.subjectIds.join()}
            {...subjectEmblem(share.subjectIds[0]!)}
            title={shareName(share)}
            subtitle={t('bank.held', { count: share.held })}
            trailing={
              <Text bold color={share.held < share.count ? 'warning' : 'text'}>
                {[...new Set([Math.min(share.held, share.count), share.count])]
                  .map((count) => format.number(count))
                  .join('/')}
              </Text>
            }
          />
        ))}
      </Column>
    </Sheet>
  );
}
