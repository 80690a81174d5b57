/** Short-lived access tokens, and the chain of refresh tokens behind them. */

import { createHmac, createSecretKey, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { CloudTokens } from '../../../contract/cloud';
import type { ServerConfig } from '../config';
import { sessionEnded } from '../refusal';
import type { OpenSession } from './accountStore';

/** Whom a token names. Storage still has to confirm that the session is open. */
export interface Caller {
  accountId: string;
  sessionId: string;
  isGuest: boolean;
}

interface Claims {
  sub: string;
  sid: string;
  guest: boolean;
}

type SignedClaims = Claims & { exp: number };

export interface Tokens {
  firstRefreshToken(): string;
  /** Always the same for one token, so a repeated or doubled refresh does no harm. */
  successorOf(refreshToken: string): string;
  issue(session: OpenSession, refreshToken: string): CloudTokens;
  /** Throws `unauthorized` without a valid bearer token. */
  callerOf(request: IncomingMessage): Caller;
}

export const createTokens = ({
  tokenSecret,
  accessTokenSeconds,
}: ServerConfig): Tokens => {
  const key = createSecretKey(tokenSecret, 'utf8');
  // A device sends one token many times, so its signature is checked once.
  const verified = new LRUCache<string, SignedClaims>({
    max: 10_000,
    memoMethod: token => {
      try {
        return jwt.verify(token, key, {
          algorithms: ['HS256'],
        }) as SignedClaims;
      } catch {
        throw sessionEnded();
      }
    },
  });
  return {
    firstRefreshToken: () => randomBytes(32).toString('base64url'),
    successorOf: token =>
      createHmac('sha256', key).update(`refresh ${token}`).digest('base64url'),
    issue: ({ sessionId, account }, refreshToken) => {
      const claims: Claims = {
        sub: account.id,
        sid: sessionId,
        guest: account.email === null,
      };
      return {
        accessToken: jwt.sign(claims, key, { expiresIn: accessTokenSeconds }),
        refreshToken,
        expiresIn: accessTokenSeconds,
        accountId: account.id,
        email: account.email,
        serverTime: new Date().toISOString(),
      };
    },
    callerOf: ({ headers }) => {
      const [, token = ''] =
        /^Bearer (.+)/i.exec(headers.authorization ?? '') ?? [];
      const { sub, sid, guest, exp } = verified.memo(token);
      if (exp * 1000 <= Date.now()) {
        throw sessionEnded();
      }
      return { accountId: sub, sessionId: sid, isGuest: guest };
    },
  };
};
