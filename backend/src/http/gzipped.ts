import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_GZIPPING = 1024;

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

/** Sends one account's JSON, compressed if it is large, and kept out of a shared phone's cache. */
export async function sendPrivateJson(
  request: FastifyRequest,
  reply: FastifyReply,
  value: unknown,
): Promise<FastifyReply> {
  const json = JSON.stringify(value);
  reply.header('cache-control', 'no-store').type('application/json; charset=utf-8');
  return json.length > WORTH_GZIPPING && request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(await promisify(gzip)(json))
    : reply.send(json);
}
