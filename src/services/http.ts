/** The axios wrapper beneath the site and cloud clients: one timeout, validated replies, one kind of error. */

import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

export const REQUEST_TIMEOUT_MS = 10_000;

const FAILURE_TEXT = {
  unreachable: 'Could not connect. Check your connection and try again.',
  timeout: 'There was no answer in time. Try again.',
  cancelled: 'The request was cancelled.',
  refused: 'The service is having trouble. Try again in a moment.',
  malformed: 'The answer could not be read. Try again in a moment.',
};
export type FailureKind = keyof typeof FAILURE_TEXT;

interface Refusal {
  status: number;
  body: unknown;
  retryAfterMs: number | null;
}

/** Its message is fit to show. `refusal` is set when the kind is `refused`. */
export class RequestFailure extends Error {
  readonly kind: FailureKind;
  readonly refusal: Refusal | null;

  constructor(
    kind: FailureKind,
    refusal: Refusal | null = null,
    message: string = FAILURE_TEXT[kind],
  ) {
    super(message);
    this.name = 'RequestFailure';
    this.kind = kind;
    this.refusal = refusal;
  }
}

/** Whether the same request may well succeed later. */
export const isPassing = (error: unknown): boolean =>
  error instanceof RequestFailure &&
  (error.kind === 'unreachable' ||
    error.kind === 'timeout' ||
    (error.refusal?.status ?? 0) >= 500);

export const describeFailure = (error: unknown): string =>
  error instanceof RequestFailure
    ? error.message
    : 'Something went wrong. Try again.';

const failureOf = (error: unknown): unknown => {
  if (!axios.isAxiosError(error)) {
    return error;
  }
  if (error.response) {
    const { status, data, headers } = error.response;
    const retryAfterMs = Number(headers['retry-after']) * 1000 || null;
    return new RequestFailure('refused', { status, body: data, retryAfterMs });
  }
  if (error.code === 'ERR_CANCELED') {
    return new RequestFailure('cancelled');
  }
  return new RequestFailure(
    error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
  );
};

export interface Http {
  /** For interceptors. */
  instance: AxiosInstance;
  request<T>(reply: z.ZodType<T>, config: AxiosRequestConfig): Promise<T>;
}

export const bearer = (token: string): Record<string, string> => ({
  Authorization: `Bearer ${token}`,
});

export const createHttp = (baseURL: string): Http => {
  const instance = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    // A token must never follow a path to another host.
    allowAbsoluteUrls: false,
    // React Native has one cookie jar, which would mix up two site accounts.
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    instance,
    request: async (reply, config) => {
      const response = await instance.request(config).catch(error => {
        throw failureOf(error);
      });
      const parsed = reply.safeParse(response.data);
      if (!parsed.success) {
        throw new RequestFailure('malformed');
      }
      return parsed.data;
    },
  };
};
