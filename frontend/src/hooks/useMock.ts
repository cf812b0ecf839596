import type { Catalog, CatalogChapter } from '@medha/core/bank/catalog';
import type { ExamFormat, Share } from '@medha/core/bank/exams';
import { drawPaper } from '@medha/core/bank/mock';
import type { Shelf } from '@medha/core/bank/shelves';
import type { UseQueryResult } from '@tanstack/react-query';

import { packVersions } from '@/db/bank/packs';
import { isScored, mockPool, mockSupply } from '@/db/bank/papers';
import type { Database } from '@/db/database';

import { getCatalog } from './useCatalog';
import { useLocalMutation, useLocalQuery, type Action } from './useLocalQuery';
import { MINUTE_MS, openPaper } from './usePapers';
import { freshRandom, startQuiz } from './useQuizStart';

export interface MockPlan {
  format: ExamFormat;
  /** With how many questions the phone holds for each. */
  shares: (Share & { held: number })[];
  wanted: number;
  /** Fewer than `wanted` when the phone cannot fill a share. */
  size: number;
  /** A short mock has the same time for each question. */
  minutes: number;
  chapters: CatalogChapter[];
  /** Those of `chapters` that are not downloaded. */
  missing: CatalogChapter[];
}

const sum = (counts: number[]): number => counts.reduce((total, count) => total + count, 0);

const patternOf = ({ past, model }: Shelf) => [...past, ...model][0]!;

/** What its mocks' attempts refer to. An editor's spelling of an institution is no valid id. */
export const mockRefOf = (shelf: Shelf): string =>
  `mock-${shelf.format ? shelf.id : patternOf(shelf).id}`;

/** An institution that an editor added takes the format of its newest paper. */
async function formatOf(db: Database, shelf: Shelf, catalog: Catalog): Promise<ExamFormat> {
  if (shelf.format) return shelf.format;
  const paper = patternOf(shelf);
  const subjectOf = new Map(catalog.chapters.map(({ id, subjectId }) => [id, subjectId]));
  const asked = (await openPaper(db, paper))
    .filter(isScored)
    .flatMap(({ chapterId }) => subjectOf.get(chapterId!) ?? []);
  const split = [...new Set(asked)].map((subjectId) => ({
    subjectIds: [subjectId],
    count: asked.filter((each) => each === subjectId).length,
  }));
  return { ...paper, split };
}

async function planMock(db: Database, shelf: Shelf): Promise<MockPlan> {
  const catalog = await getCatalog();
  const format = await formatOf(db, shelf, catalog);
  const chaptersOf = ({ subjectIds }: Share): CatalogChapter[] =>
    catalog.chapters.filter(
      (each) => subjectIds.includes(each.subjectId) && each.questionCount > 0,
    );
  const chapters = format.split.flatMap(chaptersOf);
  const supply = await mockSupply(
    db,
    chapters.map(({ id }) => id),
  );
  const installed = await packVersions(
    db,
    chapters.map(({ packId }) => packId),
  );
  const shares = format.split.map((share) => ({
    ...share,
    held: sum(chaptersOf(share).map(({ id }) => supply.get(id) ?? 0)),
  }));
  const wanted = sum(shares.map(({ count }) => count));
  const size = sum(shares.map(({ count, held }) => Math.min(count, held)));
  return {
    ...{ format, shares, wanted, size, chapters },
    minutes: Math.ceil((format.durationMin * size) / wanted),
    missing: chapters.filter(({ packId }) => !installed.has(packId)),
  };
}

export const useMockPlan = (shelf: Shelf): UseQueryResult<MockPlan> =>
  useLocalQuery(['packs', 'catalog'], ['mock-plan', mockRefOf(shelf)], (db) => planMock(db, shelf));

/** Draws from what is on the phone. Only a full-length mock can set a best score. */
export const useStartMock = (shelf: Shelf): Action<void, string> =>
  useLocalMutation(async (db, owner) => {
    const { format, wanted, size, minutes, chapters } = await planMock(db, shelf);
    const subjectOf = new Map(chapters.map(({ id, subjectId }) => [id, subjectId]));
    const largestShare = Math.max(...format.split.map(({ count }) => count));
    const pool = await mockPool(db, owner, [...subjectOf.keys()], largestShare);
    const drawn = drawPaper(
      pool.map((question) => ({ ...question, subjectId: subjectOf.get(question.chapterId)! })),
      format.split,
      freshRandom(),
    );
    return startQuiz(db, owner, {
      kind: 'paper',
      mode: 'test',
      refId: size === wanted ? mockRefOf(shelf) : null,
      questionIds: drawn.map(({ id }) => id),
      marks: format,
      keepOptionOrder: false,
      deadline: Date.now() + minutes * MINUTE_MS,
    });
  });
