import { setTimeout as sleep } from 'node:timers/promises';
import { loadServices, memoryDevice } from '../../test/support/memoryDevice';
import { siteForEachTest } from '../../test/support/standInSite';

const { site } = siteForEachTest();

test('an opened ad is read from its saved copy offline, until the site says that it is gone', async () => {
  const device = memoryDevice();
  const { catalog, connectivity } = await loadServices(device, site.url);
  const ad = site.controls.addAd({ regionId: 'sacramento' });
  const read = online => {
    connectivity.setState({ online });
    return catalog.listing(ad.id);
  };
  await read(true);
  while (device.openStorage('pages').rows.size === 0) {
    await sleep(50);
  }
  expect(await read(false)).toEqual({ value: ad, saved: true });

  site.controls.removeAd(ad.id);
  await expect(read(true)).rejects.toMatchObject({ kind: 'refused' });
  await expect(read(false)).rejects.toMatchObject({ kind: 'unreachable' });
});
