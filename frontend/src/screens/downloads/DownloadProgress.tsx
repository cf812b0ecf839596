import type { ReactElement } from 'react';

import { Button, Column, Notice, ProgressBar, Row, Text } from '@/components/ui';
import { cancelDownloads, doneBytes, resumeDownloads, useDownloads } from '@/downloads/queue';
import { useLocale } from '@/i18n';

/** How far the queue has got, or why it stopped. */
export function DownloadProgress(): ReactElement {
  const { t, format, failure } = useLocale();
  const queue = useDownloads();
  if (queue.failure) {
    const cause = queue.failure.kind === 'offline' ? t('downloads.cut') : failure(queue.failure);
    return (
      <>
        <Notice tone="wrong" message={`${cause} ${t('downloads.kept')}`} />
        <Row>
          <Button variant="plain" label={t('common.cancel')} onPress={cancelDownloads} />
          <Button grow label={t('common.retry')} onPress={resumeDownloads} />
        </Row>
      </>
    );
  }
  const done = doneBytes(queue);
  return (
    <>
      <Row>
        <Column gap="none" grow>
          <Text bold>{t('downloads.running')}</Text>
          <Text variant="small" color="muted">
            {t('downloads.progress', {
              done: format.bytes(done),
              total: format.bytes(queue.totalBytes),
            })}
          </Text>
        </Column>
        <Button compact variant="soft" label={t('common.cancel')} onPress={cancelDownloads} />
      </Row>
      <ProgressBar value={done / queue.totalBytes} label={t('downloads.running')} />
    </>
  );
}
