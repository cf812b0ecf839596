import { isAxiosError, isCancel } from 'axios';

import { AppFailure, failureOf } from '../lib/failure';
import type { FailureKind } from '../lib/failure';

const KIND_BY_STATUS: Record<number, FailureKind> = {
  400: 'invalid',
  401: 'signed-out',
  403: 'forbidden',
  404: 'not-found',
  409: 'conflict',
  410: 'conflict',
  412: 'conflict',
  413: 'invalid',
  415: 'invalid',
  422: 'invalid',
  429: 'limited',
};

interface Problem {
  status?: number;
  title?: string;
  detail?: string;
  errors?: Record<string, string>;
}

export function httpFailure(error: unknown): AppFailure {
  if (isCancel(error)) return new AppFailure('cancelled');
  if (!isAxiosError<Problem | undefined>(error)) return failureOf(error);
  // A reply that breaks off or is not JSON has a good status: a cut link, or a carrier's own page.
  if (!error.response || error.response.status < 300) return new AppFailure('offline');
  const { status, data: problem } = error.response;
  // Only our server's own refusal counts as one. A proxy's 401 must not sign anyone out.
  const kind = (problem?.status === status && KIND_BY_STATUS[status]) || 'server';
  return new AppFailure(kind, problem?.detail ?? problem?.title, problem?.errors);
}
