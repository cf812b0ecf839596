import type { EditableTournament } from '@medha/core/editing/wire';
import type { Question } from '@medha/core/questions/question';
import { plainText } from '@medha/core/text/markup';
import { useState, type ReactElement, type ReactNode } from 'react';

import { editorApi } from '@/api/editor';
import { KeyedQuestion } from '@/components/editor/KeyedQuestion';
import { Badge, Button, Card, ChipGroup, List, Row, Text } from '@/components/ui';
import { useLocale } from '@/i18n';

import { openEditor } from '../parts';
import { RulingSheet } from './RulingSheet';

interface RulingProps {
  id: string;
  question: Question;
  onClose: () => void;
}

function CorrectKey({ id, question, onClose }: RulingProps): ReactElement {
  const { t } = useLocale();
  const [key, setKey] = useState(question.correctIndex);
  const options = question.options.map((option, value) => ({
    value,
    label: `${t('question.letters')[value]}. ${plainText(option)}`,
  }));
  return (
    <RulingSheet
      title={t('editor.correctKey')}
      effect={t('editor.correctKeyEffect')}
      disabled={key === question.correctIndex}
      rule={(reason) => editorApi.correctKey(id, question.id, key, reason)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('editorField.correctIndex')}
        options={options}
        value={key}
        onChange={setKey}
      />
    </RulingSheet>
  );
}

function VoidQuestion({ id, question, onClose }: RulingProps): ReactElement {
  const { t } = useLocale();
  return (
    <RulingSheet
      title={t('editor.void')}
      effect={t('editor.voidEffect')}
      rule={(reason) => editorApi.voidQuestion(id, question.id, reason)}
      onClose={onClose}
    />
  );
}

export function TournamentQuestions({
  bundle,
  header,
}: {
  bundle: EditableTournament;
  header: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  const { id, state } = bundle.tournament;
  const [ruling, setRuling] = useState<{ Sheet: typeof CorrectKey; question: Question }>();
  const hasStarted = state === 'live' || state === 'closed';
  return (
    <>
      <List
        header={header}
        data={bundle.questions}
        initialNumToRender={3}
        keyExtractor={(question) => question.id}
        renderItem={({ item: question, index }) => (
          <Card testID="tournament-question">
            <Row>
              <Text variant="label" color="muted">
                {t('question.number', { number: index + 1 })}
              </Text>
              {question.voided && <Badge tone="wrong" label={t('question.void')} />}
            </Row>
            <KeyedQuestion
              question={question}
              typeset={bundle}
              figure={bundle.figures[question.figureId ?? '']}
            />
            <Row wrap justify="flex-end">
              <Button
                compact
                variant="plain"
                label={t('editor.edit')}
                onPress={() => openEditor(`questions/${question.id}`)}
              />
              {hasStarted && !question.voided && (
                <>
                  <Button
                    compact
                    variant="soft"
                    label={t('editor.correctKey')}
                    onPress={() => setRuling({ Sheet: CorrectKey, question })}
                  />
                  <Button
                    compact
                    variant="danger"
                    label={t('editor.void')}
                    onPress={() => setRuling({ Sheet: VoidQuestion, question })}
                  />
                </>
              )}
            </Row>
          </Card>
        )}
      />
      {ruling && (
        <ruling.Sheet id={id} question={ruling.question} onClose={() => setRuling(undefined)} />
      )}
    </>
  );
}
