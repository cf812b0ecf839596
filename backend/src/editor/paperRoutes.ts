import { randomUUID } from 'node:crypto';

import { revisionField } from '@medha/core/editing/fields';
import { paperFormSchema } from '@medha/core/editing/paperForm';
import { safeExtend } from 'zod/mini';

import { idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { listPapers, readPaper, writePaper } from './papers';
import { config, STALE } from './routeParts';

export function paperRoutes(api: Api, { db }: Services): void {
  api.get(
    '/editor/papers',
    { config, schema: { summary: 'Every paper, unpublished ones first.' } },
    async () => ({ papers: await listPapers(db) }),
  );

  api.get(
    '/editor/papers/:id',
    {
      config,
      schema: { summary: 'A paper with its numbers and their questions.', params: idParams },
    },
    ({ params }) => readPaper(db, params.id),
  );

  api.post(
    '/editor/papers',
    { config, schema: { summary: 'Adds a paper.', body: paperFormSchema } },
    async ({ body }, reply) =>
      reply.code(201).send(await writePaper(db, { ...body, id: randomUUID() })),
  );

  api.put(
    '/editor/papers/:id',
    {
      config,
      schema: {
        summary: `Replaces a paper, and publishes or unpublishes it. ${STALE}`,
        params: idParams,
        body: safeExtend(paperFormSchema, { revision: revisionField }),
      },
    },
    ({ params: { id }, body: { revision, ...paper } }) =>
      writePaper(db, { ...paper, id }, revision),
  );
}
