import { siteLogins } from '../../dev/testLogins';
import {
  fillSiteLogin,
  launchAsSeller,
  sendProof,
  writeAd,
} from '../support/selling';
import { expect, test } from './fixtures';

const selling = { tag: '@selling' };
const { fresh, second, seller } = siteLogins;
const chip = (reader, name: string) =>
  reader.page.getByRole('radio', { name, exact: true });

const addVespa = (site, more = {}) =>
  site.controls.addMyAd(fresh.email, {
    title: 'Vespa',
    body: 'Mint green.',
    attributes: { make: 'Vespa', year: 2019 },
    imageUrls: site.controls
      .listings('sfbay')
      .flatMap(ad => ad.imageUrls)
      .slice(0, 4),
    ...more,
  });

test(
  'changing the price of a four-photo ad keeps all four, and only looking leaves no draft',
  selling,
  async ({ reader, site }) => {
    const { posting } = addVespa(site);
    await launchAsSeller(reader);
    await reader.button('Vespa, $1,000, active, 30 days left').tap();
    await expect(reader.field('Year')).toHaveValue('2019');
    await reader.button('Continue').tap();
    await reader.button('Close the editor').tap();
    await expect(reader.text(/^1 ad$/)).toBeVisible();

    await reader.button('Edit: Vespa').tap();
    await reader.field('Price').fill('900');
    await sendProof(reader, 'Save changes');
    await expect(reader.text('Your changes have been saved.')).toBeVisible();
    await reader.button('See it in My Ads').tap();
    await expect(reader.button(/^Vespa, \$900, active/)).toBeVisible();
    expect(site.controls.myAds(fresh.email).map(ad => ad.posting)).toEqual([
      { ...posting, price: 900 },
    ]);
  },
);

test(
  'Delete asks first, and a deleted ad can be posted again',
  selling,
  async ({ reader, site }) => {
    const { posting } = addVespa(site);
    await launchAsSeller(reader);
    await reader.button('Delete: Vespa').tap();
    await reader.button('Cancel').tap();
    await reader.button('Delete: Vespa').tap();
    expect(site.controls.myAds(fresh.email)[0].state).toBe('active');
    await reader.button('Delete').tap();

    await chip(reader, 'Deleted · 1').tap();
    await reader.button('Post again: Vespa').tap();
    await sendProof(reader);
    await reader.button('See it in My Ads').tap();
    await expect(reader.button(/^Vespa, \$1,000, pending/)).toBeVisible();
    expect(site.controls.myAds(fresh.email)).toMatchObject([
      { state: 'pending', posting },
      { state: 'deleted' },
    ]);
  },
);

test(
  '"Renew all due" covers both accounts, with a result for each ad',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader, seller, second);
    await expect(reader.text('3 ads can be renewed.')).toBeVisible();
    const due = site.controls
      .myAds(second.email)
      .find(ad => Date.parse(ad.renewableAt) < Date.now());
    site.controls.setAdState(due.id, 'flagged');
    await reader.button('Renew all due').tap();
    await expect(reader.text('Renewed 2 of 3')).toBeVisible();
    await expect(
      reader.text('Not renewed. Only a live posting can be renewed.'),
    ).toBeVisible();
    await reader.button('Done').tap();
    await expect(chip(reader, 'Flagged · 2')).toBeVisible();
    await expect(reader.button('Renew all due')).toBeHidden();
    await chip(reader, second.email).tap();
    await expect(reader.text(/^2 ads$/)).toBeVisible();
  },
);

test(
  'one account in trouble leaves the other’s ads fresh, and the list reads offline',
  selling,
  async ({ reader, site }) => {
    await launchAsSeller(reader, fresh, second);
    await expect(reader.text(/^2 ads$/)).toBeVisible();
    addVespa(site, { renewableAt: new Date(0).toISOString() });
    site.controls.expireSessions(second.email);
    await reader.button('Refresh').tap();
    await expect(
      reader.text(`The session for ${second.email} has ended.`),
    ).toBeVisible();
    await reader.button('Renew: Vespa').tap();
    await expect(
      reader.text('Your posting is back at the top of the list.'),
    ).toBeVisible();

    await reader.button('Sign in again').tap();
    site.controls.failNext({ method: 'GET', path: '/my/ads', status: 503 });
    await fillSiteLogin(reader, { password: second.password });
    await expect(
      reader.text(`The ads of ${second.email} could not be refreshed.`),
    ).toBeVisible();
    await reader.button('Try again').tap();
    await expect(reader.button('Try again')).toBeHidden();

    await reader.goOffline();
    await reader.launch('/my-ads');
    await expect(reader.text('Offline – showing saved copy')).toBeVisible();
    await expect(reader.button('Delete: Vespa')).toBeDisabled();
  },
);

test(
  'removing an account says what becomes of its drafts, which no other account inherits',
  selling,
  async ({ reader }) => {
    await launchAsSeller(reader, second);
    await reader.button('Site accounts').tap();
    await reader.button('Add an account').tap();
    await fillSiteLogin(reader, fresh);
    await reader.button(`Make default: ${fresh.email}`).tap();
    await reader.button('Back').tap();
    await writeAd(reader);
    await expect(reader.text(`Posting as ${fresh.email}`)).toBeVisible();
    await reader.button('Close the editor').tap();

    await reader.button('Site accounts').tap();
    await reader.button(`Remove ${fresh.email}`).tap();
    await expect(reader.text('Its 1 draft will stay in My Ads')).toBeVisible();
    await reader.button('Remove').tap();
    await reader.button('Back').tap();
    await expect(
      reader.button(/^Oak desk, draft, No account chosen/),
    ).toBeVisible();
    await reader.button('Discard: Oak desk').tap();
    await reader.button('Discard').tap();
    await expect(reader.text(/^2 ads$/)).toBeVisible();
  },
);
