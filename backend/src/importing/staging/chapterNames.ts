import { problemOf } from '@medha/core/importing/problems';
import { searchableText } from '@medha/core/text/normalise';

import { chapters, subjects } from '../../bank/tables';
import type { Db } from '../../db/database';
import type { BankExtras } from '../reading/bankFile';
import type { ReadQuestion } from '../reading/reading';
import type { StagedQuestion } from './stagedQuestion';

interface Named {
  id: string;
  name: string;
  nameEn: string;
}

const keyOf = (name: string): string =>
  searchableText(name)
    .replace(/^(?:(?:chapter|অধ্যায়)[ -]?)?\d{1,2} ?[.:)।ঃ-] ?(?=\D)/, '')
    .replace(/ (?:and|ও|এবং) |[^\p{L}\p{M}\p{N}]/gu, '');

const namesOf = ({ id, name, nameEn }: Named): string[] => [id, name, nameEn].map(keyOf);

/** Makes a function that finds a row's chapter by its id, or by its name in either language. */
export async function chapterFinder(
  db: Db,
  extras?: BankExtras,
): Promise<(question: ReadQuestion) => StagedQuestion> {
  const subjectNames = new Map(
    (await db.select().from(subjects)).map((row) => [row.id, namesOf(row)]),
  );
  const all = new Map(
    [...(extras?.chapters ?? []), ...(await db.select().from(chapters))].map((row) => [
      row.id,
      row,
    ]),
  );
  const byName = new Map<string, { id: string; subjectId: string }[]>();
  for (const chapter of all.values()) {
    for (const name of new Set(namesOf(chapter)))
      byName.set(name, [...(byName.get(name) ?? []), chapter]);
  }

  return (question) => {
    const { chapter, subject, problems } = question;
    if (!chapter || all.has(chapter)) return { ...question, chapterId: chapter ?? null };
    const named = byName.get(keyOf(chapter)) ?? [];
    // Both physics and mathematics have a chapter called ভেক্টর.
    const said = keyOf(subject ?? '');
    const fitting = named.filter(
      ({ subjectId }) =>
        named.length === 1 ||
        (said &&
          subjectNames.get(subjectId)?.some((name) => name.includes(said) || said.includes(name))),
    );
    return fitting.length === 1
      ? { ...question, chapterId: fitting[0]!.id }
      : {
          ...question,
          chapterId: null,
          problems: [...problems, problemOf('unknown-chapter', chapter)],
        };
  };
}
