import { range } from 'es-toolkit';
import sharp from 'sharp';
import { siteLogins } from '../../dev/testLogins';
import {
  goToStep,
  launchAsSeller,
  pickPhotos,
  plainPhoto,
  sendProof,
  widthsAt,
  writeAd,
} from '../support/selling';
import { expect, test } from './fixtures';

const selling = { tag: '@selling' };
const postedUrls = site =>
  site.controls.myAds(siteLogins.fresh.email)[0].posting.imageUrls;
const photosOf = (widths: number[]) =>
  Promise.all(widths.map(width => plainPhoto(width)));
const gauges = (reader, name: RegExp) =>
  reader.page.getByRole('progressbar', { name });

const reachPhotos = async reader => {
  await launchAsSeller(reader);
  await writeAd(reader);
  await reader.button('Continue').tap();
};

test(
  'acceptance 8: a 71-character title is blocked; fixed, with two camera photos, the ad is pending',
  selling,
  async ({ reader, site }) => {
    await reader.context.grantPermissions(['camera']);
    await launchAsSeller(reader);
    await writeAd(reader, { title: 'x'.repeat(71) });
    await reader.button('Continue').tap();
    await expect(
      reader.text('That is 1 character too many. The limit is 70'),
    ).toBeVisible();
    await goToStep(reader, 'Proof');
    await expect(reader.field('Title')).toBeFocused();
    await expect(reader.button('Post this ad')).toBeHidden();

    await reader.field('Title').fill('Oak desk');
    await reader.button('Continue').tap();
    await reader.button('Camera').tap();
    for (const count of [1, 2]) {
      await reader.button('Take photo').tap();
      await expect(reader.text(`${count} of 8`)).toBeVisible();
    }
    await reader.button('Done').tap();
    await sendProof(reader);
    await expect(
      reader.text(
        'Thanks for posting. Your ad will appear once we have reviewed it.',
      ),
    ).toBeVisible();
    await reader.button('See it in My Ads').tap();
    await expect(reader.button(/^Oak desk, \$120, pending/)).toBeVisible();
    expect(await widthsAt(postedUrls(site))).toEqual([1600, 1600]);

    site.controls.setAdState(
      site.controls.myAds(siteLogins.fresh.email)[0].id,
      'active',
    );
    await reader.launch('/search?regions=sfbay&category=furniture');
    await reader
      .ads(/^Oak desk/)
      .first()
      .tap();
    await expect(
      reader.page.locator(`img[src="${postedUrls(site)[0]}"]`).first(),
    ).toBeAttached();
  },
);

test('a refused camera says where to allow it', selling, async ({ reader }) => {
  await reachPhotos(reader);
  await reader.button('Camera').tap();
  await expect(reader.text('The camera is not allowed')).toBeVisible();
  await expect(reader.button('Open settings')).toBeVisible();
  await expect(reader.button('Take photo')).toBeDisabled();
});

