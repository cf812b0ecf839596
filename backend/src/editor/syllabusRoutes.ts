import { randomUUID } from 'node:crypto';

import {
  chapterFormSchema,
  subjectFormSchema,
  tipFormSchema,
} from '@medha/core/editing/syllabusForms';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { tips } from '../bank/tables';
import { idParams, idSchema, type Api } from '../http/api';
import { Problem } from '../http/problem';
import type { Services } from '../services';
import { config, revised, revisionQuery, STALE } from './routeParts';
import { readSyllabus, writeChapter, writeSubject } from './syllabus';
import { removeTip, tipsWhere, writeTip } from './tips';

export function syllabusRoutes(api: Api, { db }: Services): void {
  const params = idParams;

  api.get(
    '/editor/syllabus',
    { config, schema: { summary: 'Subjects and chapters, with their revisions.' } },
    () => readSyllabus(db),
  );

  api.post(
    '/editor/subjects',
    { config, schema: { summary: 'Adds a subject.', body: subjectFormSchema } },
    async ({ body }, reply) => reply.code(201).send(await writeSubject(db, body)),
  );

  api.put(
    '/editor/subjects/:id',
    {
      config,
      schema: {
        summary: `Renames or moves a subject. ${STALE}`,
        params,
        body: revised.extend(subjectFormSchema.shape).omit({ id: true }),
      },
    },
    ({ params: { id }, body: { revision, ...form } }) =>
      writeSubject(db, { id, ...form }, revision),
  );

  api.post(
    '/editor/chapters',
    { config, schema: { summary: 'Adds a chapter.', body: chapterFormSchema } },
    async ({ body }, reply) => reply.code(201).send(await writeChapter(db, randomUUID(), body)),
  );

  api.put(
    '/editor/chapters/:id',
    {
      config,
      schema: {
        summary: `Renames a chapter, or moves it within its subject. ${STALE}`,
        params,
        body: revised.extend(chapterFormSchema.shape),
      },
    },
    ({ params: { id }, body: { revision, ...form } }) => writeChapter(db, id, form, revision),
  );

  api.get(
    '/editor/tips',
    {
      config,
      schema: { summary: "A subject's tips.", querystring: z.object({ subjectId: idSchema }) },
    },
    async ({ query }) => ({ tips: await tipsWhere(db, eq(tips.subjectId, query.subjectId)) }),
  );

  api.get(
    '/editor/tips/:id',
    { config, schema: { summary: 'A tip.', params } },
    async ({ params: { id } }) => {
      const [tip] = await tipsWhere(db, eq(tips.id, id));
      if (!tip) throw Problem.notFound('tip');
      return tip;
    },
  );

  api.post(
    '/editor/tips',
    { config, schema: { summary: 'Adds a tip.', body: tipFormSchema } },
    async ({ body }, reply) => reply.code(201).send(await writeTip(db, randomUUID(), body)),
  );

  api.put(
    '/editor/tips/:id',
    {
      config,
      schema: {
        summary: `Replaces a tip. ${STALE}`,
        params,
        body: revised.extend(tipFormSchema.shape),
      },
    },
    ({ params: { id }, body: { revision, ...form } }) => writeTip(db, id, form, revision),
  );

  api.delete(
    '/editor/tips/:id',
    { config, schema: { summary: `Removes a tip. ${STALE}`, params, querystring: revisionQuery } },
    async ({ params: { id }, query }) => {
      await removeTip(db, id, query.revision);
      return {};
    },
  );
}
