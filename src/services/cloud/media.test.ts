import sharp from 'sharp';
import { READER, withStandIn } from '../../../test/sync/withStandIn';
import { PHOTO_FIELD } from '.';

const world = withStandIn();

const photoForm = async () => {
  const jpeg = await sharp({
    create: { width: 40, height: 30, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append(PHOTO_FIELD, new Blob([jpeg], { type: 'image/jpeg' }), 'a.jpg');
  return form;
};
const guestsAdmitted = () =>
  world.server.requests.filter(line => line === 'POST /auth/guest').length;
const statusOf = async ({ url }) =>
  (await fetch(url, { method: 'HEAD' })).status;

test('without an account, photos go up under one guest, who can delete them after a sign-in', async () => {
  const first = await world.device();
  const form = await photoForm();
  const onProgress = jest.fn();
  const photos = await Promise.all(
    [1, 2].map(() => first.cloud.media.upload(form, { onProgress })),
  );

  const phone = await world.device(first);
  await phone.account.register(READER);
  await phone.cloud.media.remove(photos[0].id);

  expect(guestsAdmitted()).toBe(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(await Promise.all(photos.map(statusOf))).toEqual([404, 200]);
});

test('photos go under the account, or a guest once its session is over', async () => {
  const { cloud } = await world.signedIn('register');
  await cloud.media.upload(await photoForm());
  expect(guestsAdmitted()).toBe(0);

  for (const guests of [1, 2]) {
    world.server.forceStatus(401, 2);
    expect(await statusOf(await cloud.media.upload(await photoForm()))).toBe(
      200,
    );
    expect(guestsAdmitted()).toBe(guests);
  }
});

test('a failed upload rejects, and can be tried again', async () => {
  const { cloud } = await world.device();
  const form = await photoForm();
  world.server.forceStatus(503, 1);

  await expect(cloud.media.upload(form)).rejects.toThrow('trouble');
  expect(await statusOf(await cloud.media.upload(form))).toBe(200);
});
