import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import {
  DEFAULT_QUOTAS,
  hostedPhotoSchema,
  MAX_PHOTO_BYTES,
} from '../../contract/cloud';
import { cloudAt, plainPicture } from './support/client';
import { describeBothClouds } from './support/clouds';

/** About 28 KB once stored. */
const grainyJpeg = () =>
  sharp(randomBytes(200 * 200 * 3), {
    raw: { width: 200, height: 200, channels: 3 },
  })
    .jpeg()
    .toBuffer();

const quotas = { ...DEFAULT_QUOTAS, guestPhotoBytes: 70_000 };

describeBothClouds('photos', { quotas }, cloud => {
  it('serves an upload to anyone: upright, within 1600 px and without metadata', async () => {
    const guest = await cloud.guest();
    const fromCamera = await plainPicture(2000, 1000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    const reply = await guest.upload(
      Buffer.concat([fromCamera, Buffer.from('appended')]),
    );
    expect(reply.status).toBe(201);

    const served = await fetch(hostedPhotoSchema.parse(reply.body).url);
    expect(Object.fromEntries(served.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
    const bytes = Buffer.from(await served.arrayBuffer());
    const { width, height, exif } = await sharp(bytes).metadata();
    expect([width, height, exif]).toEqual([800, 1600, undefined]);
    expect(bytes.includes('appended')).toBe(false);
  });

  it('lets only the owner delete a photo', async () => {
    const [owner, stranger] = [await cloud.guest(), await cloud.register()];
    const { id, url } = (await owner.upload(await grainyJpeg())).body;
    expect((await cloud.send('DELETE', `/media/${id}`)).status).toBe(401);
    expect((await stranger.send('DELETE', `/media/${id}`)).status).toBe(404);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    expect((await owner.send('DELETE', `/media/${id}`)).status).toBe(204);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(404);
  });

  it.each([
    ['a PNG', 'bad_photo', () => plainPicture().png().toBuffer()],
    ['an empty file', 'bad_photo', () => Buffer.alloc(0)],
    [
      'half a JPEG',
      'bad_photo',
      async () => (await grainyJpeg()).subarray(0, 10_000),
    ],
    [
      'too many pixels',
      'too_large',
      () => plainPicture(5100, 5000).jpeg().toBuffer(),
    ],
    ['too many bytes', 'too_large', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ])('refuses %s', async (_what, code, make) => {
    const guest = await cloud.guest();
    expect((await guest.upload(await make())).error).toMatchObject({
      code,
      field: 'file',
    });
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\ncut sh',
    ],
  ])('refuses a %s body that holds no whole file', async (type, body) => {
    const guest = cloudAt(cloud.url, { 'Content-Type': type }).signedIn(
      await cloud.guest(),
    );
    expect((await guest.post('/media', body)).error).toMatchObject({
      code: 'bad_request',
      field: 'file',
    });
  });

  it('holds parallel uploads to the quota, and frees room on deletion', async () => {
    const guest = await cloud.guest();
    const jpeg = await grainyJpeg();
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => guest.upload(jpeg)),
    );
    expect(replies.map(reply => reply.error?.code).sort()).toEqual([
      'storage_full',
      'storage_full',
      undefined,
      undefined,
    ]);

    const { id } = replies.find(reply => !reply.error).body;
    await guest.send('DELETE', `/media/${id}`);
    expect((await guest.upload(jpeg)).status).toBe(201);
  });
});
