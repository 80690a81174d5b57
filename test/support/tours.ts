/** Walks through every screen and sheet, as a new buyer and a new seller would. `stop` is called at each. */

import { siteLogins } from '../../dev/testLogins';
import { seedSearches } from './alerts';
import { markAds } from './browsing';
import { fillIn, keepRecoveryCode, openCloudSignIn } from './cloud';
import { goToStep, pickPhotos, plainPhoto, signInToSite } from './selling';

const guide = ({ reader, stop }) => {
  const visit = async (control, name: string) => {
    await reader.button(control).first().tap();
    await stop(name);
  };
  const close = async () => {
    await reader.button('Close').tap();
    await reader.page.getByRole('dialog').waitFor({ state: 'hidden' });
  };
  return {
    visit,
    close,
    peek: (control, name: string) => visit(control, name).then(close),
    detour: (control, name: string) =>
      visit(control, name).then(() => reader.button('Back').tap()),
  };
};

const illustratedAds = site =>
  site.controls
    .listings('sfbay')
    .filter(
      ad =>
        ad.categoryCode === 'cars' &&
        ad.imageUrls.length > 1 &&
        ad.lat &&
        ad.price > 600 &&
        ad.body,
    );

export const tours = {
  'the paper': async ({ reader, site, stop }) => {
    const { visit, peek, detour, close } = guide({ reader, stop });
    await reader.launch();
    await reader.button(/^Cars & trucks,/).waitFor();
    await stop('Front Page');
    await peek('Add a region', 'Regions');
    await detour(/Change edition$/, 'Editions');

    const [circled, crossed] = site.controls
      .listings('sfbay')
      .filter(ad => ad.categoryCode === 'cars');
    await markAds(reader, [circled]);
    await markAds(reader, [crossed], 'crossed');
    await visit(/^Cars & trucks,/, 'Listings');
    await reader
      .ads('Favorite')
      .evaluate(ad => ad.scrollIntoView({ block: 'center' }));
    await reader.finger.longPress(
      reader.ads('Favorite'),
      reader.button('Cross off'),
    );
    await stop('Long press');
    await close();
    await peek('Filters', 'Filters');
    await peek('Sort', 'Sort');
    await peek('Save search', 'Save search');

    site.controls.setRegionDown('sacramento', true);
    await reader.launch(
      '/search?regions=sfbay,sacramento&category=apartments&q=-studio',
    );
    await stop('A region down');
    await reader.launch('/search?q=zzzz');
    await stop('No ads');
  },

  'an ad': async ({ reader, site, stop }) => {
    const { visit, peek, detour } = guide({ reader, stop });
    const [ad] = illustratedAds(site);
    await reader.launch('/favorites');
    await stop('No favorites');
    await markAds(reader, [ad]);
    await reader.launch(`/ad/${ad.id}`);
    await stop('Ad');
    await peek('Reply', 'Reply');
    await peek('Add a note', 'Note');
    await peek('Report this ad', 'Report');
    await detour(/Open map$/, 'Map');
    await visit(/^Enlarge photo 1/, 'Gallery');
  },

  'favorites and searches': async ({ reader, site, stop }) => {
    const { visit } = guide({ reader, stop });
    const [gone, cheaper, ...others] = illustratedAds(site).slice(0, 10);
    await reader.launch('/searches');
    await stop('No searches');
    await markAds(reader, [...others, gone, cheaper]);
    site.controls.removeAd(gone.id);
    site.controls.changeAd(cheaper.id, { price: cheaper.price - 500 });
    await reader.tab('Favorites').tap();
    await reader.button('Clear removed').waitFor();
    await stop('Favorites');
    await visit('Clear removed', 'A toast');
    await reader.page.evaluate(() => globalThis.redPencil.prompts.toast(null));

    await seedSearches(
      reader,
      { name: 'Desks', categoryCode: 'furniture', query: 'desk' },
      {},
    );
    site.controls.addAd({ title: 'Honda Rebel' });
    await reader.tab('Searches').tap();
    await visit('Refresh', 'Searches');
    await visit('Options for Hondas', 'Search options');
    await visit('Edit search', 'Edit search');
    await visit(/^Category/, 'Category');
  },

  settings: async ({ reader, stop }) => {
    const { visit, detour } = guide({ reader, stop });
    await reader.launch('/settings');
    await reader.page.getByRole('switch', { name: 'Quiet hours' }).tap();
    await stop('Settings');
    await reader.page.getByRole('radio', { name: '1 hr' }).tap();
    await stop('Upgrade sheet');
    await reader.launch('/settings');
    await detour(/^Upgrade/, 'Upgrade');
    await detour('Blocked posters', 'Blocked posters');
    await visit('About Red Pencil', 'About');
    await visit(/^Newsreader/, 'Licence');
  },

  'the cloud account': async ({ reader, stop }) => {
    const { visit, detour } = guide({ reader, stop });
    await openCloudSignIn(reader);
    await visit('Sign in', 'Sign in, with errors');
    await visit('Forgot your password?', 'Recovery');
    await reader.button('Sign in instead').tap();
    await visit('Create an account', 'Registration');
    await fillIn(
      reader,
      {
        'E-mail address': `reader-${Date.now()}@example.com`,
        Password: 'blue pencil',
      },
      'Create account',
    );
    await reader.button('I have kept it').waitFor();
    await stop('Recovery code');
    await keepRecoveryCode(reader);
    await visit(/^Cloud account/, 'Cloud account');
    await detour('Change password', 'Change password');
    await detour('New recovery code', 'New recovery code');
    await visit('Delete account', 'Delete account');
  },

  'posting an ad': async ({ reader, stop }) => {
    const { visit } = guide({ reader, stop });
    await reader.launch('/my-ads');
    await stop('My Ads, signed out');
    await signInToSite(reader);
    await visit('Post an ad', 'Category step');
    await reader.button('Furniture').tap();
    await reader.field('Title').fill('Oak desk with three drawers');
    await visit('Continue', 'Details step, with errors');
    await reader.field('Price').fill('120');
    await reader
      .field('Description')
      .fill('Solid oak. One ring from a coffee cup.');
    await goToStep(reader, 'Photos');
    await pickPhotos(reader, [await plainPhoto(140), await plainPhoto(80)]);
    await stop('Photos step');
    await reader.context.grantPermissions(['camera']);
    await visit('Camera', 'Camera');
    await reader.button('Back').tap();
    await visit('Continue', 'Proof');
    await visit('Post this ad', 'Terms');
    await visit('Accept and send', 'Receipt');
  },

  'my ads': async ({ reader, stop }) => {
    const { visit, peek } = guide({ reader, stop });
    await reader.launch('/my-ads');
    await signInToSite(reader, siteLogins.seller, siteLogins.second);
    await reader.button('Renew all due').waitFor();
    await stop('My Ads');
    await peek('Renew all due', 'Renewals');
    await reader.launch('/accounts');
    await stop('Accounts');
    await peek(/^Remove/, 'A question');
    await visit('Add an account', 'Site login');
  },
};
