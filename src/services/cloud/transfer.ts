/** A timeout on silence. A fixed one would never let a photo or a first sync through a slow connection. */

import type { AxiosRequestConfig } from 'axios';
import { debounce } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS, RequestFailure } from '../http';

export interface Transfer {
  signal?: AbortSignal;
  /** The share sent so far, from 0 to 1. */
  onProgress?(share: number): void;
}

export const untilStalled = async <T>(
  { signal, onProgress }: Transfer,
  send: (watch: AxiosRequestConfig) => Promise<T>,
): Promise<T> => {
  if (signal?.aborted) {
    throw new RequestFailure('cancelled');
  }
  const request = new AbortController();
  const abort = (): void => request.abort();
  const restartTimer = debounce(abort, REQUEST_TIMEOUT_MS);
  let settled = false;
  const noteProgress = (): void => (settled ? undefined : restartTimer());

  signal?.addEventListener('abort', abort);
  restartTimer();
  try {
    return await send({
      timeout: 0,
      signal: request.signal,
      onDownloadProgress: noteProgress,
      onUploadProgress: ({ progress }) => {
        noteProgress();
        onProgress?.(progress ?? 0);
      },
    });
  } catch (error) {
    const stalled = request.signal.aborted && !signal?.aborted;
    throw stalled ? new RequestFailure('timeout') : error;
  } finally {
    settled = true;
    restartTimer.cancel();
    signal?.removeEventListener('abort', abort);
  }
};
