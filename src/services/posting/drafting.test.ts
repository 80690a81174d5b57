import { siteLogins } from '../../../dev/testLogins';
import { sellerForEachTest } from '../../../test/support/sellerServices';

const { site, signedIn } = sellerForEachTest();
const { fresh } = siteLogins;

const draftRows = async phone => {
  await phone.services.disk.flush();
  return [...phone.device.openStorage('records').rows.keys()].filter(key =>
    key.startsWith('drafts/'),
  );
};

const addAd = (state = 'active') =>
  site.controls.addMyAd(fresh.email, {
    state,
    title: 'Honda CB500F',
    body: 'Garage kept.\n\nClean title.',
    attributes: { make: 'Honda', year: 2014, odometer: 12000 },
    imageUrls: [1, 2, 3, 4].map(number => `${site.url}/${number}.jpg`),
  });

test('an untouched draft leaves nothing behind, whether closed or killed', async () => {
  addAd();
  const phone = await signedIn(fresh);
  const [ad] = await phone.ads();
  phone.drafts.open('closed')();
  phone.drafts.open(await phone.drafts.fromAd(ad))();
  expect(await draftRows(phone)).toEqual([]);
  phone.drafts.open('killed');
  expect(await draftRows(await phone.restart())).toEqual([]);
});

test('changing the price changes nothing else, and unsent changes are resumed', async () => {
  const { posting } = addAd();
  const phone = await signedIn(fresh);
  const [ad] = await phone.ads();
  const id = await phone.drafts.fromAd(ad);
  phone.type(id, { price: '3,500' });
  expect(await phone.drafts.fromAd(ad)).toBe(id);
  await phone.send(id);
  expect(site.controls.myAds(fresh.email).map(each => each.posting)).toEqual([
    { ...posting, price: 3500 },
  ]);
});

test.each(['expired', 'deleted'])(
  'an ad that is %s is posted again as a new one',
  async state => {
    const { posting } = addAd(state);
    const phone = await signedIn(fresh);
    await phone.send(await phone.drafts.fromAd((await phone.ads())[0]));
    expect(site.controls.myAds(fresh.email)).toMatchObject([
      { state: 'pending', posting },
      { state, posting },
    ]);
  },
);

test('changes to an ad that has since ended go on as a new ad', async () => {
  const { id: adId } = addAd();
  const phone = await signedIn(fresh);
  const id = await phone.drafts.fromAd((await phone.ads())[0]);
  phone.type(id, { price: '1' });
  site.controls.setAdState(adId, 'expired');
  await phone.ads();
  expect(await phone.send(id)).toMatchObject({
    edited: false,
    ad: { price: 1, state: 'pending' },
  });
});

test.each(['active', 'expired'])(
  'a draft of an %s ad makes no second ad once the first is back in print',
  async state => {
    const { id: adId } = addAd(state);
    const phone = await signedIn(fresh);
    const id = await phone.drafts.fromAd((await phone.ads())[0]);
    phone.type(id, { price: '1' });
    for (const next of ['expired', 'active']) {
      site.controls.setAdState(adId, next);
      await phone.ads();
    }
    await phone.send(id);
    expect(await phone.ads()).toMatchObject([{ id: adId, price: 1 }]);
  },
);
