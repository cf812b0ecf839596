import { IMPORT_LIMITS } from '@medha/core/importing/limits';
import type { ImportState, ImportSummary } from '@medha/core/importing/preview';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EXPORTS, importApi } from '@/api/importing';
import {
  Badge,
  Button,
  List,
  ListRow,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '@/components/ui';
import { useEditorAction, useEditorQuery } from '@/hooks/editor/queries';
import { useLocale } from '@/i18n';
import { importProblem } from '@/i18n/importProblems';
import { handOver } from '@/lib/handOver';
import { pickedBytes } from '@/lib/pickedBytes';
import { showToast } from '@/store/toast';
import type { Tone } from '@/theme';

const STATE_TONES: Partial<Record<ImportState, Tone>> = {
  saved: 'right',
  refused: 'wrong',
  preview: 'warning',
  undone: 'neutral',
};
const NAME_LENGTH = 100;

const open = (id: string): void => router.push(`/editor/imports/${id}`);

function PastImport({ id, name, state, total, createdAt }: ImportSummary): ReactElement {
  const { t, format } = useLocale();
  return (
    <ListRow
      title={name}
      subtitle={`${format.dateTime(Date.parse(createdAt))} · ${t('common.questions', { count: total })}`}
      trailing={
        <Badge label={t(`importing.state-${state}`)} tone={STATE_TONES[state] ?? 'brand'} />
      }
      onPress={() => open(id)}
    />
  );
}

function ExportButton({ kind }: { kind: keyof typeof EXPORTS }): ReactElement {
  const { t } = useLocale();
  const { mutate, isPending } = useEditorAction(async () =>
    handOver(EXPORTS[kind].name, await importApi.exported(kind)),
  );
  return (
    <Button
      compact
      variant="soft"
      icon={Download}
      label={t(`importing.${kind}`)}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}

function NewImport(): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [text, setText] = useState('');
  const paste = useEditorAction(async () =>
    open(await importApi.start(t('importing.pasted'), text)),
  );
  const upload = useEditorAction(async (file: DocumentPickerAsset) =>
    open(await importApi.start(file.name.slice(-NAME_LENGTH), await pickedBytes(file))),
  );

  async function pick(): Promise<void> {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    const code =
      file.size === 0 ? 'empty' : (file.size ?? 0) > IMPORT_LIMITS.fileBytes && 'too-large';
    if (code) showToast(importProblem({ code }, locale), { tone: 'wrong' });
    else upload.mutate(file);
  }

  return (
    <>
      <TextField
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        label={t('importing.paste')}
        hint={t('importing.pasteHint')}
        placeholder={t('importing.example')}
        value={text}
        onChangeText={setText}
        style={styles.paste}
      />
      <Button
        label={t('importing.preview')}
        disabled={!text.trim()}
        busy={paste.isPending}
        onPress={() => paste.mutate()}
      />
      <Button
        variant="soft"
        icon={FileUp}
        label={t('importing.pick')}
        busy={upload.isPending}
        onPress={pick}
      />
      <Text variant="small" color="muted" center>
        {t('importing.pickHint', { size: format.bytes(IMPORT_LIMITS.fileBytes) })}
      </Text>
    </>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useLocale();
  const past = useEditorQuery(['imports'], importApi.list);
  return (
    <Screen title={t('importing.title')} scroll={false}>
      <List
        data={past.data}
        gap="none"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastImport {...item} />}
        header={
          <>
            <NewImport />
            <Section title={t('importing.exports')}>
              <Row wrap>
                <ExportButton kind="drafts" />
                <ExportButton kind="bank" />
              </Row>
              <Text variant="small" color="muted">
                {t('importing.exportHint')}
              </Text>
            </Section>
            <Section title={t('importing.past')}>{null}</Section>
          </>
        }
        empty={
          <Loaded query={past}>{() => <Text color="muted">{t('importing.nonePast')}</Text>}</Loaded>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ paste: { height: 180 } });
