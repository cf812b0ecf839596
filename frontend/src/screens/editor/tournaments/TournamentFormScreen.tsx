import { TRACKS, type Track } from '@medha/core/bank/exams';
import type { EditableTournament } from '@medha/core/editing/wire';
import { EXAM_MARKING } from '@medha/core/quiz/score';
import { dhakaDay, dhakaDayStart } from '@medha/core/time/dhaka';
import { tournamentFormSchema } from '@medha/core/tournaments/form';
import { TOURNAMENT_TYPES, type TournamentType } from '@medha/core/tournaments/rules';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { editorApi } from '@/api/editor';
import { DateTimeField } from '@/components/editor/DateTimeField';
import {
  FieldError,
  FormChips,
  FormText,
  MarkingFields,
  useFieldError,
} from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen, Restored } from '@/components/editor/FormScreen';
import { markingAsTyped, typedMarking, type TypedMarking } from '@/components/editor/marking';
import { QuestionLine } from '@/components/editor/QuestionLine';
import { QuestionPicker } from '@/components/editor/QuestionPicker';
import { TypesetContext } from '@/components/question/RichText';
import { Button, Card, Chip, Field, IconButton, List, Notice, Row, Section } from '@/components/ui';
import { typesetOf, useEditorQuery, useListedQuestions } from '@/hooks/editor/queries';
import { useEditorForm, type FormStatus } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';

import { NEW, startedFrom, useLeaveSaved } from '../parts';

const EVENING_MS = 20 * 3_600_000;

interface Values extends TypedMarking {
  title: string;
  type: TournamentType;
  tracks: Track[];
  startAt: string;
  questionIds: string[];
}

function valuesOf(stored: EditableTournament | undefined, now: number): Values {
  const { tournament, questions = [] } = stored ?? {};
  return {
    title: tournament?.title ?? '',
    type: tournament?.type ?? 'daily',
    tracks: tournament?.tracks ?? [],
    startAt:
      tournament?.startAt ?? new Date(dhakaDayStart(dhakaDay(now) + 1) + EVENING_MS).toISOString(),
    ...markingAsTyped(tournament ?? { durationMin: 20, ...EXAM_MARKING }),
    questionIds: questions.map(({ id }) => id),
  };
}

function Details(): ReactElement {
  const { t } = useLocale();
  const start = useController<Values, 'startAt'>({ name: 'startAt' }).field;
  const { value: tracks, onChange } = useController<Values, 'tracks'>({ name: 'tracks' }).field;
  const toggle = (track: Track): void =>
    onChange(TRACKS.filter((each) => tracks.includes(each) !== (each === track)));
  return (
    <>
      <FormText name="title" label={t('editorField.title')} />
      <FormChips
        name="type"
        label={t('editorField.type')}
        options={TOURNAMENT_TYPES.map((value) => ({ value, label: t(`editor.${value}`) }))}
      />
      <DateTimeField
        label={t('editorField.startAt')}
        error={useFieldError('startAt')}
        value={start.value}
        onChange={start.onChange}
      />
      <MarkingFields />
      <Field label={t('editorField.tracks')} hint={t('editor.tracksHint')}>
        <Row wrap>
          {TRACKS.map((track) => (
            <Chip
              key={track}
              label={t(`track.${track}`)}
              selected={tracks.includes(track)}
              onPress={() => toggle(track)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

function Contents({ id, status }: { id: string; status: FormStatus }): ReactElement {
  const { t } = useLocale();
  const { value: ids, onChange } = useController<Values, 'questionIds'>({
    name: 'questionIds',
  }).field;
  const [picking, setPicking] = useState(false);
  const bundle = useListedQuestions(ids).data;
  const questions = new Map(bundle?.questions.map((question) => [question.id, question]));
  const warning = <Notice tone="warning" message={t('editor.publishedWarning')} />;
  const header = (
    <>
      <Restored {...status} />
      <Details />
      <Section
        title={t('common.questions', { count: ids.length })}
        action={
          <Button
            compact
            variant="soft"
            icon={Plus}
            label={t('editor.pick')}
            onPress={() => setPicking(true)}
          />
        }
      >
        <FieldError name="questionIds" />
        {ids.some((each) => questions.get(each)?.status === 'published') && warning}
      </Section>
    </>
  );
  return (
    <TypesetContext value={bundle ?? typesetOf()}>
      <List
        gap="sm"
        header={header}
        data={ids}
        extraData={bundle}
        keyExtractor={(each) => each}
        renderItem={({ item }) => (
          <Card testID="picked-question">
            <Row justify="flex-end">
              {questions.has(item) && <QuestionLine question={questions.get(item)!} />}
              <IconButton
                icon={X}
                variant="plain"
                label={t('editor.remove')}
                onPress={() => onChange(ids.filter((each) => each !== item))}
              />
            </Row>
          </Card>
        )}
      />
      {picking && (
        <QuestionPicker
          statuses={['sealed', 'published']}
          freeFor={id}
          picked={ids}
          notice={(filter) => filter.status === 'published' && warning}
          onAdd={(added) => onChange([...ids, ...added])}
          onClose={() => setPicking(false)}
        />
      )}
    </TypesetContext>
  );
}

function TournamentForm({
  stored,
  now,
}: {
  stored?: EditableTournament;
  now: () => number;
}): ReactElement {
  const { t } = useLocale();
  const { id = NEW, revision } = stored?.tournament ?? {};
  const editing = useEditorForm({
    name: `tournament:${id}`,
    stored: { values: valuesOf(stored, now()), revision },
    schema: tournamentFormSchema(now),
    toBody: (values) => ({ ...values, ...typedMarking(values) }),
    save: (body, from) => editorApi.save('tournaments', body, startedFrom(id, from)),
    onSaved: useLeaveSaved(),
  });
  return (
    <FormScreen
      editing={editing}
      scroll={false}
      title={t(stored ? 'editor.editTournament' : 'editor.newTournament')}
    >
      <Contents id={id} status={editing} />
    </FormScreen>
  );
}

export function TournamentFormScreen(): ReactElement {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useEditorQuery(['tournament-form', id], () =>
    Promise.all([editorApi.clockOffset(), id ? editorApi.tournament(id) : undefined]),
  );
  return (
    <LoadedScreen title={t('common.tournaments')} query={query}>
      {([offset, stored]) => <TournamentForm stored={stored} now={() => Date.now() + offset} />}
    </LoadedScreen>
  );
}
