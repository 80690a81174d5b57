import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { mergeMark, mergeSearch, serverEditStands } from '../../contract/merge';
import { cloudAt } from './support/client';
import { withDatabase } from './support/clouds';
import { aListing, aMark, aSearch, at } from './support/records';

// Few instants, one of them in two spellings, so that ties are common.
const instant = fc.constantFrom(
  at(0),
  '2026-01-01T02:00:00+02:00',
  at(0.001),
  at(5),
  '0001-01-01T00:00:00Z',
);
const place = fc.nat(2);
const label = fc.string({ unit: 'binary', minLength: 1, maxLength: 4 });

const mark = fc
  .record(
    {
      listingId: place.map(String),
      kind: fc.constantFrom('favorite', 'crossed'),
      snapshot: fc.option(
        fc.record({ removed: fc.boolean(), title: label }).map(aListing),
      ),
      updatedAt: instant,
      deleted: fc.nat(3).map(roll => roll === 0),
      observedAt: instant,
      note: label,
      notedAt: instant,
    },
    { requiredKeys: ['listingId', 'kind', 'snapshot', 'updatedAt', 'deleted'] },
  )
  .map(aMark);

const search = fc
  .record({
    id: place.map(String),
    name: label,
    updatedAt: instant,
    lastSeenPostedAt: fc.option(instant),
    deleted: fc.boolean(),
  })
  .map(aSearch);

describe('the merge in PostgreSQL', () => {
  const { startServer } = withDatabase();

  it.each([
    ['marks', 'listingId', mark, mergeMark],
    ['searches', 'id', search, mergeSearch],
  ])(
    'agrees with the merge rule on %s',
    async (collection, idField, record, merge) => {
      const device = await cloudAt(await startServer()).register();
      const batch = fc.uniqueArray(record, {
        selector: sent => sent[idField],
        maxLength: 3,
      });
      const inOrder = records => sortBy([...records], [idField]);
      let { cursor } = await device.pull();
      let run = 0;

      await fc.assert(
        fc.asyncProperty(
          fc.array(batch, { minLength: 3, maxLength: 6 }),
          async batches => {
            run += 1;
            const idOf = sent =>
              `00000000-0000-4000-8000-${`${run}${sent[idField]}`.padStart(
                12,
                '0',
              )}`;
            const [expected, pulled] = [new Map(), new Map()];
            for (const records of batches) {
              const sent = records.map(one => ({
                ...one,
                [idField]: idOf(one),
              }));
              const standing = sent.flatMap(one => {
                const stored = expected.get(one[idField]);
                const merged = merge(stored, one);
                expected.set(one[idField], merged);
                return stored && serverEditStands(stored, one) ? [merged] : [];
              });
              const reply = await device.push({ [collection]: sent });
              const page = await device.pull(cursor);
              cursor = page.cursor;
              page[collection].forEach(one => pulled.set(one[idField], one));

              expect(inOrder(reply[collection])).toEqual(inOrder(standing));
              expect(inOrder(pulled.values())).toEqual(
                inOrder(expected.values()),
              );
            }
          },
        ),
        { seed: 5, numRuns: 80 },
      );
    },
  );

  it('loses neither the last edit nor the last sighting when devices race', async () => {
    const device = await cloudAt(await startServer()).register();
    const ids = ['a', 'b', 'c', 'd', 'e'];
    const version = (listingId, edit, sighting) =>
      aMark({
        listingId,
        updatedAt: at(edit),
        observedAt: at(sighting),
        snapshot: aListing({ removed: sighting % 2 === 1 }),
      });
    await Promise.all(
      Array.from({ length: 20 }, (_, turn) =>
        device.push({
          marks: ids.map((id, n) =>
            version(id, (turn * 7 + n) % 20, (turn * 3 + n * 4) % 20),
          ),
        }),
      ),
    );
    expect(sortBy((await device.pull()).marks, ['listingId'])).toEqual(
      ids.map(id => version(id, 19, 19)),
    );
  });

  it('keeps apart the accounts whose pushes share a commit, on two servers', async () => {
    const clouds = [cloudAt(await startServer()), cloudAt(await startServer())];
    const [signedOut, ...devices] = await Promise.all(
      Array.from({ length: 8 }, () => clouds[0].register()),
    );
    await signedOut.post('/auth/logout', {
      refreshToken: signedOut.refreshToken,
    });
    const ownMark = (device, round) =>
      aMark({ note: device.email, updatedAt: at(round) });

    for (let round = 0; round < 5; round += 1) {
      const pushAll = (cloud, pushers) =>
        Promise.all(
          pushers.map(device =>
            cloud
              .signedIn(device)
              .send('PUT', '/sync', { marks: [ownMark(device, round)] }),
          ),
        );
      const [[refusal, ...forward], backward] = await Promise.all([
        pushAll(clouds[0], [signedOut, ...devices]),
        pushAll(clouds[1], devices.toReversed()),
      ]);
      expect(refusal.status).toBe(401);
      // Of each device's two pushes, the second ties with the first.
      expect(
        forward.map(({ body }, n) => [
          ...body.marks,
          ...backward.at(-1 - n).body.marks,
        ]),
      ).toEqual(devices.map(device => [ownMark(device, round)]));
    }
  });
});
