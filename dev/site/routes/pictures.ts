/** Ads' pictures, each drawn when it is first asked for. */

import { memoize } from 'es-toolkit';
import { Router } from 'express';
import { pictureSchema, renderPicture } from '../pictures/render';

const pictureOf = memoize(renderPicture, {
  getCacheKey: picture => JSON.stringify(picture),
});

export const pictureRoutes = (): Router =>
  Router().get(
    '/pictures/:subject/:color/:backdrop/:shot.jpg',
    async ({ params }, response) => {
      const jpeg = await pictureOf(pictureSchema.parse(params));
      response
        .type('jpeg')
        .set('Cache-Control', 'public, max-age=86400')
        .send(jpeg);
    },
  );
