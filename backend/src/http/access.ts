import type { FastifyRequest } from 'fastify';

import { userOfToken } from '../accounts/sessions';
import type { User } from '../accounts/tables';
import type { Services } from '../services';
import type { Api } from './api';
import { Problem } from './problem';

type Access = 'public' | 'candidate' | 'editor';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on `candidate` and `editor` routes. */
    user: User;
  }
}

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Undefined for a guest. A token that is not valid is refused, not treated as none. */
export async function userIfSignedIn(
  { db, clock }: Services,
  request: FastifyRequest,
): Promise<User | undefined> {
  const token = bearerToken(request);
  if (!token) return undefined;
  const user = await userOfToken(db, token, clock.now());
  if (!user) throw new Problem(401, 'unauthenticated', 'Sign in again');
  return user;
}

/** Every route states who may call it, or the server does not start. */
export function guardRoutes(api: Api, services: Services): void {
  api.decorateRequest('user');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access || route.url.startsWith('/editor/') !== (access === 'editor')) {
      throw new Error(`${route.url} needs config.access, which is 'editor' exactly under /editor/`);
    }
    const security = access === 'public' ? [] : [{ bearer: [] }];
    route.schema = Object.assign({ security, 'x-access': access }, route.schema);
  });
  // Before the body is read, so that a stranger cannot make the server take an upload.
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const user = await userIfSignedIn(services, request);
    if (!user) throw new Problem(401, 'unauthenticated', 'Sign in first');
    if (access === 'editor' && !user.isEditor) {
      throw new Problem(403, 'editors-only', 'Only editors can do this');
    }
    request.user = user;
  });
}
