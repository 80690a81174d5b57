/** Regions, categories, searches and single ads. */

import { countBy, pick, sumBy } from 'es-toolkit';
import { Router } from 'express';
import { regionSchema, type Category, type Listing } from '../../../contract';
import { pageRequestSchema } from '../../../contract/site';
import type { Board } from '../board';
import { sections } from '../categories';
import { regions, requireRegion, type SiteRegion } from '../regions';
import { searchPage } from '../search';

const publishedRegions = regions.map(region => regionSchema.parse(region));

const indexOf = (region: SiteRegion, ads: Listing[]): Category[] => {
  const counts = countBy(ads, ad => ad.categoryCode);
  return sections.flatMap(({ categories, ...section }) => {
    const children = categories
      .filter(category => category.isOfferedIn(region) || counts[category.code])
      .map(category => ({
        ...pick(category, ['code', 'name', 'parentCode', 'hasPrice']),
        filterSchema: category.fields.map(field =>
          pick(field, ['key', 'label', 'type', 'options']),
        ),
        count: counts[category.code] ?? 0,
      }));
    const count = sumBy(children, child => child.count);
    return [
      { ...section, parentCode: null, filterSchema: [], count },
      ...children,
    ];
  });
};

export const readingRoutes = (board: Board): Router =>
  Router()
    .get('/regions', (_request, response) => {
      response.json({ regions: publishedRegions });
    })
    .get('/regions/:id/categories', ({ params }, response) => {
      response.json({
        categories: indexOf(
          requireRegion(params.id),
          board.listings(params.id),
        ),
      });
    })
    .post('/regions/:id/search', ({ params, body }, response) => {
      response.json(
        searchPage(board.listings(params.id), pageRequestSchema.parse(body)),
      );
    })
    .get('/listings/:id', ({ params }, response) => {
      response.json({ listing: board.read(params.id) });
    });
