import type { EditorSummary } from '@medha/core/editing/wire';
import { countDistinct, eq, not } from 'drizzle-orm';

import type { Api } from '../http/api';
import { questions } from '../questions/tables';
import { problemReports } from '../reports/tables';
import type { Services } from '../services';
import { paperRoutes } from './paperRoutes';
import { questionRoutes } from './questionRoutes';
import { config } from './routeParts';
import { syllabusRoutes } from './syllabusRoutes';

export async function editorRoutes(api: Api, services: Services): Promise<void> {
  const { db } = services;
  await questionRoutes(api, services);
  paperRoutes(api, services);
  syllabusRoutes(api, services);

  api.get(
    '/editor/summary',
    { config, schema: { summary: 'How many questions are drafts, sealed or reported.' } },
    async (): Promise<EditorSummary> => {
      const [reported] = await db
        .select({ total: countDistinct(problemReports.questionId) })
        .from(problemReports)
        .where(not(problemReports.resolved));
      return {
        drafts: await db.$count(questions, eq(questions.status, 'draft')),
        sealed: await db.$count(questions, eq(questions.status, 'sealed')),
        reportedQuestions: reported!.total,
      };
    },
  );
}
