import {
  DEFAULT_QUOTAS,
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  MAX_PUSH_VALUES,
  MAX_RECORD_LENGTH,
} from '../../contract/cloud';
import { describeBothClouds } from './support/clouds';
import { aListing, aMark, aSearch, at, manyMarks } from './support/records';

const quotas = { ...DEFAULT_QUOTAS, recordBytes: 20_000 };

describeBothClouds('the limits of sync', { quotas }, cloud => {
  it('names each refused record and its field, and takes the rest', async () => {
    const phone = await cloud.register();
    const search = aSearch({ regionIds: [] });
    const { refused } = await phone.push({
      marks: [
        aMark({ listingId: 'priced', snapshot: aListing({ price: -1 }) }),
        null,
        aMark(),
        aMark({ listingId: 'last', updatedAt: '9999-12-31T23:59:59.999Z' }),
        aMark({ listingId: 'leap', updatedAt: '2026-02-30T00:00:00Z' }),
        aMark({
          listingId: 'long',
          snapshot: aListing({ body: 'x'.repeat(MAX_RECORD_LENGTH) }),
        }),
        aMark({
          listingId: 'wide',
          snapshot: aListing({ attributes: Array(100_000).fill(0) }),
        }),
      ],
      searches: [search],
    });
    expect(refused).toMatchObject([
      { collection: 'marks', index: 0, id: 'priced', field: 'snapshot.price' },
      { index: 1, id: null, code: 'invalid' },
      { index: 3, id: 'last', field: 'updatedAt' },
      { index: 4, id: 'leap', field: 'updatedAt' },
      { index: 5, id: 'long', code: 'too_large' },
      { index: 6, id: 'wide', code: 'too_large' },
      { collection: 'searches', index: 0, id: search.id, field: 'regionIds' },
    ]);
    expect((await phone.pull()).marks).toEqual([aMark()]);
  });

  it('refuses only the record that nests too deep', async () => {
    const phone = await cloud.register();
    const deep = `{"listingId":"deep","note":${'['.repeat(100_000)}${']'.repeat(
      100_000,
    )}}`;
    const { body } = await phone.send(
      'PUT',
      '/sync',
      `{"marks":[${deep},${JSON.stringify(aMark())}]}`,
    );
    expect(body.refused).toMatchObject([{ id: 'deep', code: 'too_large' }]);
    expect((await phone.pull()).marks).toEqual([aMark()]);
  });

  it('refuses a note stamped so late that none could follow it', async () => {
    const phone = await cloud.register();
    const marks = [aMark({ notedAt: '9999-12-31T23:59:59.999Z' })];
    expect((await phone.push({ marks })).refused).toMatchObject([
      { field: 'notedAt' },
    ]);
  });

  it('does not take brackets in text for nesting', async () => {
    const phone = await cloud.register();
    const snapshot = aListing({
      body: `\\"${'['.repeat(MAX_PUSH_VALUES / 2)}`,
    });
    const reply = await phone.push({ marks: manyMarks('ad', 3, { snapshot }) });
    expect(reply.refused).toEqual([]);
  });

  it('takes an edit from a clock that is years fast, and the edit after it', async () => {
    const phone = await cloud.register();
    const undone = aMark({
      updatedAt: '2099-01-01T00:00:00.001Z',
      deleted: true,
      snapshot: null,
    });
    await phone.push({ marks: [aMark({ updatedAt: '2099-01-01T00:00:00Z' })] });
    await phone.push({ marks: [undone] });
    const { marks, cursor } = await phone.pull();
    expect(marks).toEqual([undone]);
    expect(Date.parse(cursor)).toBeLessThan(Date.parse('2099'));
  });

  it.each([
    ['PUT', '', { marks: {} }, 'bad_request', 'marks'],
    ['PUT', '', '{"marks":[', 'bad_request', null],
    [
      'PUT',
      '',
      { marks: Array(MAX_PUSH_RECORDS + 1).fill({}) },
      'too_large',
      'marks',
    ],
    ['PUT', '', { marks: ['x'.repeat(MAX_PUSH_BYTES)] }, 'too_large', null],
    ['PUT', '', '['.repeat(MAX_PUSH_VALUES + 1), 'too_large', null],
    ['GET', '?since=yesterday', undefined, 'bad_request', 'since'],
    [
      'GET',
      `?since=${at(1)}&since=${at(2)}`,
      undefined,
      'bad_request',
      'since',
    ],
  ])(
    'refuses the whole of bad %s %#',
    async (method, query, body, code, field) => {
      const phone = await cloud.register();
      const { error } = await phone.send(method, `/sync${query}`, body);
      expect(error).toMatchObject({ code, field });
    },
  );

  it('lets a full account delete, and then add again', async () => {
    const phone = await cloud.register();
    await phone.push({ marks: manyMarks('ad', 50) });
    const reply = await phone.push({
      marks: [
        aMark(),
        ...manyMarks('ad', 50, { deleted: true, updatedAt: at(2) }),
      ],
    });
    expect(reply.refused).toMatchObject([
      { index: 0, id: 'ad', code: 'storage_full' },
    ]);
    expect((await phone.push({ marks: [aMark()] })).refused).toEqual([]);
  });
});
