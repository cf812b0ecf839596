import {
  EDITING_LIMITS,
  NO_CHAPTER,
  type ListedQuestion,
  type QuestionFilter,
} from '@medha/core/editing/wire';
import type { QuestionStatus } from '@medha/core/questions/question';
import { TEXT_LIMITS } from '@medha/core/questions/rules';
import { plainText } from '@medha/core/text/markup';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { editorApi } from '@/api/editor';
import { TypesetContext } from '@/components/question/RichText';
import {
  Button,
  Card,
  CheckMark,
  Chip,
  EmptyState,
  FilterTabs,
  List,
  Loaded,
  Row,
  SearchField,
  SelectSheet,
  Text,
  Touchable,
} from '@/components/ui';
import type { Choice, ChoiceProps } from '@/components/ui/Choices';
import { typesetOf, useEditorPages } from '@/hooks/editor/queries';
import { useSettled } from '@/hooks/useSettled';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useLocale } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';

import { labelOf, useChapterChoices, usePaperChoices, useSubjectChoices } from './choices';
import { QuestionLine } from './QuestionLine';

/** The revision that each chosen question had when it was chosen, by id. */
export type Selection = ReadonlyMap<string, number>;

function FilterChip({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<string | undefined> & { label: string }): ReactElement {
  const { t } = useLocale();
  const [open, setOpen] = useState(false);
  const all: Choice<string | undefined> = { value: undefined, label: t('common.all') };
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={labelOf(options, value) ?? label}
        selected={Boolean(value)}
        role="button"
        aria-checked={undefined}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        title={label}
        visible={open}
        onClose={() => setOpen(false)}
        options={[all, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface QuestionBrowserProps {
  /** The tabs. Undefined is "all". */
  statuses: readonly (QuestionStatus | undefined)[];
  initial: QuestionFilter;
  selection: Selection;
  onSelect: (selection: Selection) => void;
  /** Without it a tap on a row ticks the row. */
  onOpen?: (id: string) => void;
  notice?: (filter: QuestionFilter) => ReactNode;
}

/** The searchable list of questions, with a tick box on each. */
export function QuestionBrowser({
  statuses,
  initial,
  selection,
  onSelect,
  onOpen,
  notice,
}: QuestionBrowserProps): ReactElement {
  const { t, format } = useLocale();
  const [chosen, setChosen] = useState(initial);
  const [search, setSearch] = useState('');
  const filter = { ...chosen, search: useSettled(search) || undefined };
  const narrow = (change: QuestionFilter): void => setChosen({ ...chosen, ...change });
  const pages = useEditorPages(
    ['questions', filter],
    (after?: string) => editorApi.questions({ ...filter, after }),
    ({ next }) => next,
  );
  const typeset = useMemo(() => typesetOf(pages.data), [pages.data]);
  const total = pages.data?.[0]?.total ?? 0;

  const select = (questions: ListedQuestion[]): void => {
    const added = questions.map(({ id, revision }) => [id, revision] as const);
    onSelect(
      new Map([...new Map([...selection, ...added])].slice(0, EDITING_LIMITS.questionsAtOnce)),
    );
  };
  const toggle = (question: ListedQuestion): void =>
    selection.has(question.id)
      ? onSelect(new Map([...selection].filter(([id]) => id !== question.id)))
      : select([question]);
  const selectAll = useMutation({
    mutationFn: () => editorApi.questions({ ...filter, limit: EDITING_LIMITS.questionsAtOnce }),
    onSuccess: ({ questions }) => select(questions),
    onError: useFailureToast(),
  });

  const chapters = [
    { value: NO_CHAPTER, label: t('editor.noChapter') },
    ...useChapterChoices(chosen.subjectId),
  ];
  const header = (
    <>
      <SearchField value={search} onChangeText={setSearch} maxLength={TEXT_LIMITS.name} />
      <FilterTabs
        options={statuses.map((value) => ({
          value,
          label: t(value ? `editor.${value}` : 'common.all'),
        }))}
        value={chosen.status}
        onChange={(status) => narrow({ status })}
      />
      <Row wrap>
        <FilterChip
          label={t('editorField.subjectId')}
          options={useSubjectChoices()}
          value={chosen.subjectId}
          onChange={(subjectId) => narrow({ subjectId, chapterId: undefined })}
        />
        <FilterChip
          label={t('editorField.chapterId')}
          options={chapters}
          value={chosen.chapterId}
          onChange={(chapterId) =>
            narrow(chapterId === NO_CHAPTER ? { chapterId, subjectId: undefined } : { chapterId })
          }
        />
        <FilterChip
          label={t('editor.paper')}
          options={usePaperChoices()}
          value={chosen.paperId}
          onChange={(paperId) => narrow({ paperId })}
        />
      </Row>
      {notice?.(filter)}
      {total > 0 && (
        <Row>
          <Text variant="label" color="muted" grow>
            {t('common.questions', { count: total })}
          </Text>
          <Button
            compact
            variant="plain"
            busy={selectAll.isPending}
            label={
              total > EDITING_LIMITS.questionsAtOnce
                ? t('editor.selectFirst', { number: format.number(EDITING_LIMITS.questionsAtOnce) })
                : t('editor.selectAll')
            }
            onPress={() => selectAll.mutate()}
          />
        </Row>
      )}
    </>
  );

  return (
    <TypesetContext value={typeset}>
      <List
        data={pages.data?.flatMap(({ questions }) => questions)}
        extraData={selection}
        gap="sm"
        header={header}
        keyExtractor={({ id }) => id}
        onEndReached={pages.loadMore}
        empty={
          <Loaded query={pages}>
            {() => (
              <EmptyState
                icon={SearchX}
                title={t('common.noMatch')}
                message={t('editor.noQuestions')}
              />
            )}
          </Loaded>
        }
        renderItem={({ item }) => (
          <Card testID="listed-question" style={styles.row}>
            <Touchable
              role="checkbox"
              aria-checked={selection.has(item.id)}
              aria-label={plainText(item.text)}
              onPress={() => toggle(item)}
              style={styles.tick}
            >
              <CheckMark checked={selection.has(item.id)} />
            </Touchable>
            <Touchable
              onPress={() => (onOpen ? onOpen(item.id) : toggle(item))}
              style={styles.words}
            >
              <QuestionLine question={item} />
            </Touchable>
          </Card>
        )}
      />
    </TypesetContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0 },
  tick: { width: TOUCH_TARGET + space.sm, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, flexDirection: 'row', paddingVertical: space.md, paddingRight: space.lg },
});
