import { describeBothClouds } from './support/clouds';
import { aListing, aMark, aSearch, at, manyMarks } from './support/records';

const gone = aListing({ removed: true });

describeBothClouds('sync', {}, cloud => {
  it("passes records between an account's devices and to no other account", async () => {
    const phone = await cloud.register();
    const stranger = await cloud.register();
    const batch = { marks: [aMark()], searches: [aSearch()] };
    expect(await phone.push(batch)).toMatchObject({
      refused: [],
      marks: [],
      searches: [],
    });
    expect(await stranger.pull()).toMatchObject({ marks: [], searches: [] });
    await stranger.push({
      marks: [aMark({ deleted: true, updatedAt: at(9) })],
    });

    const tablet = await cloud.login(phone.email);
    expect(await tablet.pull()).toMatchObject({ ...batch, hasMore: false });
  });

  it.each(['', '2020-01-01T02:00:00+02:00'])(
    'takes `since=%s` as it is typed into an address',
    async since => {
      const phone = await cloud.register();
      await phone.push({ marks: [aMark()] });
      const { body } = await phone.send('GET', `/sync?since=${since}`);
      expect(body.marks).toEqual([aMark()]);
    },
  );

  it('sends what arrived after the cursor, however old its stamp', async () => {
    const phone = await cloud.register();
    const empty = await phone.pull();
    await phone.push({ marks: [aMark()] });
    const first = await phone.pull(empty.cursor);
    expect(first.marks).toHaveLength(1);

    const madeOffline = aMark({
      listingId: 'old',
      updatedAt: '1969-07-20T20:17:00Z',
    });
    await phone.push({ marks: [madeOffline] });
    const second = await phone.pull(first.cursor);
    expect(second.marks).toEqual([madeOffline]);
    expect(await phone.pull(second.cursor)).toMatchObject({
      marks: [],
      cursor: second.cursor,
      hasMore: false,
    });
  });

  it("answers a lost or tied edit with the server's copy, and changes nothing", async () => {
    const phone = await cloud.register();
    const kept = aMark({ updatedAt: at(5) });
    await phone.push({ marks: [kept] });
    const { cursor } = await phone.pull();
    for (const updatedAt of [at(4), at(5)]) {
      const reply = await phone.push({
        marks: [aMark({ kind: 'crossed', updatedAt })],
      });
      expect(reply.marks).toEqual([kept]);
    }
    expect(await phone.pull(cursor)).toMatchObject({ marks: [], cursor });
  });

  it('keeps tombstones without snapshots, however they are sent', async () => {
    const phone = await cloud.register();
    const tombstones = [aListing(), null, undefined, {}].map((snapshot, n) =>
      aMark({
        listingId: `ad-${n}`,
        snapshot,
        deleted: true,
        updatedAt: at(2),
      }),
    );
    expect((await phone.push({ marks: tombstones })).refused).toEqual([]);
    await phone.push({ marks: manyMarks('ad', 4) });
    expect((await phone.pull()).marks).toMatchObject(
      Array(4).fill({ deleted: true, snapshot: null }),
    );
  });

  it('spreads what a device saw, from an edit that lost and past one that won', async () => {
    const phone = await cloud.register();
    const search = aSearch();
    const edits = seconds => ({
      marks: [aMark({ updatedAt: at(seconds) })],
      searches: [{ ...search, updatedAt: at(seconds) }],
    });
    const withSightings = seconds => ({
      marks: [aMark({ updatedAt: at(seconds), snapshot: gone })],
      searches: [
        { ...search, updatedAt: at(seconds), lastSeenPostedAt: at(99) },
      ],
    });
    await phone.push(edits(5));
    const { cursor } = await phone.pull();

    expect(await phone.push(withSightings(1))).toMatchObject(withSightings(5));
    expect(await phone.pull(cursor)).toMatchObject(withSightings(5));
    await phone.push(edits(6));
    expect(await phone.pull()).toMatchObject(withSightings(6));
  });

  it('merges an id that appears several times in one push', async () => {
    const phone = await cloud.register();
    const latest = aMark({ updatedAt: at(3), note: 'latest' });
    await phone.push({ marks: [aMark(), latest, aMark({ snapshot: gone })] });
    expect((await phone.pull()).marks).toEqual([{ ...latest, snapshot: gone }]);
  });

  it('returns any text unchanged, in ids too', async () => {
    const phone = await cloud.register();
    const texts = [
      'nul\0',
      '\ud83d',
      '\ud83e',
      '🚲 São Paulo',
      '"},\\\n{\'$1',
      'NULL',
    ];
    const marks = texts.map(text =>
      aMark({
        listingId: text,
        note: text,
        snapshot: aListing({ body: text }),
      }),
    );
    expect((await phone.push({ marks })).refused).toEqual([]);
    expect((await phone.pull()).marks).toEqual(expect.arrayContaining(marks));
  });

  it.each([
    ['count', 600, {}, [1200, 600]],
    [
      'size',
      10,
      { snapshot: aListing({ body: 'x'.repeat(200_000) }) },
      [20, 10],
    ],
  ])(
    'pages by %s and never inside one push',
    async (_limit, count, fields, sizes) => {
      const phone = await cloud.register();
      for (const prefix of 'abc') {
        await phone.push({ marks: manyMarks(prefix, count, fields) });
      }
      const first = await phone.pull();
      const pages = [first, await phone.pull(first.cursor)];
      expect(pages.map(page => page.marks.length)).toEqual(sizes);
      expect(pages.map(page => page.hasMore)).toEqual([true, false]);
    },
  );
});
