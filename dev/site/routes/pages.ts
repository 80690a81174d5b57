/** The pages that a browser opens. Delays and failures leave them alone. */

import { Router, urlencoded } from 'express';
import { z } from 'zod';
import type { Board } from '../board';
import type { SiteControls } from '../controls';
import type { Faults } from '../faults';
import { perform } from '../pages/actions';
import { adPage, missingAdPage } from '../pages/adPage';
import { controlPage } from '../pages/controlPage';
import { HOME_REGION_ID, requireRegion } from '../regions';
import { searchPage } from '../search';

const ADS_SHOWN = 8;

const addressSchema = z.object({
  regionId: z.string().default(HOME_REGION_ID),
  query: z.string().default(''),
  done: z.string().default(''),
  removedId: z.string().optional(),
});

export const pageRoutes = (
  board: Board,
  controls: SiteControls,
  faults: Faults,
): Router =>
  Router()
    .get('/', (request, response) => {
      const { regionId, ...address } = addressSchema.parse(request.query);
      const { listings: ads } = searchPage(board.listings(regionId), {
        query: address.query,
        limit: ADS_SHOWN,
      });
      const region = requireRegion(regionId);
      response.send(
        controlPage(controls, { ...address, ...faults.current(), region, ads }),
      );
    })
    .post('/', urlencoded(), (request, response) => {
      const { regionId, query } = addressSchema.parse(request.query);
      const outcome = perform(controls, regionId, request.body);
      response.redirect(
        303,
        `/?${new URLSearchParams({ regionId, query, ...outcome })}`,
      );
    })
    .get('/ads/:id', ({ params }, response) => {
      const ad = board.find(params.id);
      if (ad && !ad.removed) {
        response.send(adPage(ad));
      } else {
        response.status(404).send(missingAdPage);
      }
    });
