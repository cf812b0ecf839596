import { paperFormSchema } from '@medha/core/editing/paperForm';
import type { EditablePaper } from '@medha/core/editing/wire';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { editorApi } from '@/api/editor';
import { paperLabel } from '@/components/editor/choices';
import { FieldError, FormSwitch } from '@/components/editor/FormFields';
import { FormScreen, LoadedScreen, Restored } from '@/components/editor/FormScreen';
import { Folded } from '@/components/editor/QuestionFields';
import { QuestionLine } from '@/components/editor/QuestionLine';
import { QuestionPicker } from '@/components/editor/QuestionPicker';
import { TypesetContext } from '@/components/question/RichText';
import { Badge, Button, Card, Column, List, Notice, Row, Section, Text } from '@/components/ui';
import { typesetOf, useEditorQuery, useListedQuestions } from '@/hooks/editor/queries';
import { useEditorForm, type FormStatus } from '@/hooks/editor/useEditorForm';
import { useLocale } from '@/i18n';
import { showToast } from '@/store/toast';

import { NEW, openEditor, startedFrom } from '../parts';
import { PaperDetails } from './PaperDetails';
import { paperBody, paperValues, withSlots, type PaperValues } from './paperValues';
import { SlotSheet } from './SlotSheet';

function PaperContents({ paperId, status }: { paperId: string; status: FormStatus }): ReactElement {
  const { t, format } = useLocale();
  const { value: slots, onChange } = useController<PaperValues, 'slots'>({ name: 'slots' }).field;
  const detailsFaulty = Object.keys(useFormState().errors).some((field) => field !== 'slots');
  const [sheet, setSheet] = useState<number | 'picker'>();
  const close = (): void => setSheet(undefined);
  const ids = slots.flatMap(({ questionId }) => questionId ?? []);
  const bundle = useListedQuestions(ids).data;
  const questions = new Map(bundle?.questions.map((question) => [question.id, question]));
  const drafts = slots.filter(
    ({ state, questionId }) => state === 'scored' && questions.get(questionId!)?.status === 'draft',
  );

  const header = (
    <>
      <Restored {...status} />
      <Folded
        label={t('editor.paperDetails')}
        open={detailsFaulty || status.restored || Boolean(status.conflict)}
      >
        <PaperDetails />
      </Folded>
      <FormSwitch
        name="published"
        title={t('editorField.published')}
        subtitle={t('editor.publishPaperHint')}
      />
      <FieldError name="slots" />
      {drafts.length > 0 && (
        <Notice tone="warning" message={t('editor.draftsLeft', { count: drafts.length })}>
          <Row wrap>
            <Button
              compact
              label={t('editor.queue')}
              onPress={() => openEditor(`queue?paperId=${paperId}`)}
            />
            <Button
              compact
              variant="plain"
              label={t('editor.setChapter')}
              onPress={() => openEditor(`questions?paperId=${paperId}&status=draft`)}
            />
          </Row>
        </Notice>
      )}
      <Section title={t('common.questions', { count: slots.length })}>
        <Row wrap>
          <Button
            compact
            variant="soft"
            icon={Plus}
            label={t('editor.newQuestion')}
            onPress={() => openEditor(`questions/${NEW}?paperId=${paperId}`)}
          />
          <Button
            compact
            variant="soft"
            label={t('editor.pick')}
            onPress={() => setSheet('picker')}
          />
          <Button
            compact
            variant="plain"
            label={t('editor.addOmitted')}
            onPress={() => onChange(withSlots(slots, [null]))}
          />
        </Row>
      </Section>
    </>
  );

  return (
    <TypesetContext value={bundle ?? typesetOf()}>
      <List
        gap="sm"
        data={slots}
        extraData={bundle}
        header={header}
        keyExtractor={({ questionId }, at) => questionId ?? String(at)}
        renderItem={({ item: { number, questionId, state }, index }) => {
          const question = questions.get(questionId!);
          return (
            <Card testID="slot" style={styles.slot} onPress={() => setSheet(index)}>
              <Text bold color="brand" style={styles.number}>
                {format.digits(number)}
              </Text>
              <Column gap="xs" grow>
                {state !== 'scored' && <Badge tone="wrong" label={t(`editor.${state}`)} />}
                <Row>{question && <QuestionLine question={question} />}</Row>
              </Column>
            </Card>
          );
        }}
      />
      {typeof sheet === 'number' && slots[sheet] && (
        <SlotSheet slots={slots} at={sheet} onChange={onChange} onClose={close} />
      )}
      {sheet === 'picker' && (
        <QuestionPicker
          statuses={['published', 'draft']}
          picked={ids}
          onAdd={(added) => onChange(withSlots(slots, added))}
          onClose={close}
        />
      )}
    </TypesetContext>
  );
}

function PaperForm({ paper }: { paper?: EditablePaper }): ReactElement {
  const locale = useLocale();
  const editing = useEditorForm({
    name: `paper:${paper?.id ?? NEW}`,
    stored: { values: paperValues(paper), revision: paper?.revision },
    schema: paperFormSchema,
    toBody: paperBody,
    save: (body, revision) => editorApi.save('papers', body, startedFrom(paper?.id, revision)),
    onSaved({ id }) {
      showToast(locale.t('editor.saved'));
      if (!paper) router.setParams({ id });
    },
  });
  return (
    <FormScreen
      editing={editing}
      scroll={!paper}
      title={paper ? paperLabel(paper, locale) : locale.t('editor.newPaper')}
    >
      {paper ? <PaperContents paperId={paper.id} status={editing} /> : <PaperDetails />}
    </FormScreen>
  );
}

function StoredPaper({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  return (
    <LoadedScreen
      title={t('editor.paper')}
      query={useEditorQuery(['paper', id], () => editorApi.paper(id))}
    >
      {(paper) => <PaperForm paper={paper} />}
    </LoadedScreen>
  );
}

export function PaperFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === NEW ? <PaperForm /> : <StoredPaper key={id} id={id} />;
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  number: { minWidth: 28 },
});
