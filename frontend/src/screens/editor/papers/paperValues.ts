import type { PaperHeading } from '@medha/core/bank/catalog';
import type { PaperSlot } from '@medha/core/bank/pack';
import type { EditablePaper } from '@medha/core/editing/wire';
import { EXAM_MARKING } from '@medha/core/quiz/score';

import { markingAsTyped, typedMarking, type TypedMarking } from '@/components/editor/marking';
import { typedNumber } from '@/lib/typedNumber';

export interface PaperValues
  extends TypedMarking, Pick<PaperHeading, 'kind' | 'institution' | 'followsExam'> {
  track: PaperHeading['track'] | null;
  unit: string;
  year: string;
  published: boolean;
  slots: PaperSlot[];
}

export const paperValues = (paper?: Partial<EditablePaper>): PaperValues => ({
  kind: paper?.kind ?? 'past',
  track: paper?.track ?? null,
  institution: paper?.institution ?? '',
  unit: paper?.unit ?? '',
  year: String(paper?.year ?? ''),
  ...markingAsTyped({ durationMin: 60, ...EXAM_MARKING, ...paper }),
  followsExam: paper?.followsExam ?? true,
  published: paper?.published ?? false,
  slots: paper?.slots ?? [],
});

export const paperBody = (values: PaperValues): object => ({
  ...values,
  ...typedMarking(values),
  unit: values.unit.trim() || null,
  year: values.kind === 'past' ? typedNumber(values.year) : null,
});

/** Adds these under the numbers after the last. Null is a number with no question to show. */
export function withSlots(slots: PaperSlot[], questionIds: (string | null)[]): PaperSlot[] {
  const last = slots.at(-1)?.number ?? 0;
  const added = questionIds.map((questionId, at): PaperSlot => ({
    number: last + at + 1,
    questionId,
    state: questionId ? 'scored' : 'omitted',
  }));
  return [...slots, ...added];
}
