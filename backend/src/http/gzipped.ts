import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

export const gzipJson = (value: unknown): Promise<Buffer> => promisify(gzip)(JSON.stringify(value));

/** Sends JSON that was compressed once for everyone, or a 304 to a client that has this version. */
export async function sendGzippedJson(
  request: FastifyRequest,
  reply: FastifyReply,
  gzipped: Buffer,
  version: string,
): Promise<FastifyReply> {
  const etag = `"${version}"`;
  reply.headers({ etag, vary: 'accept-encoding', 'cache-control': 'no-cache' });
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  return request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(await promisify(gunzip)(gzipped));
}
