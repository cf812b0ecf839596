import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Button, Icon, Notice, Row, Text } from '@/components/ui';
import type { RefusedItem } from '@/db/outbox';
import { useOutboxStatus, useRetryRefused, useUser } from '@/hooks/useAccount';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';

import { openSignIn } from './SignInPrompt';

function Refused({ items }: { items: RefusedItem[] }): ReactElement {
  const { t, message } = useLocale();
  const onError = useFailureToast();
  const retry = useRetryRefused();
  const newest = items.at(-1)!;
  return (
    <Notice
      tone="warning"
      message={`${t('account.refused', { count: items.length })}\n${message(newest.refusal)}`}
    >
      <Row wrap>
        <Button
          compact
          variant="plain"
          label={t('common.retry')}
          onPress={() => retry.mutate(undefined, { onError })}
        />
        {newest.kind === 'attempt' && (
          <Button
            compact
            variant="plain"
            label={t('account.viewResult')}
            onPress={() => router.push(`/result/${newest.key}`)}
          />
        )}
      </Row>
    </Notice>
  );
}

/** Says how many results wait to upload, and nothing when none do. A guest is offered sign-in. */
export function SyncLine(): ReactElement | null {
  const { t } = useLocale();
  const user = useUser();
  const { data } = useOutboxStatus();
  if (!data) return null;
  return (
    <>
      {data.results > 0 && (
        <Row role="status">
          <Icon icon={user ? CloudUpload : CloudOff} color="muted" size={16} />
          <Text variant="small" color="muted" grow>
            {user ? t('account.waiting', { count: data.results }) : t('account.onlyHere')}
          </Text>
          {!user && (
            <Button compact variant="plain" label={t('account.signIn')} onPress={openSignIn} />
          )}
        </Row>
      )}
      {data.refused.length > 0 && <Refused items={data.refused} />}
    </>
  );
}
