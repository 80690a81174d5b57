import { untilStill } from '../support/audit';
import { middleOf } from '../support/finger';
import { slide, somePhotos, stockOneAd } from '../support/pictures';
import { VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const { width: PHONE_WIDTH } = VIEWPORTS.phone;

const photo = (reader, counter) =>
  reader.page.getByRole('img', { name: `Photo ${counter}` });

/** Waits for the photo to come to rest with these measures. */
const expectPhoto = (reader, counter, { x, width }) =>
  expect
    .poll(() => photo(reader, counter).boundingBox())
    .toMatchObject({
      x: expect.closeTo(x, 0),
      width: expect.closeTo(width, 0),
    });
const WHOLE = { x: 0, width: PHONE_WIDTH };

const openGallery = async (reader, site, imageUrls = somePhotos(site, 3)) => {
  await reader.launch(`/ad/${stockOneAd(site, { imageUrls }).id}/photos`);
  await expectPhoto(reader, `1 of ${imageUrls.length}`, WHOLE);
};

test.describe('an ad’s photos', { tag: '@reading' }, () => {
  test('the pager turns by swipe and thumbnail, and opens the gallery at its photo', async ({
    reader,
    site,
  }) => {
    const imageUrls = somePhotos(site, 4);
    await reader.launch(`/ad/${stockOneAd(site, { imageUrls }).id}`);
    const { y } = await middleOf(reader.button('Enlarge photo 1 of 4'));
    await slide(reader, 330, 60, y);
    await expect(reader.text('2 of 4')).toBeVisible();

    await reader.button('Show photo 4').tap();
    await reader.button('Enlarge photo 4 of 4').tap();
    await expect(reader.button('Next photo')).toBeDisabled();
    await expectPhoto(reader, '4 of 4', WHOLE);
    await expect(photo(reader, '4 of 4')).toHaveAttribute('src', imageUrls[3]);
    await expect(reader.text('Berkeley · San Francisco Bay')).toBeVisible();
    await expect(reader.text(/^Posted \d min ago$/)).toBeVisible();
  });

  test('the gallery turns by swipe and button, stops at its ends, and keeps its page on rotation', async ({
    reader,
    site,
  }) => {
    await openGallery(reader, site);
    await slide(reader, 60, 330);
    await slide(reader, 330, 60);
    await expectPhoto(reader, '2 of 3', WHOLE);
    await reader.button('Next photo').tap();
    await expectPhoto(reader, '3 of 3', WHOLE);
    await slide(reader, 330, 60);
    await reader.button('Previous photo').tap();
    await expectPhoto(reader, '2 of 3', WHOLE);

    await reader.page.setViewportSize(VIEWPORTS.phoneOnItsSide);
    await expectPhoto(reader, '2 of 3', { x: 0, ...VIEWPORTS.phoneOnItsSide });
  });

  test('a zoomed photo is dragged as far as its edge, and the next starts whole', async ({
    reader,
    site,
  }) => {
    await openGallery(reader, site);
    await reader.button('Zoom in').tap();
    const doubled = { x: -PHONE_WIDTH / 2, width: 2 * PHONE_WIDTH };
    await expectPhoto(reader, '1 of 3', doubled);
    await slide(reader, 370, 20);
    await expectPhoto(reader, '1 of 3', { ...doubled, x: -PHONE_WIDTH });
    await reader.button('Look left').tap();
    await expectPhoto(reader, '1 of 3', doubled);

    await reader.button('Next photo').tap();
    await expectPhoto(reader, '2 of 3', WHOLE);
    await expect(reader.button('Zoom out')).toBeDisabled();
  });

  test('a pinch zooms up to four times, and a double tap goes back', async ({
    reader,
    site,
  }) => {
    await openGallery(reader, site);
    const middle = await middleOf(photo(reader, '1 of 3'));
    await reader.finger.pinch(middle, 40, 340);
    await reader.finger.pinch(middle, 40, 340);
    await expect(reader.button('Zoom in')).toBeDisabled();
    await expect
      .poll(async () => (await photo(reader, '1 of 3').boundingBox()).width)
      .toBeCloseTo(4 * PHONE_WIDTH);

    await reader.devtools.send('Input.synthesizeTapGesture', {
      ...middle,
      tapCount: 2,
      gestureSourceType: 'touch',
    });
    await expectPhoto(reader, '1 of 3', WHOLE);
    await slide(reader, 330, 60);
    await expectPhoto(reader, '2 of 3', WHOLE);
  });

  test('a missing photo says so, keeps its place, and can be tried again', async ({
    reader,
    site,
  }) => {
    const imageUrls = somePhotos(site, 3);
    const isSecond = url => url.href === imageUrls[1];
    await reader.page.route(isSecond, route => route.fulfill({ status: 404 }));
    await openGallery(reader, site, imageUrls);
    await reader.button('Next photo').tap();
    await expect(reader.text('This photo did not arrive.')).toBeInViewport();
    await expect(reader.text('2 of 3')).toBeVisible();

    await reader.page.unroute(isSecond);
    // Playwright would scroll the strip to reach a button that is still sliding in.
    await untilStill(reader);
    await reader.button('Try again').tap();
    await expectPhoto(reader, '2 of 3', WHOLE);
  });

  test('a link to a photo that the ad no longer has opens its last', async ({
    reader,
    site,
  }) => {
    const { id } = stockOneAd(site, { imageUrls: somePhotos(site, 24) });
    await reader.launch(`/ad/${id}/photos?photo=30`);
    await expectPhoto(reader, '24 of 24', WHOLE);
    await expect(reader.button('Show photo 24')).toBeInViewport();
  });
});
