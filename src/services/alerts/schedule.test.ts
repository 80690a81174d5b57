import { alertsWorld } from '../../../test/support/alertsWorld';

const { site, launch, post, setClock, searchRequests } = alertsWorld();

let phone;
beforeEach(async () => {
  ['sfbay', 'seattle'].forEach(id => site.controls.clearAds(id));
  phone = await launch();
});

test('wake-ups follow the tier, the setting, and whether there is anything to check', async () => {
  phone.mount();
  const { id } = await phone.save();
  phone.entitlement.update({ unlocked: true });
  phone.settings.update({ alertIntervalHours: 12 });
  phone.searches.edit(id, { alertsOn: false });
  phone.library.marks.set(post(), 'favorite');
  expect(phone.callsOf('schedule').map(call => call.intervalHours)).toEqual([
    0, 6, 1, 12, 0, 12,
  ]);
});

test('in front, a search is checked only once it is due', async () => {
  await phone.save();
  post();
  setClock('14:59');
  await phone.alerts.catchUp();
  expect(phone.badge()).toBe(0);
  setClock('15:00');
  await phone.alerts.catchUp();
  expect(phone.badge()).toBe(1);
});

test('a clock that is set back does not put off the next check', async () => {
  await phone.save();
  post();
  setClock('09:00', -30);
  await phone.alerts.catchUp();
  expect(phone.badge()).toBe(1);
});

test('a wake-up that comes a little early is not wasted', async () => {
  await phone.save();
  post();
  setClock('14:50');
  await phone.wake();
  expect(phone.told()).toEqual(['Hondas: 1 new']);
});

test('a failed region alone is asked again before the search is due', async () => {
  await phone.save({ regionIds: ['sfbay', 'seattle'] });
  site.controls.failNext({ path: '/seattle/search', status: 503 });
  await phone.wake();
  site.controls.requests.length = 0;
  await phone.alerts.catchUp();
  await phone.alerts.catchUp();
  expect(searchRequests().map(({ regionId }) => regionId)).toEqual(['seattle']);
});

test('with alerts off a search is checked only when the reader asks', async () => {
  await phone.save({ alertsOn: false });
  post();
  await phone.wake();
  expect(phone.badge()).toBe(0);
  await phone.alerts.checkNow();
  expect([phone.told(), phone.badge()]).toEqual([[], 1]);
});

test('what the reader watched come in is not announced afterwards', async () => {
  await phone.save();
  post();
  await phone.alerts.checkNow();
  await phone.wake();
  expect([phone.told(), phone.badge()]).toEqual([[], 1]);
});

test.each(['notifications-denied', 'background-denied', 'not-asked'])(
  '%s gives badges only',
  async permission => {
    phone.notifier.permission = permission;
    await phone.save();
    post();
    await phone.wake();
    expect([phone.notifier.calls, phone.badge()]).toEqual([[], 1]);
  },
);

test('quiet hours hold a match and a price drop until the first check after them', async () => {
  phone.alerts.quietHours.update({
    on: true,
    from: 22.5 * 60,
    until: 6.5 * 60,
  });
  const favorite = post({ title: 'Vespa', price: 4800 });
  phone.library.marks.set(favorite, 'favorite');
  await phone.save();
  setClock('01:00', 1);
  post();
  site.controls.changeAd(favorite.id, { price: 4300 });

  const sent = [];
  for (const clock of ['01:05', '06:29', '06:30', '07:30']) {
    setClock(clock, 1);
    await phone.wake();
    sent.push([phone.told().length, phone.callsOf('announce').length]);
    expect(phone.badge()).toBe(1);
    phone = await launch(phone.device);
  }
  expect(sent).toEqual([
    [0, 0],
    [0, 0],
    [1, 1],
    [1, 1],
  ]);
});

test('quiet hours are off until they are turned on', async () => {
  await phone.save();
  setClock('01:00', 1);
  post();
  await phone.wake();
  expect(phone.told()).toEqual(['Hondas: 1 new']);
});
