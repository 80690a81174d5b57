import { sampleAd } from '../../../test/sync/samples';
import { READER, withStandIn } from '../../../test/sync/withStandIn';

const world = withStandIn();

let phone, tablet;
const markOn = device => device.marks.store.getState().byId.get('a');
const syncBoth = async () => {
  for (const device of [phone, tablet, phone, tablet]) {
    await device.sync();
  }
  expect(markOn(tablet)).toEqual(markOn(phone));
  return markOn(phone);
};

beforeEach(async () => {
  phone = await world.signedIn('register');
  // Ahead by less than the clock corrects, so what it does is always the later.
  tablet = await world.signedIn('signIn', { now: () => Date.now() + 500 });
  phone.circle('a');
  phone.marks.setNote('a', 'Ask about the key');
  await phone.sync();
});

test('a note outlives a later mark by a device that never saw it', async () => {
  tablet.circle('a');
  await tablet.sync();

  expect(markOn(tablet).note).toBe('Ask about the key');
});

test('a note outlives a circle drawn before signing in', async () => {
  const spare = await world.device();
  spare.circle('a');
  await spare.account.signIn(READER);
  await spare.sync();

  expect((await syncBoth()).note).toBe('Ask about the key');
});

test.each([
  ['rewritten', 'Key is lost', 'Key is lost'],
  ['cleared', '', undefined],
])(
  'a note that is %s stays so after a later mark by a device with the old one',
  async (_, typed, note) => {
    await syncBoth();
    phone.marks.setNote('a', typed);
    tablet.marks.set(sampleAd('a'), 'crossed');

    const mark = await syncBoth();
    expect([mark.kind, mark.note]).toEqual(['crossed', note]);
  },
);

test('an ad that is unmarked and circled anew does not get its note back', async () => {
  await syncBoth();
  phone.marks.clear('a');
  phone.circle('a');

  expect(await syncBoth()).not.toHaveProperty('note');
});
