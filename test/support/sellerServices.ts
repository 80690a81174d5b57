/** A seller's phone without its screens, against the stand-in site and cloud. */

import { startStandInCloud, type StandInCloud } from '../../dev/cloud/standIn';
import { siteLogins } from '../../dev/testLogins';
import { NO_WORDING, wordingSchemaFor } from '../../src/rules/posting/wording';
import { loadServices, memoryDevice } from './memoryDevice';
import { memoryStorage } from './memoryStorage';
import { plainPhoto } from './selling';
import { siteForEachTest } from './standInSite';

/** A raw photo's `uri` is its width, which tells it from the others. */
const memoryPhotos = () => {
  const files = new Map<string, Buffer>();
  let count = 0;
  return {
    files,
    keep: async raw => {
      const uri = `${(count += 1)}.jpg`;
      files.set(uri, await plainPhoto(Number(raw.uri)));
      return { uri, width: Number(raw.uri), height: 100 };
    },
    attach: async (form, field, uri) =>
      form.append(
        field,
        new Blob([files.get(uri)], { type: 'image/jpeg' }),
        uri,
      ),
    discard: async uri => files.delete(uri),
  };
};

export const statusesAt = (urls: string[]) =>
  Promise.all(
    urls.map(async url => (await fetch(url, { method: 'HEAD' })).status),
  );

export const sellerForEachTest = () => {
  const { site } = siteForEachTest();
  const cloud = {} as StandInCloud;
  beforeEach(async () => {
    Object.assign(cloud, await startStandInCloud());
  });
  afterEach(() => cloud.close());

  const launch = async (device = memoryDevice({ photos: memoryPhotos() })) => {
    const services = await loadServices(device, site.url, cloud.url);
    const { selling } = services;
    const { accounts, drafts, logins, myAds, photos, uploads } = selling;
    selling.start();

    const phone = {
      ...selling,
      device,
      services,

      /** Whatever the killed process still does no longer reaches storage. */
      restart: async () => {
        await services.disk.flush();
        const records = memoryStorage(
          new Map(device.openStorage('records').rows),
        );
        return launch({
          ...device,
          openStorage: name => (name === 'records' ? records : memoryStorage()),
        });
      },
      type: (id: string, typed) =>
        drafts.revise(id, { wording: { ...drafts.get(id).wording, ...typed } }),
      write: async (typed = {}) => {
        const id = crypto.randomUUID();
        const close = drafts.open(id);
        const categories = await services.site.categories('sfbay');
        drafts.revise(id, {
          regionId: 'sfbay',
          category: categories.find(({ code }) => code === 'furniture'),
          wording: {
            ...NO_WORDING,
            title: 'Oak desk',
            price: '120',
            body: 'Three drawers.',
            ...typed,
          },
        });
        close();
        return id;
      },
      addPhotos: async (id: string, ...widths: number[]) => {
        await photos.add(
          id,
          widths.map(width => ({ uri: String(width) })),
        );
        await uploads.sendAll(id);
        return drafts.get(id).photos.map(({ url }) => url);
      },
      send: (id: string) => {
        const { category, wording } = drafts.get(id);
        return selling.submit(id, wordingSchemaFor(category).parse(wording));
      },
      /** The default account's ads, fresh from the site. */
      ads: async () => {
        const accountId = accounts.store.getState().accounts[0].id;
        return (await myAds.fetch(accountId, 'quietly')).map(ad => ({
          ...ad,
          accountId,
        }));
      },
      /** Answers every login prompt, and returns a growing list of who was asked for. */
      answerLogins: (willing = true) => {
        const asked: string[] = [];
        logins.store.subscribe(async ({ waiting: [prompt] }) => {
          if (prompt) {
            asked.push(prompt.account.email);
            const login = Object.values(siteLogins).find(
              ({ email }) => email === prompt.account.email,
            );
            prompt.answer(await (willing ? accounts.signIn(login) : null));
          }
        });
        return asked;
      },
    };
    return phone;
  };

  const signedIn = async (...logins) => {
    const phone = await launch();
    for (const login of logins) {
      await phone.accounts.signIn(login);
    }
    return phone;
  };

  return { site, cloud, signedIn };
};
