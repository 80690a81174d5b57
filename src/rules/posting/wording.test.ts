import { postableSections } from './postableSections';
import { placeRejections } from './steps';
import {
  isUnwritten,
  NO_WORDING,
  typedWordingOf,
  wordingSchemaFor,
} from './wording';

const motorcycles = {
  code: 'motorcycles',
  name: 'Motorcycles',
  parentCode: 'sale',
  filterSchema: [
    { key: 'make', label: 'Make', type: 'select', options: ['Honda', 'Vespa'] },
    { key: 'year', label: 'Year', type: 'range', options: null },
    { key: 'model', label: 'Model', type: 'text', options: null },
    { key: 'abs', label: 'ABS', type: 'boolean', options: null },
  ],
};

const read = (typed, category = motorcycles) =>
  wordingSchemaFor(category).safeParse({
    ...NO_WORDING,
    title: 'Bike',
    price: '5',
    body: 'Runs.',
    ...typed,
  });
const problems = typed =>
  read(typed).error?.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );

describe('lengths', () => {
  test.each(['x', '🚲', '🇧🇷', 'e\u0301', '👩‍👩‍👧'])(
    '%s counts as one character',
    character => {
      expect(read({ title: character.repeat(70) }).success).toBe(true);
      expect(problems({ title: character.repeat(71) })).toEqual([
        'title: That is 1 character too many. The limit is 70',
      ]);
    },
  );

  test('the body says how many too many', () => {
    expect(read({ body: 'x'.repeat(30_000) }).success).toBe(true);
    expect(problems({ body: 'x'.repeat(31_200) })).toEqual([
      'body: That is 1,200 characters too many. The limit is 30,000',
    ]);
  });

  test('surrounding space is not counted, and is not enough', () => {
    expect(read({ title: ` ${'x'.repeat(70)} ` }).data.title).toHaveLength(70);
    expect(problems({ title: ' \u00a0', body: '\n' })).toEqual([
      'title: Give the ad a title',
      'body: Write a description',
    ]);
  });

  test('a title of invisible characters is blank', () => {
    expect(problems({ title: '\u200b \u2060' })).toEqual([
      'title: Give the ad a title',
    ]);
  });
});

describe('the price', () => {
  test.each([
    ['$1,200', 1200],
    [' 1200.00 ', 1200],
    ['0', 0],
  ])('%s is %d', (price, value) => {
    expect(read({ price }).data.price).toBe(value);
  });

  test.each([
    ['12.50', /whole/],
    ['-5', /not negative/],
    ['', /Enter a price/],
    ['best offer', /not a number/],
  ])('"%s" is refused with its cause', (price, cause) => {
    expect(problems({ price })).toEqual([expect.stringMatching(cause)]);
  });

  test('is left out where the category has none, whatever was typed', () => {
    expect(
      read({ price: 'abc' }, { ...motorcycles, hasPrice: false }).data.price,
    ).toBeNull();
  });
});

describe('attributes', () => {
  test('are read by their type, and come back the same from an ad', () => {
    const { data } = read({
      attributes: {
        make: 'Honda',
        year: '2014',
        model: ' CB500F ',
        abs: false,
      },
    });
    expect(data.attributes).toEqual({
      make: 'Honda',
      year: 2014,
      model: 'CB500F',
      abs: false,
    });
    expect(read(typedWordingOf(data)).data).toEqual(data);
  });

  test('left over from another category are not sent', () => {
    expect(
      read({
        attributes: { make: 'Ford', fuel: 'gas', year: '2014', model: '' },
      }).data.attributes,
    ).toEqual({ year: 2014 });
  });

  test('are refused one by one, beside any other problem', () => {
    expect(
      problems({ title: '', attributes: { year: 'last spring' } }),
    ).toEqual([
      'title: Give the ad a title',
      expect.stringMatching(/^attributes.year: .* not a number/),
    ]);
  });
});

test('spaces and switches that are off are not writing', () => {
  expect(
    isUnwritten({ ...NO_WORDING, title: ' ', attributes: { abs: false } }),
  ).toBe(true);
  expect(isUnwritten({ ...NO_WORDING, attributes: { abs: true } })).toBe(false);
});

test('every rejection gets a place, in the order of the form', () => {
  const placed = placeRejections(
    [
      { field: 'imageUrls.2', message: 'Blurred.' },
      { field: 'attributes.year', message: 'Too old.' },
      { field: 'title', message: 'No phones.' },
      { field: 'title', message: 'No shouting.' },
      { field: 'vin', message: 'VIN needed.' },
      { field: null, message: 'Prohibited.' },
      { field: 'regionId', message: 'Closed.' },
    ],
    motorcycles,
  );
  expect(placed.map(Object.values)).toEqual([
    ['Category', null, 'Closed.'],
    ['Details', null, 'VIN needed.\nProhibited.'],
    ['Details', 'title', 'No phones.\nNo shouting.'],
    ['Details', 'attributes.year', 'Too old.'],
    ['Photos', null, 'Blurred.'],
  ]);
});

test('only categories with none beneath them take ads', () => {
  const all = [
    { code: 'sale', name: 'For sale', parentCode: null },
    motorcycles,
    { code: 'notices', name: 'Notices', parentCode: null },
  ];
  const codes = typed =>
    postableSections(all, typed).flatMap(({ categories }) =>
      categories.map(({ code }) => code),
    );
  expect(codes('')).toEqual(['motorcycles', 'notices']);
  expect(codes(' CYCLE ')).toEqual(['motorcycles']);
});
