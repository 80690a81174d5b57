import { subDays } from 'date-fns';
import { siteLogins } from '../../../dev/testLogins';
import { sellerForEachTest } from '../../../test/support/sellerServices';
import { renewAll } from './renewAll';

const { site, signedIn } = sellerForEachTest();
const { fresh, second } = siteLogins;

const withFourDue = async () => {
  const phone = await signedIn(fresh, second);
  const postedAt = subDays(Date.now(), 5).toISOString();
  const ads = phone.accounts.store
    .getState()
    .accounts.flatMap(({ id, email }) =>
      [1, 2].map(() => ({
        ...site.controls.addMyAd(email, { postedAt }),
        accountId: id,
      })),
    );
  const run = async () => {
    const results = new Map();
    await renewAll(phone.myAds, ads, (ad, result) =>
      results.set(ad, result.renewed || result.message),
    );
    return ads.map(ad => results.get(ad));
  };
  return { phone, ads, run };
};

test('one refusal costs no other ad, and a short rate limit is waited out', async () => {
  const { ads, run } = await withFourDue();
  site.controls.setAdState(ads[0].id, 'flagged');
  site.controls.failNext({ path: `${ads[2].id}/renewals`, status: 429 });
  expect(await run()).toEqual([
    'Only a live posting can be renewed.',
    true,
    true,
    true,
  ]);
});

test('a declined login is asked for once, and the other account goes ahead', async () => {
  const { phone, run } = await withFourDue();
  const asked = phone.answerLogins(false);
  site.controls.expireSessions(fresh.email);
  const declined = `Sign in as ${fresh.email} to go on.`;
  expect(await run()).toEqual([declined, declined, true, true]);
  expect(asked).toEqual([fresh.email]);
});
