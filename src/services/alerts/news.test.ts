import { range } from 'es-toolkit';
import { FIVE_REGIONS, HONDAS } from '../../../test/support/alerts';
import { alertsWorld, timeAt } from '../../../test/support/alertsWorld';
import { MAX_KNOWN_ADS, MAX_NEW_COUNT } from '../../rules/alerts/regionTally';

const { site, launch, post, setClock } = alertsWorld();
const stamped = (clock, days?) => ({
  postedAt: timeAt(clock, days).toISOString(),
});

let phone;
let old;
beforeEach(async () => {
  FIVE_REGIONS.forEach(id => site.controls.clearAds(id));
  old = post(stamped('08:00'));
  phone = await launch();
});

describe('a search that has been saved', () => {
  beforeEach(() => phone.save());

  test('raises no alert while nothing new is posted', async () => {
    post({ title: 'Yamaha' });
    await phone.wake();
    expect([phone.told(), phone.badge()]).toEqual([[], 0]);
    expect(phone.search().lastCheckedAt).toBe(new Date().toISOString());
  });

  test('announces two new ads once over three checks, with the newest in the body', async () => {
    post();
    post({ title: 'HONDA REBEL MUST GO!!!', price: 3200 });
    await phone.wake();
    await phone.wake();
    phone = await launch(phone.device);
    await phone.wake();

    expect(phone.badge()).toBe(2);
    expect(phone.callsOf('notify')).toMatchObject([
      {
        title: 'Hondas: 2 new',
        detail: {
          body: expect.stringMatching(/^Honda [Rr]ebel must go!? · \$3,200$/),
          link: `redpencil://searches/${phone.search().id}`,
        },
      },
    ]);
  });

  test('replaces the notification when a third ad arrives, and withdraws it on opening', async () => {
    post();
    post();
    await phone.wake();
    const third = post();
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 2 new', 'Hondas: 3 new']);

    await phone.open();
    const [{ id }] = phone.callsOf('withdraw');
    expect(phone.callsOf('notify').map(({ detail }) => detail.id)).toEqual([
      id,
      id,
    ]);
    expect(phone.search()).toMatchObject({
      newCount: 0,
      lastSeenPostedAt: third.postedAt,
    });
  });

  test('counts 150 new ads over several pages, and more up to the cap', async () => {
    range(150).forEach(() => post());
    await phone.wake();
    range(500).forEach(() => post());
    await phone.wake();
    await phone.wake();
    expect(phone.told()).toEqual([
      'Hondas: 150 new',
      `Hondas: ${MAX_NEW_COUNT} new`,
    ]);
  });

  test('announces an ad that became searchable after a later one was read', async () => {
    post(stamped('10:05'));
    setClock('10:10');
    await phone.open();
    setClock('10:15');
    post({ title: 'Honda, late', ...stamped('10:00') });
    await phone.wake();
    expect(phone.callsOf('notify')).toMatchObject([
      { title: 'Hondas: 1 new', detail: { body: 'Honda, late · $1,000' } },
    ]);
  });

  test('does not take a renewed ad for new, whether read or still unread', async () => {
    const unread = post();
    await phone.wake();
    setClock('09:00', 5);
    [old, unread].forEach(({ id }) => site.controls.renewAd(id));
    await phone.wake();
    expect([phone.told(), phone.badge()]).toEqual([['Hondas: 1 new'], 1]);
  });

  test('finds a new ad beneath a whole page of renewed ones', async () => {
    const stock = range(130).map(() => post());
    await phone.wake();
    await phone.open();
    post();
    setClock('09:00', 1);
    stock.forEach(({ id }) => site.controls.renewAd(id));
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 130 new', 'Hondas: 1 new']);
  });

  test('does not count a match that is crossed off, before the check or after it', async () => {
    const [first, second, circled] = [post(), post(), post()];
    phone.library.marks.set(first, 'crossed');
    await phone.wake();
    phone.library.marks.set(second, 'crossed');
    phone.library.marks.set(circled, 'favorite');
    expect([phone.told(), phone.badge()]).toEqual([['Hondas: 2 new'], 1]);
  });

  test('drops an unread ad that was taken down, and announces one that takes its place', async () => {
    const sold = post();
    await phone.wake();
    site.controls.removeAd(sold.id);
    const next = post();
    await phone.wake();
    site.controls.removeAd(next.id);
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 1 new', 'Hondas: 1 new']);
    expect([phone.badge(), phone.callsOf('withdraw').length]).toEqual([0, 1]);
  });

  test('is not blinded by an ad dated next year', async () => {
    post(stamped('09:00', 365));
    await phone.open();
    post();
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 1 new']);
  });

  test('passes over what lay beneath the first page when it was opened', async () => {
    site.controls.addAds(200, () => ({ title: 'Honda', ...stamped('09:30') }));
    setClock('09:40');
    await phone.open({ limit: 120 });
    await phone.wake();
    post();
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 1 new']);
  });

  test('opened by price, still owes the new ads that were not on the page', async () => {
    post({ price: 9000 });
    post({ price: 100 });
    post({ price: 200 });
    await phone.open({ sort: 'priceLow', limit: 2 });
    await phone.wake();
    expect(phone.callsOf('notify')).toMatchObject([
      { title: 'Hondas: 1 new', detail: { body: 'Honda · $9,000' } },
    ]);
  });

  test('when widened, keeps what it owed and leaves older ads alone', async () => {
    post({ title: 'Yamaha' });
    post();
    post({ title: 'Suzuki' });
    await phone.wake();
    post();
    phone.searches.edit(phone.search().id, { query: '' });
    await phone.alerts.catchUp();
    expect(phone.told()).toEqual(['Hondas: 1 new', 'Hondas: 2 new']);
  });

  test('when narrowed, drops the unread that no longer match', async () => {
    post({ price: 9000 });
    post({ price: 900 });
    await phone.wake();
    phone.searches.edit(phone.search().id, { filters: { priceMax: 5000 } });
    await phone.alerts.catchUp();
    expect([phone.told(), phone.badge()]).toEqual([['Hondas: 2 new'], 1]);
  });

  test('counts from the moment that a region is added', async () => {
    post({ regionId: 'seattle' });
    phone.searches.edit(phone.search().id, { regionIds: ['sfbay', 'seattle'] });
    post({ regionId: 'seattle' });
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 1 new']);
  });

  test('remembers a bounded number of ads, and forgetting repeats none', async () => {
    for (const minute of range(10, 15)) {
      setClock(`09:${minute}`);
      site.controls.addAds(250, () => ({ title: 'Honda' }));
      await phone.wake();
      await phone.open();
    }
    post();
    await phone.wake();
    expect(phone.told()).toEqual([
      ...Array(5).fill('Hondas: 250 new'),
      'Hondas: 1 new',
    ]);
    expect(phone.tally().regions.sfbay.known).toHaveLength(MAX_KNOWN_ADS);
  });
});

