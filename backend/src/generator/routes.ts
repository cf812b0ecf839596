import {
  GENERATOR_LIMITS,
  type GeneratedSet,
  type GeneratorStatus,
} from '@medha/core/generator/wire';
import { DIFFICULTIES } from '@medha/core/questions/question';
import * as z from 'zod';

import { type Api, idSchema } from '../http/api';
import { bundleWhere } from '../questions/read';
import type { Services } from '../services';
import { readableAmong } from '../sync/changes';
import type { QuestionProvider } from './provider';
import { generateSet, setsLeft } from './sets';
import { templateProvider } from './templateProvider';

const { leastCount, mostCount } = GENERATOR_LIMITS;
const COUNT_RANGE = `Ask for ${leastCount} to ${mostCount} questions`;

async function providerFor(services: Services): Promise<QuestionProvider> {
  const { AI_BASE_URL: baseURL, AI_MODEL: model } = services.settings;
  if (!baseURL || !model) return templateProvider(services.db);
  const { modelProvider } = await import('./modelProvider');
  return modelProvider(services, { baseURL, model });
}

export async function generatorRoutes(api: Api, services: Services): Promise<void> {
  const { db, clock } = services;
  const config = { access: 'candidate' } as const;
  const provider = await providerFor(services);

  api.get(
    '/ai/status',
    { config, schema: { summary: 'The sets left today, and what would write them.' } },
    async ({ user }): Promise<GeneratorStatus> => ({
      setsLeft: await setsLeft(db, user.id, clock.now()),
      templateChapterIds: provider.chapterIds,
    }),
  );

  api.post(
    '/ai/generate',
    {
      config,
      schema: {
        summary:
          'Makes a private set of questions. Three a Dhaka day, then 429; a failure is free.',
        body: z.object({
          chapterId: idSchema,
          difficulty: z.enum(DIFFICULTIES),
          count: z.int(COUNT_RANGE).min(leastCount, COUNT_RANGE).max(mostCount, COUNT_RANGE),
        }),
      },
    },
    async ({ user, body }): Promise<GeneratedSet> => {
      const set = await generateSet(services, provider, user.id, body);
      return { set, ...(await bundleWhere(db, readableAmong(user.id, set.questionIds))) };
    },
  );
}
