import { range } from 'es-toolkit';
import { FIVE_REGIONS } from '../../../test/support/alerts';
import { alertsWorld } from '../../../test/support/alertsWorld';
import { eventually } from '../../../test/sync/withStandIn';
import { RequestFailure } from '../http';
import { REQUESTS_AT_ONCE } from './checker';

const { site, launch, post, setClock, searchRequests } = alertsWorld();

let phone;
beforeEach(async () => {
  FIVE_REGIONS.forEach(id => site.controls.clearAds(id));
  phone = await launch();
});

const requestsDuring = async work => {
  site.controls.requests.length = 0;
  await work();
  return searchRequests();
};

const saveMany = async (count, details = {}) => {
  phone.entitlement.update({ unlocked: true });
  for (const at of range(count)) {
    setClock(`10:${at}`);
    await phone.save({ ...details, filters: { priceMin: at } });
  }
};

describe('requests', () => {
  test('with nothing new there is one for each search and region, however busy the site', async () => {
    site.controls.addAds(400, () => ({ title: 'Honda' }));
    await saveMany(3, { regionIds: FIVE_REGIONS });
    setClock('10:30');
    site.controls.addAds(200, () => ({ title: 'Honda' }));
    await phone.wake();
    expect(await requestsDuring(phone.wake)).toHaveLength(15);
    expect(phone.badge()).toBe(200);
  });

  test('searches do not wait behind a slow recheck of favorites', async () => {
    await phone.save();
    const vespa = post({ title: 'Vespa' });
    phone.library.marks.set(vespa, 'favorite');
    setClock('16:00');
    let catchingUp;
    const answer = await new Promise(asked => {
      phone.site.listing = () => new Promise(asked);
      catchingUp = phone.alerts.catchUp();
    });

    post();
    await phone.alerts.checkNow();
    expect(phone.badge()).toBe(1);
    answer(vespa);
    await catchingUp;
  });

  test('only a few are out at once', async () => {
    await saveMany(4, { regionIds: FIVE_REGIONS });
    const { search } = phone.site;
    let [out, most] = [0, 0];
    phone.site.search = (...asked) => {
      most = Math.max(most, (out += 1));
      return search(...asked).finally(() => (out -= 1));
    };
    await phone.wake();
    expect(most).toBe(REQUESTS_AT_ONCE);
  });

  test('a 429 ends the round, and is obeyed after a restart for as long as it asked', async () => {
    await saveMany(4, { regionIds: FIVE_REGIONS });
    phone.library.marks.set(post({ title: 'Vespa' }), 'favorite');
    post();
    site.controls.failNext({
      path: '/search',
      status: 429,
      retryAfter: 3600,
      times: REQUESTS_AT_ONCE,
    });
    await requestsDuring(phone.wake);
    phone = await launch(phone.device);
    await phone.wake();
    expect(await phone.alerts.checkNow()).toBe('told-to-wait');
    expect(site.controls.requests).toHaveLength(REQUESTS_AT_ONCE);

    setClock('11:10');
    await phone.wake();
    expect(phone.told()).toEqual(Array(4).fill('Hondas: 1 new'));
  });

  test('a region that times out is not waited for again in that round', async () => {
    await saveMany(10);
    phone.site.search = jest
      .fn()
      .mockRejectedValue(new RequestFailure('timeout'));
    await phone.wake();
    expect(phone.site.search).toHaveBeenCalledTimes(REQUESTS_AT_ONCE);
    expect(phone.tally().regions.sfbay.failed).toBe(true);
  });

  test('a second page that fails loses none of its ads', async () => {
    await phone.save();
    range(150).forEach(() => post());
    const { search } = phone.site;
    phone.site.search = (regionId, request) =>
      request.cursor
        ? Promise.reject(new RequestFailure('unreachable'))
        : search(regionId, request);
    await phone.wake();
    phone.site.search = search;
    await phone.wake();
    expect(phone.told()).toEqual(['Hondas: 150 new']);
  });
});

describe('interruptions', () => {
  test('the deadline keeps what was found, and the next check starts with what waited longest', async () => {
    await saveMany(REQUESTS_AT_ONCE);
    await phone.save({ name: 'Far', regionIds: ['seattle'] });
    post();
    post({ regionId: 'seattle' });
    const release = site.controls.holdRegion('seattle');
    const deadline = new AbortController();
    const waking = phone.wake(deadline.signal);
    await eventually(() => expect(phone.told()).toHaveLength(REQUESTS_AT_ONCE));
    deadline.abort();
    await waking;
    expect(phone.tally().regions.seattle.failed).toBe(false);

    release();
    phone = await launch(phone.device);
    const asked = jest.spyOn(phone.site, 'search');
    await phone.wake();
    expect(asked.mock.calls[0][0]).toBe('seattle');
    expect(phone.told().slice(REQUESTS_AT_ONCE)).toEqual(['Far: 1 new']);
  });

  test.each([
    ['opens', () => phone.open()],
    [
      'narrows',
      () => phone.searches.edit(phone.search().id, { query: 'ducati' }),
    ],
    ['deletes', () => phone.searches.remove(phone.search().id)],
  ])(
    'an answer that arrives after the reader %s the search raises nothing',
    async (_, act) => {
      await phone.save();
      post();
      const { search } = phone.site;
      jest
        .spyOn(phone.site, 'search')
        .mockImplementationOnce(async (...asked) => {
          const page = await search(...asked);
          await act();
          return page;
        });
      await phone.wake();
      expect([phone.told(), phone.search()?.newCount ?? 0]).toEqual([[], 0]);
    },
  );

  test('a kill between notifying and storing leaves the badge, and one notification on show', async () => {
    await phone.save();
    post();
    const { notify } = phone.notifier;
    await new Promise(killed => {
      jest.spyOn(phone.notifier, 'notify').mockImplementationOnce((...sent) => {
        killed(notify(...sent));
        return new Promise(() => {});
      });
      phone.wake();
    });

    phone = await launch(phone.device);
    expect(phone.badge()).toBe(1);
    await phone.wake();
    await phone.wake();
    const [first, ...repeats] = phone.callsOf('notify');
    expect(repeats).toEqual([first]);
  });

  test('a notification that the system refuses is sent at the next check', async () => {
    await phone.save();
    post();
    jest
      .spyOn(phone.notifier, 'notify')
      .mockRejectedValueOnce(new Error('busy'));
    await Promise.all([phone.wake(), phone.wake(), phone.wake()]);
    expect(phone.told()).toEqual(['Hondas: 1 new']);
  });

  test('Undo brings back the badge, and a deleted search leaves nothing after a restart', async () => {
    const search = await phone.save();
    post();
    await phone.wake();
    phone.searches.remove(search.id);
    phone.searches.restore(search);
    await phone.wake();
    expect([phone.told().length, phone.badge()]).toEqual([1, 1]);

    phone.searches.remove(search.id);
    await phone.disk.flush();
    expect((await launch(phone.device)).alerts.tallies.all()).toEqual([]);
  });
});
