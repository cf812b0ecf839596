import type { CatalogPaper } from '@medha/core/bank/catalog';
import type { PaperSlot } from '@medha/core/bank/pack';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Options } from '@/components/question/Options';
import { QuestionBody } from '@/components/question/QuestionBody';
import { QuestionById } from '@/components/question/QuestionById';
import { SolvedQuestion } from '@/components/question/SolvedQuestion';
import {
  Badge,
  Card,
  EmptyState,
  FilterTabs,
  List,
  Loaded,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import type { StoredSlot } from '@/db/bank/papers';
import { usePaperSlots } from '@/hooks/usePapers';
import { useSubjectGroups } from '@/hooks/useSubjectGroups';
import { useLocale } from '@/i18n';
import { paperName } from '@/lib/paperName';
import { space } from '@/theme';

import { RoutePaper } from './FromCatalog';
import { modelName, paperFailure } from './wording';

const Slot = memo(function Slot({ number, questionId, state }: PaperSlot): ReactElement {
  const { t } = useLocale();
  const heading = t('question.number', { number });
  if (questionId && state === 'scored') {
    return (
      <QuestionById id={questionId}>
        {(loaded) => <SolvedQuestion {...loaded} heading={heading} />}
      </QuestionById>
    );
  }
  return (
    <Card testID="unscored-slot">
      <Row wrap>
        <Text variant="label" color="muted">
          {heading}
        </Text>
        <Badge
          tone="warning"
          icon={Ban}
          label={t(state === 'cancelled' ? 'bank.cancelled' : 'bank.omitted')}
        />
      </Row>
      {questionId && (
        <QuestionById id={questionId}>
          {({ question, assets }) => (
            <>
              <QuestionBody question={question} assets={assets} />
              <Options question={question} assets={assets} />
            </>
          )}
        </QuestionById>
      )}
    </Card>
  );
});

function Slots({ slots }: { slots: StoredSlot[] }): ReactElement {
  const { t, format, nameOf } = useLocale();
  const [subjectId, setSubjectId] = useState('');
  const groups = useSubjectGroups(slots, (slot) => slot.chapterId);
  const tabs = groups.map(({ subject, rows }) => ({
    value: subject.id,
    label: `${nameOf(subject)} ${format.number(rows.length)}`,
  }));
  return (
    <>
      {tabs.length > 1 && (
        <View style={styles.tabs}>
          <FilterTabs
            options={[{ value: '', label: t('common.all') }, ...tabs]}
            value={subjectId}
            onChange={setSubjectId}
          />
        </View>
      )}
      <List
        key={subjectId}
        data={groups.find(({ subject }) => subject.id === subjectId)?.rows ?? slots}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        renderItem={({ item }) => <Slot {...item} />}
      />
    </>
  );
}

function Reader({ paper }: { paper: CatalogPaper }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const query = usePaperSlots(paper);
  const title = [paperName(paper, locale), paper.kind === 'model' && modelName(paper, locale)];
  return (
    <Screen scroll={false} title={title.filter(Boolean).join(' · ')}>
      {query.error && !query.data ? (
        <EmptyState
          icon={CloudOff}
          title={t('common.failed')}
          message={paperFailure(query.error, locale)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      ) : (
        <Loaded inset query={query}>
          {(slots) => <Slots slots={slots} />}
        </Loaded>
      )}
    </Screen>
  );
}

export const ReadScreen = (): ReactElement => (
  <RoutePaper>{(paper) => <Reader paper={paper} />}</RoutePaper>
);

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.gutter } });
