/** The routes under /media. */

import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Router, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import {
  MAX_PHOTO_BYTES,
  PHOTO_FIELD,
  photoIdSchema,
} from '../../../contract/cloud';
import type { AccountStore } from '../auth/accountStore';
import type { Caller, Tokens } from '../auth/tokens';
import type { ServerConfig } from '../config';
import { clientAddress } from '../rates/clientAddress';
import type { Rates } from '../rates/rates';
import { Refusal, sessionEnded } from '../refusal';
import type { PhotoStore } from './photoStore';
import { reencode } from './reencode';

/** Well under PHOTO_IDLE_DAYS, so that a cache in front still shows which photos are in use. */
const CACHE_SECONDS = 30 * 24 * 60 * 60;

interface MediaDependencies {
  accounts: AccountStore;
  photos: PhotoStore;
  tokens: Tokens;
  rates: Rates;
  config: ServerConfig;
}

const readForm = promisify(
  multer({
    limits: { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 8, fieldSize: 1024 },
  }).any(),
);

const readUpload = async (
  request: Request,
  response: Response,
): Promise<Buffer> => {
  const failure = await readForm(request, response).catch(error => error);
  if (failure instanceof MulterError && failure.code === 'LIMIT_FILE_SIZE') {
    throw new Refusal(
      'too_large',
      `A photo holds at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`,
      PHOTO_FIELD,
    );
  }
  const [file] = Array.isArray(request.files) ? request.files : [];
  if (failure || !file) {
    throw new Refusal(
      'bad_request',
      'Send one JPEG file, as multipart/form-data',
      PHOTO_FIELD,
    );
  }
  return file.buffer;
};

const noSuchPhoto = (): Refusal =>
  new Refusal('not_found', 'There is no such photo');

const photoIdIn = (request: Request): string => {
  const { data: id } = photoIdSchema.safeParse(request.params.id);
  if (!id) {
    throw noSuchPhoto();
  }
  return id;
};

export const mediaRoutes = ({
  accounts,
  photos,
  tokens,
  rates,
  config: { publicUrl, quotas },
}: MediaDependencies): Router => {
  const admit = async (request: Request): Promise<Caller> => {
    const caller = tokens.callerOf(request);
    if (!(await accounts.findBySession(caller.sessionId))) {
      throw sessionEnded();
    }
    await rates.photoChangesByAccount.spend(caller.accountId);
    await rates.photoChangesByAddress.spend(clientAddress(request));
    return caller;
  };

  return Router()
    .post('/', async (request, response) => {
      const { accountId, isGuest } = await admit(request);
      const jpeg = await reencode(await readUpload(request, response));
      const id = `m_${randomBytes(16).toString('hex')}`;
      const quota = isGuest ? quotas.guestPhotoBytes : quotas.photoBytes;
      if (!(await photos.add({ id, accountId, jpeg }, quota))) {
        throw new Refusal(
          'storage_full',
          isGuest
            ? 'Photo storage is full. Sign in to a cloud account for more room.'
            : 'Your photo storage is full.',
          PHOTO_FIELD,
        );
      }
      response.status(201).json({ id, url: `${publicUrl}/media/${id}.jpg` });
    })
    .get('/:id.jpg', async (request, response) => {
      await rates.photoViewsByAddress.spend(clientAddress(request));
      const id = photoIdIn(request);
      const jpeg = await photos.read(id);
      if (!jpeg) {
        throw noSuchPhoto();
      }
      response
        .set({
          'Cache-Control': `public, max-age=${CACHE_SECONDS}, immutable`,
          'Cross-Origin-Resource-Policy': 'cross-origin',
          ETag: `"${id}"`,
        })
        .type('jpeg')
        .send(jpeg);
    })
    .delete('/:id', async (request, response) => {
      const { accountId } = await admit(request);
      if (!(await photos.remove(photoIdIn(request), accountId))) {
        throw noSuchPhoto();
      }
      response.sendStatus(204);
    });
};
