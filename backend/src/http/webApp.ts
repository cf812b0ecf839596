import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { paths } from '../paths';
import { Problem, sendProblem } from './problem';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** The browser build, under /app. */
export async function webApp(app: FastifyInstance): Promise<void> {
  // In development and in server tests the API runs without it.
  if (!existsSync(paths.webApp)) return;
  await app.register(fastifyStatic, {
    root: paths.webApp,
    preCompressed: true,
    redirect: true,
    cacheControl: false,
    setHeaders(response, file) {
      const forever = HAS_CONTENT_HASH.test(file);
      response.setHeader(
        'cache-control',
        forever ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('content-security-policy', "frame-ancestors 'none'");
    },
  });
  // The app's own router handles every address that is not a file.
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !path.extname(request.url.split('?')[0]!);
    if (isPage && request.url !== '/app/index.html') return reply.sendFile('index.html');
    return sendProblem(Problem.notFound('file'), request, reply);
  });
}
