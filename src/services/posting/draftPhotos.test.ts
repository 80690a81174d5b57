import { range } from 'es-toolkit';
import { siteLogins } from '../../../dev/testLogins';
import { widthsAt } from '../../../test/support/selling';
import {
  sellerForEachTest,
  statusesAt,
} from '../../../test/support/sellerServices';

const { site, cloud, signedIn } = sellerForEachTest();
const { fresh } = siteLogins;
const CLOUD_LOGIN = {
  email: 'reader@example.com',
  password: 'a long enough password',
};

const postedWidths = () =>
  widthsAt(site.controls.myAds(fresh.email)[0].posting.imageUrls);
const uploadCount = () =>
  cloud.requests.filter(request => request === 'POST /media').length;
const raws = (...uris) => uris.map(uri => ({ uri: String(uri) }));

const writing = async () => {
  const phone = await signedIn(fresh);
  return { phone, id: await phone.write() };
};

test('sending waits for photos, which keep the order that the seller gave them', async () => {
  const { phone, id } = await writing();
  phone.photos.add(id, raws(1500, 20, 30));
  phone.photos.move(id, phone.drafts.get(id).photos[2].id, 1);
  await phone.send(id);
  expect(await postedWidths()).toEqual([1500, 30, 20]);
});

test('a ninth photo and an unreadable file are counted and left out', async () => {
  const { phone, id } = await writing();
  expect(
    await phone.photos.add(id, raws('notes.txt', ...range(11, 20))),
  ).toEqual({ overLimit: 2, unreadable: 1 });
  await phone.send(id);
  expect(await postedWidths()).toEqual(range(11, 18));
});

test('a photo that is not uploaded holds the ad back, and after a kill only it is sent', async () => {
  const { phone, id } = await writing();
  await phone.addPhotos(id, 10, 20);
  cloud.forceStatus(503);
  await phone.addPhotos(id, 30);
  await expect(phone.send(id)).rejects.toThrow('1 photo could not be uploaded');
  expect(site.controls.myAds(fresh.email)).toEqual([]);

  cloud.forceStatus(null);
  const before = uploadCount();
  await (await phone.restart()).send(id);
  expect(uploadCount()).toBe(before + 1);
  expect(await postedWidths()).toEqual([10, 20, 30]);
});

test('photos added offline go up on reconnecting', async () => {
  const { phone, id } = await writing();
  phone.drafts.open(id);
  phone.services.connectivity.setState({ online: false });
  expect(await phone.addPhotos(id, 10)).toEqual([null]);
  phone.services.connectivity.setState({ online: true });
  expect(Object.values(phone.uploads.store.getState())).toEqual([{ share: 0 }]);
  await phone.uploads.sendAll(id);
  expect(uploadCount()).toBe(1);
});

test('a cloud sign-in between upload and post changes nothing', async () => {
  const { phone, id } = await writing();
  const [, unwanted] = await phone.addPhotos(id, 10, 20);
  await phone.services.cloud.account.register(CLOUD_LOGIN);
  await phone.photos.remove(id, phone.drafts.get(id).photos[1].id);
  await phone.send(id);
  expect(uploadCount()).toBe(2);
  expect(await postedWidths()).toEqual([10]);
  expect(await statusesAt([unwanted])).toEqual([404]);
});

test('photos that went with a deleted cloud account are uploaded again', async () => {
  const { phone, id } = await writing();
  await phone.services.cloud.account.register(CLOUD_LOGIN);
  const urls = await phone.addPhotos(id, 10);
  await phone.services.cloud.account.erase(CLOUD_LOGIN);
  expect(await statusesAt(urls)).toEqual([404]);
  await phone.send(id);
  expect(await postedWidths()).toEqual([10]);
});

test.each([
  [
    'made again under the same address',
    async ({ account }) => {
      await account.erase(CLOUD_LOGIN);
      await account.register(CLOUD_LOGIN);
    },
  ],
  [
    'still open on this device',
    async ({ sync }) => {
      await fetch(`${cloud.url}/delete-account`, {
        method: 'POST',
        body: new URLSearchParams(CLOUD_LOGIN),
      });
      await sync.now();
    },
  ],
])('so are they when the deleted account is %s', async (_, deleteAccount) => {
  const { phone, id } = await writing();
  await phone.services.cloud.account.register(CLOUD_LOGIN);
  await phone.addPhotos(id, 10);
  await deleteAccount(phone.services.cloud);
  await phone.send(id);
  expect(await postedWidths()).toEqual([10]);
});

describe('a photo is deleted', () => {
  test('with its draft, once the cloud can be reached', async () => {
    const { phone, id } = await writing();
    const urls = await phone.addPhotos(id, 10, 20);
    cloud.forceStatus(503);
    await phone.drafts.discard(id);
    expect(phone.device.photos.files.size).toBe(0);
    cloud.forceStatus(null);
    await (await phone.restart()).onForeground();
    expect(await statusesAt(urls)).toEqual([404, 404]);
  });

  test('from a full device once the draft’s going has been stored', async () => {
    const { phone, id } = await writing();
    await phone.addPhotos(id, 10);
    const storage = phone.device.openStorage('records');
    storage.full = true;
    phone.services.settings.update({ units: 'km' });
    await phone.drafts.discard(id);
    expect(phone.device.photos.files.size).toBe(1);
    storage.full = false;
    await phone.onForeground();
    expect(phone.device.photos.files.size).toBe(0);
  });

  test('when an edit that drops it is saved, and no sooner', async () => {
    const { phone, id } = await writing();
    const urls = await phone.addPhotos(id, 10, 20);
    await phone.send(id);
    const edit = await phone.drafts.fromAd((await phone.ads())[0]);
    await phone.photos.remove(edit, phone.drafts.get(edit).photos[0].id);
    expect(await statusesAt(urls)).toEqual([200, 200]);
    await phone.send(edit);
    await phone.onForeground();
    expect(await statusesAt(urls)).toEqual([404, 200]);
  });

  test('never while another ad shares it', async () => {
    const { phone, id } = await writing();
    const urls = await phone.addPhotos(id, 10, 20);
    await phone.send(id);
    await phone.myAds.takeDown((await phone.ads())[0]);
    const [deleted] = await phone.ads();
    await phone.drafts.discard(await phone.drafts.fromAd(deleted));
    await phone.send(await phone.drafts.fromAd(deleted));
    const edit = await phone.drafts.fromAd((await phone.ads())[0]);
    await phone.photos.remove(edit, phone.drafts.get(edit).photos[0].id);
    await phone.send(edit);
    await phone.onForeground();
    expect(await statusesAt(urls)).toEqual([200, 200]);
  });

  test('never when the site may have taken it', async () => {
    const { phone, id } = await writing();
    await phone.send(id);
    const edit = await phone.drafts.fromAd((await phone.ads())[0]);
    await phone.addPhotos(edit, 10);
    site.controls.loseNextAnswer({ method: 'PUT', path: /my\/ads/ });
    await expect(phone.send(edit)).rejects.toThrow('Could not connect');
    await phone.drafts.discard(edit);
    expect(await postedWidths()).toEqual([10]);
  });
});
