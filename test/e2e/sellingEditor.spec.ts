import { siteLogins } from '../../dev/testLogins';
import { VIEWPORTS } from '../support/reader';
import {
  fillSiteLogin,
  goToStep,
  launchAsSeller,
  sendProof,
  writeAd,
} from '../support/selling';
import { expect, test } from './fixtures';

const selling = { tag: '@selling' };
const { fresh, second } = siteLogins;
const radio = (reader, name: string | RegExp) =>
  reader.page.getByRole('radio', { name, exact: true });

test(
  'a first ad is written before any account, and the terms are asked for once',
  selling,
  async ({ reader, site }) => {
    await reader.launch();
    await writeAd(reader, { price: '12.50' });
    await reader.button('Continue').tap();
    await expect(reader.text(/^Prices are whole numbers/)).toBeVisible();
    await reader.field('Price').fill('$1,200');
    await sendProof(reader, 'Sign in to post');
    await fillSiteLogin(reader, {
      email: ' Fresh@Example.com ',
      password: 'a guess',
    });
    await expect(
      reader.text('That e-mail and password do not match our records.'),
    ).toBeVisible();
    await fillSiteLogin(reader, { password: fresh.password });
    await expect(reader.text(`Posting as ${fresh.email}`)).toBeVisible();

    await reader.button('Post this ad').tap();
    await expect(reader.text('Before your first ad')).toBeVisible();
    expect(site.controls.myAds(fresh.email)).toEqual([]);
    await reader.button('Accept and send').tap();
    await reader.button('Post another ad').tap();
    await reader.button('Close the editor').tap();

    await writeAd(reader, { title: 'Pine shelf' });
    await goToStep(reader, 'Proof');
    await reader.button('Post this ad').dblclick();
    await reader.button('See it in My Ads').tap();
    await expect(reader.text('2 ads')).toBeVisible();
    expect(site.controls.myAds(fresh.email)).toMatchObject([
      { title: 'Pine shelf' },
      { price: 1200 },
    ]);
  },
);

test(
  '"Posting as" can be changed, and an ended session asks for that account alone',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader, second, fresh);
    await writeAd(reader);
    await expect(reader.text(`Posting as ${second.email}`)).toBeVisible();
    await reader.button('Change account').tap();
    await radio(reader, /^fresh@/).tap();
    site.controls.expireSessions(fresh.email);
    await sendProof(reader);
    await expect(
      reader.text(`The session for ${fresh.email} has ended. Enter`),
    ).toBeVisible();
    await expect(reader.field('E-mail')).toBeHidden();
    await fillSiteLogin(reader, { password: fresh.password });
    await expect(reader.text('Your ad is on its way')).toBeVisible();
    expect(site.controls.myAds(fresh.email)).toHaveLength(1);
  },
);

test(
  'the editor goes to each rejection, which stands in the site’s words',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader);
    await writeAd(reader, { category: 'Motorcycles' });
    await reader.field('Year').fill('1066');
    await sendProof(reader);
    await expect(
      reader.text(/^Model year must be between 1900/),
    ).toBeInViewport({ ratio: 1 });
    await expect(reader.field('Year')).toBeFocused();
    await reader.field('Year').fill('1966');
    await expect(reader.text(/^Model year/)).toBeHidden();

    for (const field of [
      'attributes.make',
      null,
      'imageUrls',
      'categoryCode',
    ]) {
      const message = `NO <b>${field}</b>, thank you!!`;
      site.controls.rejectNextPost([{ field, message }]);
      await sendProof(reader);
      await expect(reader.text(message)).toBeInViewport({ ratio: 1 });
    }
  },
);

test(
  'a kill while the site’s answer is on its way leaves one ad and no draft',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader);
    await writeAd(reader);
    await reader.page.route('**/my/ads', route =>
      route.request().method() === 'POST' ? route.fetch() : route.continue(),
    );
    await sendProof(reader);
    await expect.poll(() => site.controls.myAds(fresh.email)).toHaveLength(1);
    await expect(reader.button('Sending…')).toBeDisabled();

    await reader.launch('/my-ads');
    await expect(reader.button(/^Oak desk, \$120, pending/)).toBeVisible();
    await expect(reader.button(/^Oak desk,/)).toHaveCount(1);
    expect(site.controls.myAds(fresh.email)).toHaveLength(1);
  },
);

test(
  'Back retraces the steps, and turning the phone or changing category loses nothing',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader);
    await writeAd(reader, { category: 'Motorcycles' });
    await radio(reader, 'Ducati').tap();
    await reader.field('Year').fill('2014');
    await reader.page.setViewportSize(VIEWPORTS.phoneOnItsSide);
    await reader.button('Continue').tap();
    await expect(reader.button('Library')).toBeVisible();
    await reader.button('Back').tap();
    await expect(radio(reader, 'Ducati')).toBeChecked();
    await reader.button('Back').tap();

    await reader.button(/^San Francisco Bay/).tap();
    await radio(reader, /^Sacramento/).tap();
    await reader.button('Cars & trucks').tap();
    await expect(reader.field('Year')).toHaveValue('2014');
    await sendProof(reader);
    await expect(reader.text('Your ad is on its way')).toBeVisible();
    const { regionId, categoryCode, attributes } = site.controls.myAds(
      fresh.email,
    )[0].posting;
    expect([regionId, categoryCode, attributes]).toEqual([
      'sacramento',
      'cars',
      { year: 2014 },
    ]);
  },
);
