/** Photos for ads. Uploading and deleting take an account's or a guest's bearer token. */

import { z } from 'zod';
import { webLinkSchema } from '../fields';

/** POST /media is multipart, with one JPEG in this field. */
export const PHOTO_FIELD = 'file';

export const photoIdSchema = z.string().regex(/^m_[\w-]{1,64}$/);

/** Answers POST /media with 201. Anyone may GET `url`; its owner may DELETE /media/{id}, answered 204. */
export const hostedPhotoSchema = z.object({
  id: photoIdSchema,
  url: webLinkSchema,
});
export type HostedPhoto = z.infer<typeof hostedPhotoSchema>;
