import type { CatalogPaper } from '@medha/core/bank/catalog';
import { sessionOf } from '@medha/core/bank/exams';
import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/i18n';
import { space, useColors } from '@/theme';

import { BestScore } from './Sittings';
import { usePaperDownload } from './usePaperDownload';
import { modelName } from './wording';

function DownloadState({ paper, name }: { paper: CatalogPaper; name: string }): ReactElement {
  const { t, format } = useLocale();
  const colors = useColors();
  const { downloaded, busy, download } = usePaperDownload(paper);
  const size = format.bytes(paper.packBytes);
  if (downloaded) {
    return (
      <View accessible role="img" aria-label={t('bank.downloaded')} style={styles.download}>
        <Icon icon={CloudCheck} color="right" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('bank.downloadPaper', { name, size })}
      disabled={busy}
      onPress={download}
      style={styles.download}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.brand.text} />
      ) : (
        <Icon icon={Download} color="brand" />
      )}
      <Text variant="caption" color="muted">
        {size}
      </Text>
    </Touchable>
  );
}

export function PaperRow({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { id, year, questionCount: count, durationMin: minutes, markPerQ, negativeMark } = paper;
  const name = year ? format.digits(sessionOf(year)) : modelName(paper, locale);
  const marks = `+${format.number(markPerQ)}${negativeMark > 0 ? `/−${format.number(negativeMark)}` : ''}`;
  return (
    <Card testID={`paper-${id}`} style={styles.card}>
      <Touchable style={styles.open} onPress={() => router.push(`/paper/${id}`)}>
        <Row wrap>
          <Text bold>{name}</Text>
          <BestScore refId={id} />
        </Row>
        <Text variant="caption" color="muted">
          {`${t('bank.length', { count, minutes })} · ${marks}`}
        </Text>
      </Touchable>
      <DownloadState paper={paper} name={name} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  open: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.gutter },
  download: {
    minWidth: 76,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
