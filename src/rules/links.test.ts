import { adLink, paramsOfTerms, termsOfParams } from './links';

test('a search comes back whole from its parameters', () => {
  const terms = {
    regionIds: ['a', 'b'],
    categoryCode: 'cars',
    query: '"a&b" #1',
    filters: { priceMin: 0, make: '1&2' },
  };
  expect(termsOfParams(paramsOfTerms(terms), 'home')).toEqual(terms);
});

test('a link with no regions searches the reader’s own', () => {
  expect(termsOfParams({ q: 'desk' }, 'home').regionIds).toEqual(['home']);
});

test.each([
  { filters: '{"a":' },
  { filters: '{"a":{"b":1}}' },
  { regions: 'a,b,c,d,e,f' },
  { q: 'x'.repeat(501) },
])('a damaged link (%#) is no search', params =>
  expect(termsOfParams(params, 'home')).toBeNull(),
);

test('an id stays one segment of its link', () => {
  expect(adLink('../settings?x')).toBe('redpencil://ad/..%2Fsettings%3Fx');
});
