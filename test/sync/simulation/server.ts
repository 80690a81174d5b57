/** The stand-in's sync in small pages, behind tokens that expire and rotate on simulated time. */

import type { InternalAxiosRequestConfig } from 'axios';
import { createMemorySync } from '../../../dev/cloud/memorySync';

const ACCOUNT_IDS = {
  'first@example.com': '00000000-0000-4000-8000-000000000001',
  'second@example.com': '00000000-0000-4000-8000-000000000002',
};
export const EMAILS = Object.keys(ACCOUNT_IDS);

const ACCESS_SECONDS = 900;
const UNAUTHORIZED = { status: 401, data: '' };
const ok = data => ({ status: 200, data: JSON.stringify(data) });

export const createServer = (now: () => number) => {
  const sync = createMemorySync({ now, pageRecords: 8 });
  const sessions: { email: string; oldestValid: number }[] = [];

  /** A token is "<session>:<expiry or generation>". */
  const read = (token: string) => {
    const [index, figure] = token.split(':').map(Number);
    return { index, figure, session: sessions[index] };
  };

  const grant = (index: number, generation: number) =>
    ok({
      accessToken: `${index}:${now() + ACCESS_SECONDS * 1000}`,
      refreshToken: `${index}:${generation}`,
      expiresIn: ACCESS_SECONDS,
      accountId: ACCOUNT_IDS[sessions[index].email],
      email: sessions[index].email,
      serverTime: new Date(now()).toISOString(),
    });

  return (request: InternalAxiosRequestConfig) => {
    const body = JSON.parse(request.data ?? '{}');
    if (request.url === '/auth/login') {
      return grant(sessions.push({ email: body.email, oldestValid: 0 }) - 1, 0);
    }
    if (body.refreshToken) {
      const { index, session, figure } = read(body.refreshToken);
      if (figure < session.oldestValid) {
        return UNAUTHORIZED;
      }
      session.oldestValid = request.url === '/auth/logout' ? Infinity : figure;
      return grant(index, figure + 1);
    }

    const bearer = String(request.headers.Authorization);
    const { session, figure: expiry } = read(bearer.replace('Bearer ', ''));
    if (expiry < now()) {
      return UNAUTHORIZED;
    }
    const accountId = ACCOUNT_IDS[session.email];
    return ok(
      request.method === 'put'
        ? sync.push(accountId, body)
        : sync.pull(accountId, request.params.since),
    );
  };
};
