import fc from 'fast-check';
import {
  joinQuery,
  mentionsAny,
  readUnwantedList,
  splitQuery,
} from './unwantedWords';

test.each([
  ['flat -sublet -"rent to own"', 'flat', ['sublet', 'rent to own']],
  ['—sublet  -“rent to own', '', ['sublet', 'rent to own']],
  ['ford f-150 - "4 -door"', 'ford f-150 "4 -door"', []],
  ['-Sublet, -SUBLET -c++', '', ['Sublet', 'c++']],
])('%j asks for %j without %j', (query, wanted, unwanted) => {
  expect(splitQuery(query)).toEqual({ wanted, unwanted });
});

test.each([
  ' sublet, rent to own,, ',
  '-sublet -"rent to own"',
  'sublet “rent to own”',
])('the field reads %j', typed => {
  expect(readUnwantedList(typed)).toEqual(['sublet', 'rent to own']);
});

test.each([
  ['sublet', 'SUBLET!', true],
  ['sublet', 'No subletting', false],
  ['cat', 'Great location', false],
  ['cafe', 'Above a Café', true],
  ['rent to own', 'Rent-to-own\nhome', true],
  ['rent-to-own', 'RENT  TO\nOWN', true],
  ['rent to own', 'Rent it, or ask to own', false],
  ['c++', 'C++ developer', true],
  ['c++', 'Cold A/C', false],
  ['a.*z', 'abcz', false],
])('%j in %j is %p', (phrase, text, found) => {
  const mentions = mentionsAny([phrase]);
  expect([
    mentions({ title: text, body: '' }),
    mentions({ title: '', body: text }),
  ]).toEqual([found, found]);
});

test('words put in the field come back out of the query, whatever it held', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab "-,\\(') });
  fc.assert(
    fc.property(text, query => {
      const joined = joinQuery({
        ...splitQuery(query),
        unwanted: ['rent to own', 'x'],
      });
      expect(splitQuery(joined).unwanted).toEqual(['rent to own', 'x']);
      expect(
        mentionsAny(splitQuery(query).unwanted)({ title: 'z', body: '' }),
      ).toBe(false);
    }),
    { seed: 8, numRuns: 500 },
  );
});
