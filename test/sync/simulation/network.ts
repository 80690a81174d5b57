/** A network that holds each request and each reply until the simulation delivers or drops it. */

import { setImmediate as nextTurn } from 'node:timers/promises';
import { AxiosError, type AxiosAdapter } from 'axios';
import { pull } from 'es-toolkit';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/http';
import { createServer } from './server';

interface Flight {
  /** The device's base URL. */
  from: string;
  sentAt: number;
  /** First to the server, then back to the device. */
  advance(): void;
  drop(): void;
}

export const createNetwork = (now: () => number, onSettled: () => void) => {
  /** Lets every device run until it waits on the network. */
  const settle = () => nextTurn().then(onSettled);
  const answer = createServer(now);
  const flights: Flight[] = [];

  // It ignores aborts, as a reply that has already arrived does.
  const adapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      let response;
      const fail = (reply?) =>
        reject(new AxiosError('Failed', 'ERR_NETWORK', config, null, reply));
      const flight: Flight = {
        from: config.baseURL,
        sentAt: now(),
        advance: () => {
          if (!response) {
            response = { ...answer(config), headers: {}, config };
            return;
          }
          pull(flights, [flight]);
          return response.status === 200 ? resolve(response) : fail(response);
        },
        drop: () => {
          pull(flights, [flight]);
          fail();
        },
      };
      flights.push(flight);
    });

  return {
    adapter,
    flights,
    settle,
    dropOverdue: () =>
      flights
        .filter(flight => now() - flight.sentAt > REQUEST_TIMEOUT_MS)
        .forEach(flight => flight.drop()),
    /** Delivers everything, and all that follows from it. */
    drain: async () => {
      await settle();
      while (flights.length > 0) {
        flights[0].advance();
        await settle();
      }
    },
  };
};

export type Network = ReturnType<typeof createNetwork>;
