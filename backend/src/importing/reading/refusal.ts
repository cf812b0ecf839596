import { IMPORT_LIMITS, MEGABYTE } from '@medha/core/importing/limits';
import { type FileProblemCode, type Problem, problemOf } from '@medha/core/importing/problems';

/** A file that cannot be read at all. */
export class Refusal extends Error {
  readonly problem: Problem<FileProblemCode>;

  constructor(code: FileProblemCode, detail?: string) {
    const problem = problemOf(code, detail);
    super(problem.message);
    this.problem = problem;
  }
}

export function limitBytes(bytes: number, limit: number): void {
  if (bytes > limit) throw new Refusal('too-large', `> ${limit / MEGABYTE} MB`);
}

export function limitRows(rows: number, limit: number = IMPORT_LIMITS.rows): void {
  if (rows > limit) throw new Refusal('too-many-rows', `> ${limit}`);
}
