import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown anywhere below a route; answered as an RFC 9457 problem document. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    /** Stable, for clients to act on and translate. */
    readonly code: string,
    detail: string,
    readonly errors?: Record<string, string>,
  ) {
    super(detail);
  }

  static invalid(errors: Record<string, string>): Problem {
    return new Problem(400, 'invalid', 'Some fields are not valid', errors);
  }

  static notFound(what: string): Problem {
    return new Problem(404, 'not-found', `There is no such ${what}`);
  }
}

const MAX_FIELD_ERRORS = 50;

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MAX_FIELD_ERRORS)
      .reverse()
      .map(({ instancePath, message }) => [
        instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
        message,
      ]);
    return Problem.invalid(Object.fromEntries(fields));
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Problem(status, status === 429 ? 'too-many-requests' : 'bad-request', error.message)
    : new Problem(500, 'server-error', 'Something went wrong on the server');
}

/** A failed query's own message lists its parameters, which may be addresses or answers. */
export const loggable = (error: unknown): unknown =>
  error instanceof Error && 'params' in error && error.cause ? error.cause : error;

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message: detail, errors } = toProblem(error as FastifyError);
  if (status === 500) request.log.error({ err: loggable(error) }, 'request failed');
  const title = STATUS_CODES[status];
  reply
    .code(status)
    .type('application/problem+json')
    .send({ type: 'about:blank', title, status, code, detail, errors, requestId: request.id });
}
