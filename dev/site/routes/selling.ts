/** Logging in, and a seller's own ads. */

import { omit } from 'es-toolkit';
import { Router, type Request } from 'express';
import {
  editRequestSchema,
  postRequestSchema,
  siteLoginSchema,
  type Receipt,
  type SiteAd,
} from '../../../contract/site';
import { Refusal } from '../refusal';
import type { Desk } from '../selling/desk';
import type { Ledger, SellerAd } from '../selling/ledger';
import type { Sessions } from '../selling/sessions';

const tokenOf = (request: Request): string =>
  request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';

const summaryOf = (ad: SellerAd): SiteAd => omit(ad, ['email', 'posting']);

const receipt = (ad: SellerAd, message: string): Receipt => ({
  ad: summaryOf(ad),
  message,
});

export const sellingRoutes = (
  sessions: Sessions,
  ledger: Ledger,
  desk: Desk,
): Router => {
  const sellerOf = (request: Request): string =>
    sessions.emailOf(tokenOf(request));

  const ownAd = (request: Request<{ id: string }>): SellerAd => {
    const email = sellerOf(request);
    const ad = ledger.find(request.params.id);
    if (ad?.email !== email) {
      throw new Refusal('not_found', 'That posting is not in your account.');
    }
    return ad;
  };

  return Router()
    .post('/sessions', (request, response) => {
      response.json(sessions.open(siteLoginSchema.parse(request.body)));
    })
    .delete('/sessions/current', (request, response) => {
      sessions.end(tokenOf(request));
      response.sendStatus(204);
    })
    .get('/my/ads', (request, response) => {
      response.json({ ads: ledger.adsOf(sellerOf(request)).map(summaryOf) });
    })
    .post('/my/ads', (request, response) => {
      const ad = desk.post(
        sellerOf(request),
        postRequestSchema.parse(request.body),
      );
      response.json(
        receipt(
          ad,
          'Thanks for posting. Your ad will appear once we have reviewed it.',
        ),
      );
    })
    .get('/my/ads/:id', (request, response) => {
      const ad = ownAd(request);
      response.json({ ad: summaryOf(ad), posting: ad.posting });
    })
    .put('/my/ads/:id', (request, response) => {
      const ad = desk.edit(
        ownAd(request),
        editRequestSchema.parse(request.body).posting,
      );
      response.json(receipt(ad, 'Your changes have been saved.'));
    })
    .post('/my/ads/:id/renewals', (request, response) => {
      const ad = desk.renew(ownAd(request));
      response.json(
        receipt(ad, 'Your posting is back at the top of the list.'),
      );
    })
    .delete('/my/ads/:id', (request, response) => {
      const ad = ledger.setState(ownAd(request).id, 'deleted');
      response.json(receipt(ad, 'Your posting has been taken down.'));
    });
};
