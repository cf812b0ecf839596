import type { Services } from '../services';
import type { Api } from './api';

export function systemRoutes(api: Api, { clock }: Services): void {
  const config = { access: 'public' } as const;
  api.get('/', { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  api.get(
    '/health',
    { config, schema: { summary: "The server's state and time." } },
    (_request, reply) =>
      reply
        .header('cache-control', 'no-store')
        .send({ status: 'ok', now: new Date(clock.now()).toISOString() }),
  );
  api.get('/openapi.json', { config, schema: { summary: 'This document.' } }, () => api.swagger());
}
