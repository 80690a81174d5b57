import { line, middleOf } from '../support/finger';
import { mapOn, slide, stockOneAd } from '../support/pictures';
import { SAN_FRANCISCO, VIEWPORTS } from '../support/reader';
import { expect, test } from './fixtures';

const PACKS = /tiles\d+.*\.bin/;

const openMap = async (reader, site, ad = {}) => {
  await reader.launch(`/ad/${stockOneAd(site, ad).id}/map`);
  await expect(reader.button('Zoom out')).toBeEnabled();
  return mapOn(reader);
};

const chooseUnits = (reader, units) =>
  reader.page.evaluate(
    chosen => globalThis.redPencil.settings.update({ units: chosen }),
    units,
  );

test.describe('the map', { tag: '@reading' }, () => {
  test('acceptance 9: Map shows a pin, the distance in the chosen unit and an address', async ({
    reader,
    site,
  }) => {
    await reader.launch();
    await reader.button(/^Motorcycles,/).waitFor();
    await chooseUnits(reader, 'mi');
    await reader.launch(`/ad/${stockOneAd(site).id}`);
    const map = mapOn(reader);
    await expect(map.town('Albany')).toBeVisible();

    await reader.button(/Open map$/).tap();
    await expect(map.you).toBeInViewport();
    await expect(map.pin).toBeInViewport();
    await expect(reader.text(/^10\.4 mi$/)).toBeVisible();
    await expect(reader.text('Berkeley · San Francisco Bay')).toBeVisible();
    await expect(map.page.getByText(/OpenStreetMap.*GeoNames/)).toBeVisible();

    await chooseUnits(reader, 'km');
    await expect(reader.text(/^16\.8 km$/)).toBeVisible();
    await expect(map.scale).toHaveText(/km$/);

    await reader.button('Directions').tap();
    await expect(reader.text(/Berkeley.*37\.872, -122\.273/)).toBeVisible();
  });

  test('a pinch, a drag and the buttons move it, and rotation keeps the view', async ({
    reader,
    site,
  }) => {
    const map = await openMap(reader, site);
    await chooseUnits(reader, 'km');
    await expect(map.scale).toHaveText('3 km');

    const middle = await middleOf(map.frame);
    await reader.finger.pinch(middle, 280, 70);
    await expect(map.town('Vallejo')).toBeVisible();
    await expect(map.scale).toHaveText('10 km');
    await reader.button('Zoom out').tap();
    await expect(map.scale).toHaveText('30 km');

    await reader.page.setViewportSize(VIEWPORTS.phoneOnItsSide);
    await expect(map.town('Modesto')).toBeInViewport();
    await expect(map.pin).toBeInViewport();
    await reader.page.setViewportSize(VIEWPORTS.phone);
    await expect(map.town('Modesto')).toBeHidden();

    await slide(reader, 360, 30);
    await expect(map.pin).not.toBeInViewport();
    await reader.button('Center on the ad').tap();
    await expect(map.scale).toHaveText('3 km');
    await expect(map.pin).toBeInViewport();
    await reader.button('Zoom in').tap();
    await expect(reader.button('Zoom in')).toBeDisabled();
  });

  test('without location there is no dot or distance until the reader allows it', async ({
    newReader,
    site,
  }) => {
    const reader = await newReader({ location: null });
    const map = await openMap(reader, site, { lat: 35.69, lon: 139.69 });
    await expect(map.town('TOKYO')).toBeVisible();
    await expect(map.you).toHaveCount(0);
    await reader.button('How far is it from me?').tap();
    await expect(reader.text(/not allowed to use your location/)).toBeVisible();

    await reader.context.setGeolocation(SAN_FRANCISCO);
    await reader.context.grantPermissions(['geolocation']);
    await reader.button('Show my position').tap();
    await expect(reader.text(/^[58],\d{3}\.\d (mi|km)$/)).toBeVisible();
    await expect(map.you).toBeInViewport();
    await expect(map.pin).toBeInViewport();
  });

  test('the address is the geocoder’s, or else the ad’s own location line', async ({
    reader,
    site,
  }) => {
    const { id } = stockOneAd(site);
    for (const [geocoder, address] of [
      ['answering', /^12 Milvia Street/],
      ['failing', /^Berkeley/],
      ['absent', /^Berkeley/],
    ]) {
      await reader.launch(`/ad/${id}`);
      await reader.page.evaluate(kind => {
        globalThis.redPencil.device.geocoder = {
          answering: { addressOf: async () => '12 Milvia Street' },
          failing: { addressOf: () => Promise.reject(new Error('no answer')) },
        }[kind];
      }, geocoder);
      await reader.button(/Open map$/).tap();
      await expect(reader.button('Zoom out')).toBeEnabled();
      await expect(reader.text(address)).toBeVisible();
    }
  });

  test('an ad with no coordinates gives its place in words and reads no tiles', async ({
    reader,
    site,
  }) => {
    const requested = [];
    reader.page.on('request', request => requested.push(request.url()));
    const { id } = stockOneAd(site, { lat: null, lon: null });
    for (const path of [`/ad/${id}`, `/ad/${id}/map`]) {
      await reader.launch(path);
      await expect(reader.text('Berkeley · San Francisco Bay')).toBeVisible();
      await expect(reader.text(/did not mark a spot/)).toBeVisible();
      await expect(mapOn(reader).frame).toHaveCount(0);
    }
    expect(requested.filter(url => /\.(bin|html)$/.test(url))).toEqual([]);
  });

  test('the page makes no request, holds none of the ad’s text, and works offline', async ({
    reader,
    site,
  }) => {
    const requests = [];
    reader.page.on('request', request => requests.push(request));
    const words = '<b>Quayside</b></script>';
    const { id } = stockOneAd(site, { title: words, neighborhood: words });
    await reader.launch(`/ad/${id}`);
    const map = mapOn(reader);
    await expect(map.town('Albany')).toBeVisible();
    expect(requests.filter(sent => PACKS.test(sent.url()))).toHaveLength(1);

    await reader.goOffline();
    await reader.button(/Open map$/).tap();
    await reader.button('Zoom out').tap();
    await expect(map.town('SAN FRANCISCO')).toBeVisible();
    await expect(reader.text(`${words} · San Francisco Bay`)).toBeVisible();
    expect(await map.page.locator('html').innerHTML()).not.toContain(
      'Quayside',
    );
    expect(requests.filter(sent => sent.frame().parentFrame())).toEqual([]);
  });

  test('a stroke that starts on the mini-map scrolls the ad', async ({
    newReader,
    site,
  }) => {
    const reader = await newReader({ viewport: VIEWPORTS.smallPhone });
    await reader.launch(`/ad/${stockOneAd(site).id}`);
    const map = mapOn(reader);
    await expect(map.pin).toBeVisible();
    const start = await middleOf(map.frame);
    await reader.finger.draw(line(start, { ...start, y: start.y - 150 }));
    await expect
      .poll(async () => (await middleOf(map.frame)).y)
      .toBeLessThan(start.y - 20);
  });

  test('a damaged tile file leaves the address, and can be tried again', async ({
    reader,
    site,
  }) => {
    await reader.page.route(PACKS, route => route.fulfill({ body: 'torn' }), {
      times: 1,
    });
    await reader.launch(`/ad/${stockOneAd(site).id}/map`);
    await expect(reader.text('The map could not be drawn.')).toBeVisible();
    await expect(reader.text('Berkeley · San Francisco Bay')).toBeVisible();

    await reader.button('Try again').tap();
    await expect(mapOn(reader).town('Albany')).toBeVisible();
  });
});