test(
  'all eight orientations come out upright, within 1600 px and without GPS; a ninth is refused',
  selling,
  async ({ reader }) => {
    const corner = {
      create: { width: 400, height: 200, channels: 3, background: 'black' },
    };
    const originals = await Promise.all(
      range(1, 9).map(orientation =>
        sharp({
          create: {
            width: orientation * 400 + 400,
            height: orientation * 200 + 200,
            channels: 3,
            background: 'white',
          },
        })
          .composite([{ input: corner, left: 0, top: 0 }])
          .withMetadata({ orientation })
          .withExifMerge({
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 0/1' },
          })
          .jpeg()
          .toBuffer(),
      ),
    );
    const darkestCorner = async picture => {
      const shades = [
        ...(await picture
          .resize(2, 2, { fit: 'fill' })
          .greyscale()
          .raw()
          .toBuffer()),
      ];
      return shades.indexOf(Math.min(...shades));
    };

    await reachPhotos(reader);
    await pickPhotos(reader, [...originals, await plainPhoto(10)]);
    await expect(
      reader.text('An ad holds at most 8 photos, so we left out the last one.'),
    ).toBeVisible();
    await reader.button('Camera').tap();
    await expect(
      reader.text('An ad holds at most 8 photos. Remove one to add another.'),
    ).toBeVisible();
    await expect(gauges(reader, /: Uploaded/)).toHaveCount(8, {
      timeout: 60_000,
    });

    // The files on the device, since the server would mend them on its own.
    const kept = await reader.page.evaluate(() => {
      const {
        device,
        selling: { drafts },
      } = globalThis.redPencil;
      const [{ photos }] = drafts.store.getState().records.values();
      return Promise.all(
        photos.map(async ({ file }) =>
          (await fetch(await device.photos.resolve(file.uri))).bytes(),
        ),
      );
    });
    const sizes = [];
    for (const [index, bytes] of kept.entries()) {
      const photo = sharp(bytes);
      const { format, exif, width, height } = await photo.metadata();
      const upright = sharp(
        await sharp(originals[index]).autoOrient().toBuffer(),
      );
      expect([format, exif]).toEqual(['jpeg', undefined]);
      expect(await darkestCorner(photo)).toBe(await darkestCorner(upright));
      sizes.push(`${width}x${height}`);
    }
    expect(sizes.join(' ')).toBe(
      '800x400 1200x600 1600x800 1600x800 800x1600 800x1600 800x1600 800x1600',
    );
  },
);

test(
  'when the third of five fails, sending waits and Retry sends only that one',
  selling,
  async ({ reader, site }) => {
    let uploads = 0;
    await reader.page.route('**/media', route =>
      (uploads += 1) === 3 ? route.abort() : route.continue(),
    );
    await reachPhotos(reader);
    await pickPhotos(reader, await photosOf([10, 20]));
    await expect(gauges(reader, /: Uploaded/)).toHaveCount(2);
    await pickPhotos(reader, await photosOf([30]));
    await expect(gauges(reader, /Photo 3: Not uploaded/)).toBeVisible();
    await pickPhotos(reader, await photosOf([40, 50]));
    await expect(gauges(reader, /: Uploaded/)).toHaveCount(4);
    await reader.button('Move photo 2 earlier').tap();

    await goToStep(reader, 'Proof');
    await expect(reader.text(/^1 photo is not uploaded/)).toBeVisible();
    await expect(reader.button('Post this ad')).toBeDisabled();
    await reader.button('Retry').tap();
    await reader.button('Post this ad').tap();
    await expect(reader.button('See it in My Ads')).toBeVisible();
    expect(uploads).toBe(6);
    expect(await widthsAt(postedUrls(site))).toEqual([20, 10, 30, 40, 50]);
  },
);

test(
  'a draft killed during an upload opens offline with its photo, and posts once back online',
  selling,
  async ({ reader, site }) => {
    await reader.page.route('**/media', () => {}, { times: 1 });
    await reachPhotos(reader);
    const upload = reader.page.waitForRequest('**/media');
    await pickPhotos(reader, await photosOf([60]));
    await upload;
    await expect(gauges(reader, /Photo 1: Uploading/)).toBeVisible();

    await reader.goOffline();
    await reader.launch('/my-ads');
    await reader.button('Continue: Oak desk').tap();
    await expect(reader.text('Offline – showing saved copy')).toBeVisible();
    await expect(reader.field('Description')).toHaveValue(
      'Solid oak, three drawers.',
    );
    await goToStep(reader, 'Proof');
    await expect(
      reader.page.locator('img[src^="blob:"]').last(),
    ).toHaveJSProperty('naturalWidth', 60);
    await expect(reader.text(/^You are offline/)).toBeVisible();
    await expect(reader.button('Post this ad')).toBeDisabled();

    await reader.goOnline();
    await reader.button('Post this ad').tap();
    await expect(reader.button('See it in My Ads')).toBeVisible();
    expect(await widthsAt(postedUrls(site))).toEqual([60]);
  },
);
