/** Who is logged in. */

import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import type { SiteLogin, SiteSession } from '../../../contract/site';
import { siteLogins } from '../../testLogins';
import { Refusal } from '../refusal';

export interface Sessions {
  open(login: SiteLogin): SiteSession;
  emailOf(token: string): string;
  end(token: string): void;
  expireAll(email: string): void;
}

const SESSION_MS = 8 * millisecondsInHour;

export const createSessions = (): Sessions => {
  const sessions = new Map<string, { email: string; endsAt: number }>();
  return {
    open: ({ email, password }) => {
      const account = Object.values(siteLogins).find(
        each => each.email === email,
      );
      if (account?.password !== password) {
        throw new Refusal(
          'bad_login',
          'That e-mail and password do not match our records.',
        );
      }
      const token = randomUUID();
      sessions.set(token, { email, endsAt: Date.now() + SESSION_MS });
      return { token, email, displayName: account.displayName };
    },
    emailOf: token => {
      const session = sessions.get(token);
      if (!session || session.endsAt <= Date.now()) {
        throw new Refusal(
          'session_expired',
          'Your session has ended. Please log in again.',
        );
      }
      return session.email;
    },
    end: token => {
      sessions.delete(token);
    },
    expireAll: email => {
      for (const [token, session] of sessions) {
        if (session.email === email) {
          sessions.delete(token);
        }
      }
    },
  };
};
