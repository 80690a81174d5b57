/** Writing to a poster, and reporting an ad. Both end in a log. */

import { Router } from 'express';
import {
  relayRequestSchema,
  reportRequestSchema,
  type RelayRequest,
  type ReportReason,
} from '../../../contract/site';
import type { Board } from '../board';
import { Refusal } from '../refusal';

export interface Mailbag {
  replies: (RelayRequest & { listingId: string })[];
  reports: { listingId: string; reason: ReportReason }[];
}

const PUBLIC_ADDRESS = 'poster@example.com';

export const contactRoutes = (
  board: Board,
  { replies, reports }: Mailbag,
): Router =>
  Router()
    .get('/listings/:id/contact', ({ params }, response) => {
      const relay = board.hasRelay(board.read(params.id).id);
      response.json({ relay, email: relay ? null : PUBLIC_ADDRESS });
    })
    .post('/listings/:id/replies', ({ params, body }, response) => {
      const listingId = board.read(params.id).id;
      const reply = relayRequestSchema.parse(body);
      if (!board.hasRelay(listingId)) {
        throw new Refusal(
          'unsupported',
          'This poster does not take relayed replies.',
        );
      }
      if (!replies.some(({ requestId }) => requestId === reply.requestId)) {
        replies.push({ listingId, ...reply });
      }
      response.sendStatus(204);
    })
    .post('/listings/:id/reports', ({ params, body }, response) => {
      reports.push({
        listingId: board.read(params.id).id,
        ...reportRequestSchema.parse(body),
      });
      response.sendStatus(204);
    });
