/** The server's settings, read from the environment. */

import { z } from 'zod';
import { DEFAULT_QUOTAS, type Quotas } from '../../contract/cloud';

const MIB = 1024 * 1024;

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  tokenSecret: string;
  /** Where devices reach this server, without a trailing slash. */
  publicUrl: string;
  /** Absent means every interface. */
  host?: string;
  port: number;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string;
  corsOrigins: (string | RegExp)[];
  accessTokenSeconds: number;
  rateLimitFactor: number;
  quotas: Quotas;
  logLevel: string;
}

const count = (fallback: number): z.ZodType<number> =>
  z.coerce.number().int().positive().default(fallback);

const mebibytes = (fallbackBytes: number): z.ZodType<number> =>
  count(fallbackBytes / MIB).transform(size => size * MIB);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be a postgres:// address')
    .regex(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: count(10),
  TOKEN_SECRET: z.string('must be at least 32 random characters').min(32),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: 'must be the http(s) address at which devices reach this server',
  }),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).default(0),
  CORS_ORIGINS: z.string().default(''),
  ACCESS_TOKEN_SECONDS: count(15 * 60),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().max(10_000).default(1),
  RECORD_QUOTA_MIB: mebibytes(DEFAULT_QUOTAS.recordBytes),
  PHOTO_QUOTA_MIB: mebibytes(DEFAULT_QUOTAS.photoBytes),
  GUEST_PHOTO_QUOTA_MIB: mebibytes(DEFAULT_QUOTAS.guestPhotoBytes),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** Throws an error that names each variable that is missing or wrong. */
export const readConfig = (
  environment: Record<string, string | undefined>,
): ServerConfig => {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, text]) => text)),
  );
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues
        .map(issue => `${issue.path.join()}: ${issue.message}`)
        .join('; '),
    );
  }
  const env = parsed.data;
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    tokenSecret: env.TOKEN_SECRET,
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ''),
    host: env.HOST,
    port: env.PORT,
    trustProxy: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    accessTokenSeconds: env.ACCESS_TOKEN_SECONDS,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    quotas: {
      recordBytes: env.RECORD_QUOTA_MIB,
      photoBytes: env.PHOTO_QUOTA_MIB,
      guestPhotoBytes: env.GUEST_PHOTO_QUOTA_MIB,
    },
    logLevel: env.LOG_LEVEL,
  };
};
