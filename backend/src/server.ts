import { randomUUID } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { createChores } from './chores';
import { systemClock, type Clock } from './clock';
import type { Settings } from './config/settings';
import type { Database } from './db/database';
import { tidyEmbedded } from './db/upkeep';
import { domains } from './domains';
import { guardRoutes } from './http/access';
import type { Api } from './http/api';
import { requirePlainInput } from './http/plainInput';
import { Problem, sendProblem } from './http/problem';
import { webApp } from './http/webApp';
import { dropLapsedAllowances } from './limits/allowances';
import type { Services } from './services';

// Wide, since thousands of candidates share one carrier address. Tight limits go by account.
const REQUESTS_PER_ADDRESS_PER_MINUTE = 120_000;
const TIDY_EVERY_MS = 5 * 60 * 1000;
const HOUR_MS = 60 * 60 * 1000;

export interface RunningServer {
  /** Without a trailing slash. */
  url: string;
  services: Services;
  /** Finishes the work in hand. The database stays open for its owner to close. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  { db, listen }: Database,
  clock: Clock = systemClock,
): Promise<RunningServer> {
  const app = fastify({
    logger: { level: settings.LOG_LEVEL },
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: sendProblem,
  });
  const chores = createChores(app.log);
  const services: Services = { settings, db, listen, clock, chores, log: app.log };
  if (!settings.DATABASE_URL) chores.every(TIDY_EVERY_MS, () => tidyEmbedded(db));
  chores.every(HOUR_MS, () => dropLapsedAllowances(db, clock.now()));

  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(Problem.notFound('route'), request, reply),
  );
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'x-request-id': request.id, 'x-content-type-options': 'nosniff' });
  });
  await app.register(rateLimit, { max: REQUESTS_PER_ADDRESS_PER_MINUTE, timeWindow: '1 minute' });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Medha', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(webApp, { prefix: '/app' });
  await app.register(async (api: Api) => {
    guardRoutes(api, services);
    api.addHook('preValidation', requirePlainInput);
    for (const addRoutes of domains) await addRoutes(api, services);
  });

  const url = await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
  chores.start();
  return {
    url,
    services,
    async close() {
      await app.close();
      await chores.stop();
    },
  };
}
