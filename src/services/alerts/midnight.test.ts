import { HONDAS } from '../../../test/support/alerts';
import { alertsWorld } from '../../../test/support/alertsWorld';

const { site, launch, post, setClock } = alertsWorld();
const TODAY = { filters: { postedToday: true } };

let phone;
beforeEach(async () => {
  site.controls.clearAds('sfbay');
  setClock('23:00', -1);
  post();
  setClock('22:00');
  phone = await launch();
});

describe('a search for ads posted today', () => {
  test.each([false, true])(
    'announces one from just before midnight, and prints it (opened first: %s)',
    async opened => {
      await phone.save(TODAY);
      setClock('23:50');
      const ad = post();
      setClock('00:30', 1);
      if (opened) {
        expect(await phone.open()).toEqual([]);
      }
      await phone.wake();

      expect(phone.told()).toEqual(['Hondas: 1 new']);
      expect(await phone.open()).toMatchObject([{ id: ad.id }]);
      expect([phone.badge(), await phone.open()]).toEqual([0, []]);
    },
  );

  test('sends in the morning what quiet hours held back the night before', async () => {
    await phone.save(TODAY);
    phone.alerts.quietHours.update({ on: true });
    post();
    await phone.wake();
    setClock('07:30', 1);
    await phone.wake();

    expect(phone.told()).toEqual(['Hondas: 1 new']);
  });

  test('takes none of yesterday’s for news, though its page was read before the first check', async () => {
    phone.searches.add({ ...HONDAS, ...TODAY });
    await phone.open();
    await phone.wake();

    expect(phone.told()).toEqual([]);
  });
});
