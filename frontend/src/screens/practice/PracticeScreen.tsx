import type { Catalog, CatalogSubject } from '@medha/core/bank/catalog';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { subjectEmblem } from '@/components/emblems';
import { RevisionLinks } from '@/components/practice/RevisionLinks';
import { ContinueCard } from '@/components/quiz/ContinueCard';
import {
  Artwork,
  Card,
  Column,
  EmptyState,
  Loaded,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/i18n';

function SubjectCard({
  subject,
  catalog,
}: {
  subject: CatalogSubject;
  catalog: Catalog;
}): ReactElement {
  const { t, nameOf } = useLocale();
  const largeText = useWindowDimensions().fontScale > 1.15;
  const count = catalog.chapters.filter((chapter) => chapter.subjectId === subject.id).length;
  return (
    <Card
      style={largeText ? styles.whole : styles.half}
      onPress={() => router.push(`/subject/${subject.id}`)}
    >
      <Artwork {...subjectEmblem(subject.id)} size={52} />
      <Column gap="none">
        <Text bold>{nameOf(subject)}</Text>
        <Text variant="small" color="muted">
          {t('practice.chapters', { count })}
        </Text>
      </Column>
    </Card>
  );
}

export function PracticeScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen tab title={t('common.practice')}>
      <ContinueCard />
      <RevisionLinks />
      <Section title={t('practice.subjects')}>
        <Loaded query={useCatalog()}>
          {(catalog) =>
            catalog.subjects.length === 0 ? (
              <EmptyState icon={BookOpen} title={t('practice.noSubjects')} />
            ) : (
              <Row wrap gap="md" align="stretch">
                {catalog.subjects.map((subject) => (
                  <SubjectCard key={subject.id} subject={subject} catalog={catalog} />
                ))}
              </Row>
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { flexBasis: '100%' },
});
