import type { Tip } from '@medha/core/bank/pack';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';

import { RichText, TypesetContext } from '@/components/question/RichText';
import { Card, EmptyState, List, Loaded, Screen, Text } from '@/components/ui';
import { loadTips, type LoadedTips } from '@/db/bank/tips';
import type { Database } from '@/db/database';
import { getCatalog, useCatalog } from '@/hooks/useCatalog';
import { useChapterName } from '@/hooks/useChapterName';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { ensurePacks } from '@/hooks/usePacks';
import { useLocale } from '@/i18n';
import { AppFailure } from '@/lib/failure';

/** Tips for the whole subject come first, then each chapter's in the syllabus's order. */
async function openTips(db: Database, subjectId: string): Promise<LoadedTips> {
  const { subjects, chapters } = await getCatalog();
  const subject = subjects.find(({ id }) => id === subjectId);
  if (!subject) throw new AppFailure('not-found');
  if (subject.tipCount === 0) return { tips: [], typeset: { formulas: {}, glyphs: {} } };
  await ensurePacks([subject]);
  const { tips, typeset } = await loadTips(db, subject.packId);
  const place = (tip: Tip): number => chapters.findIndex(({ id }) => id === tip.chapterId);
  return { tips: tips.sort((one, other) => place(one) - place(other)), typeset };
}

function TipCard({ tip }: { tip: Tip }): ReactElement {
  const { t, language } = useLocale();
  const chapterName = useChapterName();
  const english = language === 'en';
  return (
    <Card testID="tip">
      <Text variant="label" color="brand">
        {(tip.chapterId && chapterName(tip.chapterId)) || t('tips.general')}
      </Text>
      <RichText variant="heading" text={(english && tip.titleEn) || tip.title} />
      <RichText color="secondary" text={(english && tip.bodyEn) || tip.body} />
    </Card>
  );
}

export function TipsScreen(): ReactElement {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const { t, nameOf } = useLocale();
  const subject = useCatalog().data?.subjects.find(({ id }) => id === subjectId);
  const query = useLocalQuery(['catalog', 'packs'], ['tips', subjectId], (db) =>
    openTips(db, subjectId),
  );
  return (
    <Screen
      scroll={false}
      title={subject ? t('tips.title', { subject: nameOf(subject) }) : t('practice.tips')}
    >
      {query.error?.kind === 'not-downloaded' ? (
        <EmptyState
          icon={CloudOff}
          title={t('tips.notDownloaded')}
          message={t('tips.notDownloadedHelp')}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      ) : (
        <Loaded inset query={query}>
          {({ tips, typeset }) => (
            <TypesetContext value={typeset}>
              <List
                tabIndex={0}
                data={tips}
                initialNumToRender={4}
                empty={<EmptyState icon={Lightbulb} title={t('tips.none')} />}
                renderItem={({ item }) => <TipCard tip={item} />}
              />
            </TypesetContext>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
