import { aListing, aMark, aSearch, at } from '../test/cloud/support/records';
import { keepDeviceFields, mergeMark, mergeSearch } from './merge';

const gone = aListing({ removed: true });

describe('merging marks', () => {
  it('takes the later edit, comparing instants and not text', () => {
    const server = aMark({ updatedAt: '2026-01-01T12:00:00+05:00' });
    const device = aMark({
      updatedAt: '2026-01-01T08:00:00Z',
      kind: 'crossed',
    });
    expect(mergeMark(server, device)).toBe(device);
    expect(mergeMark(device, server)).toBe(device);
  });

  it("returns the server's own copy on a tie", () => {
    const server = aMark();
    expect(mergeMark(server, aMark({ kind: 'crossed' }))).toBe(server);
  });

  it('spreads `removed` without letting it beat an edit', () => {
    const sighted = aMark({ snapshot: gone });
    const edited = aMark({ updatedAt: at(2), note: 'ask about the racks' });
    const both = { ...edited, snapshot: gone };
    expect(mergeMark(sighted, edited)).toStrictEqual(both);
    expect(mergeMark(edited, sighted)).toStrictEqual(both);
  });

  it('clears `removed` when the ad was seen again later', () => {
    const removed = aMark({
      snapshot: gone,
      observedAt: at(5),
      updatedAt: at(9),
    });
    const back = aMark({ observedAt: at(6) });
    expect(mergeMark(removed, back)).toEqual({ ...back, updatedAt: at(9) });
  });

  it('keeps a tombstone without its snapshot, and no sighting revives it', () => {
    const tombstone = mergeMark(
      aMark(),
      aMark({ deleted: true, updatedAt: at(2), observedAt: at(1) }),
    );
    expect(tombstone).toStrictEqual(
      aMark({ deleted: true, updatedAt: at(2), snapshot: null }),
    );
    expect(
      mergeMark(tombstone, aMark({ snapshot: gone, observedAt: at(9) })),
    ).toBe(tombstone);
  });
});

describe('merging searches', () => {
  const read = aSearch({
    lastSeenPostedAt: at(50),
    newCount: 4,
    lastCheckedAt: at(60),
  });

  it('keeps the later `lastSeenPostedAt`, whichever edit wins', () => {
    const renamed = {
      ...read,
      name: 'Tourers',
      updatedAt: at(2),
      lastSeenPostedAt: null,
    };
    const both = { ...renamed, lastSeenPostedAt: at(50) };
    expect(mergeSearch(read, renamed)).toEqual(both);
    expect(mergeSearch(renamed, read)).toEqual(both);
  });

  it('leaves the badge and the last check to each device', () => {
    const mine = { ...read, newCount: 9, lastCheckedAt: at(70) };
    expect(mergeSearch(read, mine)).toBe(read);
    expect(keepDeviceFields(read, mine)).toEqual(mine);
    expect(keepDeviceFields(read, undefined)).toMatchObject({
      newCount: 0,
      lastCheckedAt: null,
    });
  });
});