test('a region that was down when the search was opened keeps its ads owed', async () => {
  await phone.save({ regionIds: FIVE_REGIONS });
  site.controls.setRegionDown('portland', true);
  post({ regionId: 'portland' });
  post({ regionId: 'portland' });
  setClock('18:00');
  post();
  await phone.open();
  expect(phone.tally().regions.portland.failed).toBe(true);

  site.controls.setRegionDown('portland', false);
  await phone.wake();
  expect(phone.told()).toEqual(['Hondas: 2 new']);
  expect(phone.tally().regions.portland.failed).toBe(false);
});

test('an ad listed in two regions counts once, and is read in both', async () => {
  const regionIds = ['sfbay', 'sacramento'];
  await phone.save({ regionIds });
  regionIds.forEach(regionId => post({ id: 'first', regionId }));
  await phone.wake();
  post({ id: 'second' });
  await phone.open();
  post({ id: 'second', regionId: 'sacramento' });
  await phone.wake();
  expect([phone.told(), phone.badge()]).toEqual([['Hondas: 1 new'], 0]);
});

test('a search with no match yet announces its first, in any category', async () => {
  await phone.save({ name: 'Tuba', query: 'tuba', categoryCode: '' });
  post({ title: 'Tuba stand', categoryCode: 'furniture' });
  await phone.wake();
  expect(phone.told()).toEqual(['Tuba: 1 new']);
});

test('a search saved offline announces what was posted since it was saved', async () => {
  phone.connectivity.setState({ online: false });
  await phone.save();
  post();
  phone.connectivity.setState({ online: true });
  await phone.wake();
  expect(phone.told()).toEqual(['Hondas: 1 new']);
});

test('a search that comes with lastSeenPostedAt counts from there', async () => {
  post();
  phone.searches.add({ ...HONDAS, lastSeenPostedAt: old.postedAt });
  await phone.wake();
  expect(phone.told()).toEqual(['Hondas: 1 new']);
});

test.each([-400, 400])(
  'a clock that is out by %i days changes nothing',
  async days => {
    setClock('09:00', days);
    await phone.save();
    await phone.wake();
    post(stamped('09:30'));
    await phone.wake();
    await phone.open();
    post(stamped('09:45'));
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 1 new', 'Hondas: 1 new']);
  },
);
