import { comparableText } from '@medha/core/text/normalise';

import { Problem } from '../http/problem';

/** Answers name options by position, so an option that anyone may have chosen stays in its place. */
export function reorderFault(
  before: { options: string[] },
  after: { options: string[] },
): Problem | undefined {
  const old = before.options.map(comparableText);
  const moved = after.options
    .map(comparableText)
    .some((option, at) => option !== old[at] && old.includes(option));
  return moved ? Problem.invalid({ options: 'Published options cannot change places' }) : undefined;
}
