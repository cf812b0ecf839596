import { templates } from '@medha/content/templates/index';
import { and } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import type { Db } from '../db/database';
import { Problem } from '../http/problem';
import { readableBy } from '../questions/read';
import { questions } from '../questions/tables';
import { drawFromTemplates } from '../questions/templateDraws';
import type { QuestionProvider } from './provider';

const CANNOT_FILL =
  'The templates cannot make that many new questions for this chapter. Choose fewer, or another chapter';

/** Never gives a question that is in the bank or in one of the candidate's earlier sets. */
export const templateProvider = (db: Db): QuestionProvider => ({
  chapterIds: [...new Set(templates.map(({ chapterId }) => chapterId))],
  async write({ userId, chapterId, difficulty, count }) {
    const drawn = await drawFromTemplates({
      use: 'generator',
      chapterIds: [chapterId],
      count,
      difficulty,
      async taken(gists) {
        const known = await db
          .select({ gist: questions.gist })
          .from(questions)
          .where(and(isAnyOf(questions.gist, gists), readableBy(userId)));
        return new Set(known.map(({ gist }) => gist));
      },
    });
    if (drawn.length < count) throw new Problem(422, 'too-few-templates', CANNOT_FILL);
    return drawn;
  },
});
