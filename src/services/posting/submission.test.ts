import { omit } from 'es-toolkit';
import { siteLogins } from '../../../dev/testLogins';
import { sellerForEachTest } from '../../../test/support/sellerServices';
import { RequestFailure } from '../http';
import { rejectionsIn } from '../site';

const { site, signedIn } = sellerForEachTest();
const { fresh, second } = siteLogins;
const POST = { method: 'POST', path: '/my/ads' };
const posted = () => site.controls.myAds(fresh.email);

/** The site takes the ad, and then neither its answer nor the first check gets through. */
const sendIntoTheDark = async (phone, id) => {
  const { post } = phone.services.site;
  jest
    .spyOn(phone.services.site, 'post')
    .mockImplementationOnce((...request) => {
      site.controls.loseNextAnswer(POST);
      site.controls.loseNextAnswer({ method: 'GET', path: '/my/ads' });
      return post(...request);
    });
  await expect(phone.send(id)).rejects.toThrow('will not be posted twice');
};

test('a double tap posts once, and the draft gives way to the ad', async () => {
  const phone = await signedIn(fresh);
  const id = await phone.write({ price: '$1,200' });
  const [{ ad, accountId, message }] = await Promise.all([
    phone.send(id),
    phone.send(id),
  ]);
  expect(posted()).toMatchObject([
    { id: ad.id, state: 'pending', price: 1200 },
  ]);
  expect(message).toMatch(/^Thanks for posting/);
  expect(phone.drafts.get(id)).toBeUndefined();
  expect(phone.myAds.store.getState().records.get(accountId)).toEqual([ad]);
});

test('a rejection keeps the draft and leaves no doubt', async () => {
  const phone = await signedIn(fresh);
  const id = await phone.write({ title: 'Desk 415-555-0100' });
  expect(await phone.send(id).catch(rejectionsIn)).toEqual([
    {
      field: 'title',
      message: 'Phone numbers are not allowed in posting titles.',
    },
  ]);
  expect(phone.drafts.get(id).attempt).toBeNull();
});

test('a post that the site failed is sent again', async () => {
  const phone = await signedIn(fresh);
  const id = await phone.write();
  site.controls.failNext({ ...POST, status: 503 });
  await expect(phone.send(id)).rejects.toThrow(
    'We could not do that just now.',
  );
  await phone.send(id);
  expect(posted()).toHaveLength(1);
});

test('nothing is sent unless the attempt can be stored first', async () => {
  const phone = await signedIn(fresh);
  const id = await phone.write();
  phone.device.openStorage('records').full = true;
  await expect(phone.send(id)).rejects.toThrow('could not be saved');
  expect(posted()).toEqual([]);
});

describe('when the site accepts and its answer is lost', () => {
  test('the ad is found at once', async () => {
    const phone = await signedIn(fresh);
    site.controls.loseNextAnswer(POST);
    const { ad } = await phone.send(await phone.write());
    expect(posted()).toMatchObject([{ id: ad.id }]);
  });

  test('sending again after a restart finds it', async () => {
    const phone = await signedIn(fresh);
    const id = await phone.write();
    await sendIntoTheDark(phone, id);
    const { ad } = await (await phone.restart()).send(id);
    expect(posted()).toMatchObject([{ id: ad.id }]);
  });

  test('opening My Ads after a restart clears the draft away', async () => {
    const phone = await signedIn(fresh);
    const id = await phone.write();
    await sendIntoTheDark(phone, id);
    const again = await phone.restart();
    expect(await again.ads()).toHaveLength(1);
    expect(again.drafts.get(id)).toBeUndefined();
  });

  test.each([false, true])(
    'later changes become an edit (My Ads opened first: %s)',
    async listed => {
      const phone = await signedIn(fresh);
      const id = await phone.write();
      await sendIntoTheDark(phone, id);
      phone.type(id, { price: '99' });
      if (listed) {
        await phone.ads();
      }
      await phone.send(id);
      expect(posted()).toMatchObject([{ price: 99 }]);
    },
  );

  test('switching accounts does not post it under both', async () => {
    const phone = await signedIn(fresh);
    const id = await phone.write();
    await sendIntoTheDark(phone, id);
    const { accountId } = phone.drafts.get(id);
    phone.drafts.revise(id, {
      accountId: (await phone.accounts.signIn(second)).id,
    });
    expect(await phone.send(id)).toMatchObject({ accountId });
    expect(site.controls.myAds(second.email).map(ad => ad.title)).not.toContain(
      'Oak desk',
    );
  });

  test('a site that is still at work on it is given time', async () => {
    const phone = await signedIn(fresh);
    const id = await phone.write();
    const { post, myAds } = phone.services.site;
    const posting = jest
      .spyOn(phone.services.site, 'post')
      .mockRejectedValueOnce(new RequestFailure('timeout'));
    await expect(phone.send(id)).rejects.toThrow('will not be posted twice');
    jest
      .spyOn(phone.services.site, 'myAds')
      .mockImplementationOnce(session =>
        myAds(session).finally(() => post(...posting.mock.calls[0])),
      );
    await phone.send(id);
    expect(posted()).toHaveLength(1);
  });

  test('on a site that echoes no request id, an older ad of the same title is not taken for it', async () => {
    const older = site.controls.addMyAd(fresh.email, { title: 'Oak desk' });
    const phone = await signedIn(fresh);
    const { myAds } = phone.services.site;
    phone.services.site.myAds = async session =>
      (await myAds(session)).map(ad => omit(ad, ['requestId']));
    const id = await phone.write();
    site.controls.failNext({ ...POST, status: 503 });
    await expect(phone.send(id)).rejects.toThrow('We could not');
    await sendIntoTheDark(phone, id);
    const { ad } = await phone.send(id);
    expect(posted()).toMatchObject([{ id: ad.id }, { id: older.id }]);
  });
});
