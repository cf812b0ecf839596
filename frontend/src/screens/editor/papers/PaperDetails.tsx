import { PAPER_KINDS } from '@medha/core/bank/catalog';
import { examIdOf, EXAMS, sessionOf, TRACKS } from '@medha/core/bank/exams';
import { EARLIEST_PAPER_YEAR } from '@medha/core/bank/paperRules';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormChips, FormSelect, FormText, MarkingFields } from '@/components/editor/FormFields';
import { markingAsTyped } from '@/components/editor/marking';
import { Column, Row, SelectField } from '@/components/ui';
import { useLocale } from '@/i18n';
import { typedNumber } from '@/lib/typedNumber';

import type { PaperValues } from './paperValues';

export function PaperDetails(): ReactElement {
  const { t, nameOf, format } = useLocale();
  const { getValues, reset, control } = useFormContext<PaperValues>();
  const [kind, institution, unit, typedYear] = useWatch({
    control,
    name: ['kind', 'institution', 'unit', 'year'],
  });
  const year = typedNumber(typedYear) ?? 0;

  function fillFromExam(examId: string): void {
    const exam = EXAMS.find(({ id }) => id === examId)!;
    reset({
      ...getValues(),
      ...markingAsTyped(exam.format),
      track: exam.track,
      institution: exam.institution,
      unit: exam.unit ?? '',
    });
  }

  return (
    <>
      <FormChips
        name="kind"
        label={t('editorField.kind')}
        options={PAPER_KINDS.map((value) => ({ value, label: t(`editor.${value}`) }))}
      />
      <SelectField
        label={t('editor.exam')}
        hint={t('editor.examHint')}
        options={EXAMS.map((exam) => ({ value: exam.id, label: nameOf(exam) }))}
        value={examIdOf({ institution, unit })}
        onChange={fillFromExam}
      />
      <FormSelect
        name="track"
        label={t('editorField.track')}
        options={TRACKS.map((value) => ({ value, label: t(`track.${value}`) }))}
      />
      <Row align="flex-start" gap="md">
        <Column grow>
          <FormText name="institution" label={t('editorField.institution')} />
        </Column>
        <Column grow>
          <FormText name="unit" label={t('editorField.unit')} />
        </Column>
      </Row>
      {kind === 'past' && (
        <FormText
          name="year"
          inputMode="numeric"
          label={t('editorField.year')}
          hint={
            year >= EARLIEST_PAPER_YEAR
              ? t('editor.session', { session: format.digits(sessionOf(year)) })
              : t('editor.yearHint')
          }
        />
      )}
      <MarkingFields />
    </>
  );
}
