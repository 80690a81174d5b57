import { alertsWorld, timeAt } from '../../../test/support/alertsWorld';
import { eventually } from '../../../test/sync/withStandIn';

const { site, post, phoneAndTablet, searchRequests } = alertsWorld();

let phone, tablet, sync, cloud;
beforeEach(async () => {
  site.controls.clearAds('sfbay');
  post();
  post({ title: 'Yamaha' });
  ({ phone, tablet, sync, cloud } = await phoneAndTablet());
  await phone.save();
  await sync();
});

test('a search that arrives by sync announces only what was posted since it was saved', async () => {
  post();
  await tablet.wake();
  expect(tablet.told()).toEqual(['Hondas: 1 new']);
});

test('opening it on the phone clears the tablet’s badge and notification after sync', async () => {
  post();
  post();
  await tablet.wake();
  expect(tablet.badge()).toBe(2);

  await phone.open();
  await sync();
  expect([tablet.badge(), tablet.callsOf('withdraw').length]).toEqual([0, 1]);
  await tablet.wake();
  expect([tablet.badge(), tablet.told().length]).toEqual([0, 1]);
});

test('the tablet keeps an ad that came after the phone’s reading', async () => {
  post();
  await phone.open();
  post();
  await tablet.wake();
  await sync();
  expect([tablet.told(), tablet.badge()]).toEqual([['Hondas: 2 new'], 1]);
});

test('reading a late ad clears the tablet too, though no newer one was seen', async () => {
  await tablet.wake();
  post({ postedAt: timeAt('08:50').toISOString() });
  await tablet.wake();
  expect(tablet.badge()).toBe(1);
  await phone.open();
  await sync();
  expect(tablet.badge()).toBe(0);
});

test('a wake-up syncs first, so what the phone has read is not announced', async () => {
  await tablet.wake();
  post();
  await phone.open();
  await phone.cloud.sync.now();
  await tablet.wake();
  expect(tablet.told()).toEqual([]);
});

test('widening it on the phone does not flood the tablet', async () => {
  await tablet.wake();
  phone.searches.edit(phone.search().id, { query: '' });
  await sync();
  await tablet.wake();
  expect([tablet.search().query, tablet.told()]).toEqual(['', []]);
});

test('adding a region on the phone does not pass for reading the others', async () => {
  post();
  await tablet.wake();
  site.controls.clearAds('seattle');
  post({ regionId: 'seattle' });
  phone.searches.edit(phone.search().id, { regionIds: ['sfbay', 'seattle'] });
  await phone.alerts.catchUp();
  await sync();
  expect(tablet.badge()).toBe(1);
});

test('deleted on the phone while the tablet checks it, it stays deleted', async () => {
  post();
  site.controls.requests.length = 0;
  const release = site.controls.holdRegion('sfbay');
  const checking = tablet.wake();
  await eventually(() => expect(searchRequests()).toHaveLength(1));
  phone.searches.remove(phone.search().id);
  await phone.cloud.sync.now();
  post();
  release();
  await checking;

  await sync();
  expect([phone.search(), tablet.search()]).toEqual([undefined, undefined]);
  expect(tablet.callsOf('withdraw')).toHaveLength(1);
});

test('alerts go on while the cloud is down', async () => {
  cloud.forceStatus(503);
  post();
  await tablet.wake();
  expect(tablet.told()).toEqual(['Hondas: 1 new']);
});
