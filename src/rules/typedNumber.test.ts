import { readTypedNumber } from './typedNumber';

test.each([
  ['2000', 2000],
  ['2,000', 2000],
  ['$2000', 2000],
  [' $ 2,000.00 ', 2000],
  ['2000$', 2000],
  ['2 000 €', 2000],
  ['2\u00a0000', 2000],
  ["2'000", 2000],
  ['R$2000', 2000],
  ['USD 2,000', 2000],
  ['2000 dollars', 2000],
  ['2k', 2000],
  ['1.1K', 1100],
  ['２０００', 2000],
  ['1.200.000', 1200000],
  ['1.200,50', 1200.5],
  ['12.50', 12.5],
  ['650cc', 650],
  ['12,000 km', 12000],
  ['0', 0],
  ['', null],
  ['   ', null],
])('%j is %j', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ value });
});

test.each([
  ['1.200', 'two ways'],
  ['12,50', 'two ways'],
  ['20 00', 'two ways'],
  ['-5', 'negative'],
  ['cheap', 'not a number'],
  ['$', 'not a number'],
  ['1e5', 'not a number'],
  ['0x10', 'not a number'],
  ['100-200', 'not a number'],
  ['abc5', 'not a number'],
  ['9'.repeat(20), 'too large'],
  ['9'.repeat(5000), 'too long'],
])('a bad number (%#) is told why', (typed, cause) => {
  expect(readTypedNumber(typed)).toEqual({
    problem: expect.stringContaining(cause),
  });
});
