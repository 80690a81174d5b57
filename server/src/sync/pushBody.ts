/** Reads the body of a push, within the limits on the whole of it. */

import { promisify } from 'node:util';
import { json, type Request, type Response } from 'express';
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  MAX_PUSH_VALUES,
  pushEnvelopeSchema,
  type PushEnvelope,
} from '../../../contract/cloud';
import { checked, Refusal } from '../refusal';

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** Parsing a few megabytes of bare brackets would stall the process for seconds. */
const refuseCrowded = (body: Buffer): void => {
  if (body.length <= MAX_PUSH_VALUES) {
    return;
  }
  let values = 0;
  let inString = false;
  for (let place = 0; place < body.length; place += 1) {
    const byte = body[place];
    if (byte === BACKSLASH) {
      place += 1;
    } else if (byte === QUOTE) {
      inString = !inString;
    } else if (
      !inString &&
      (byte === COMMA || byte === BRACKET || byte === BRACE)
    ) {
      values += 1;
    }
    if (values > MAX_PUSH_VALUES) {
      throw new Refusal(
        'too_large',
        `Send at most ${MAX_PUSH_VALUES} JSON values at a time`,
      );
    }
  }
};

const parseBody = promisify(
  json({
    limit: MAX_PUSH_BYTES,
    verify: (_request, _response, body) => refuseCrowded(body),
  }),
);

export const readPush = async (
  request: Request,
  response: Response,
): Promise<PushEnvelope> => {
  await parseBody(request, response);
  const { marks, searches } = checked(pushEnvelopeSchema, request.body);
  if (marks.length + searches.length > MAX_PUSH_RECORDS) {
    throw new Refusal(
      'too_large',
      `Send at most ${MAX_PUSH_RECORDS} records at a time`,
      marks.length < searches.length ? 'searches' : 'marks',
    );
  }
  return { marks, searches };
};
