import { EXAMS } from '../bank/exams';
import type { PaperDetails } from '../bank/paperRules';
import type { Source } from './preview';

/** A past paper in its exam's latest format, or in that of its institution's nearest unit. */
export function paperOfSource({ institution, unit, year }: Source): PaperDetails {
  const exams = EXAMS.filter((exam) => exam.institution === institution);
  const { track, format } = exams.find((exam) => exam.unit === unit) ?? exams[0]!;
  const { durationMin, markPerQ, negativeMark } = format;
  return { kind: 'past', track, institution, unit, year, durationMin, markPerQ, negativeMark };
}
