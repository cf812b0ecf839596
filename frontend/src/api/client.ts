import { create } from 'axios';

import { serverUrl } from '../config/server';
import { accountStore } from '../store/account';
import { httpFailure } from './httpFailure';

export const bearer = (token: string): string => `Bearer ${token}`;

/** Sends the session's token unless a request names its own, and rejects with an `AppFailure`. */
export const http = create({
  baseURL: serverUrl,
  timeout: 30_000,
  responseType: 'json',
  transitional: { silentJSONParsing: false },
});

http.interceptors.request.use(
  (request) => {
    const { token } = accountStore.getState();
    if (token) request.headers.set('Authorization', bearer(token), false);
    return request;
  },
  null,
  { synchronous: true },
);

http.interceptors.response.use(null, (error) => {
  const failure = httpFailure(error);
  const { token } = accountStore.getState();
  // A late reply to an earlier session must not end this one.
  if (
    failure.kind === 'signed-out' &&
    token &&
    error.config.headers.Authorization === bearer(token)
  ) {
    accountStore.setState({ rejected: true });
  }
  throw failure;
});
