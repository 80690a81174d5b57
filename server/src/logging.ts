/** JSON logs that hold no header, query, body, client address or SQL parameter. */

import type { Request, RequestHandler, Response } from 'express';
import pino, { type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** pino's own serializer copies every property, and Sequelize's errors carry their parameters. */
const describeError = ({ name, message, stack }: Error): object => ({
  name,
  message,
  stack,
});

export const createLogger = (
  level: string,
  destination?: DestinationStream,
): Logger => pino({ level, serializers: { err: describeError } }, destination);

export const logRequests = (logger: Logger): RequestHandler =>
  pinoHttp<Request, Response>({
    logger,
    customLogLevel: (_request, { statusCode }) =>
      statusCode >= 500 ? 'error' : 'info',
    wrapSerializers: false,
    serializers: {
      err: describeError,
      // A photo's address is all that guards it.
      req: ({ method, path }: Request) => ({
        method,
        path: path.replace(/m_[\w-]+/, ':id'),
      }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
  });
