import fc from 'fast-check';
import { tidyBody, tidyTitle } from '.';

const RUNS = { seed: 4, numRuns: 2000 };

const oneOf = (list: string) => fc.constantFrom(...list.split(' '));
const word = oneOf(
  "SOFA IN OR US A I X W SAN JOSE LAKE DOT CO BMW ZORBAXO VENDO ÉTAT ДИВАН IT'S sofa Large Civic www.example.com/X",
);
const number = oneOf('1 25 500 2012 4500 1,200 7.5 007');
const mark = oneOf(
  '$ € ! ? . .. , - -- * ** ~ + / _ = > | ( ) " # & : 🔥 🚫 ⭐ →',
);
const messyText = fc
  .array(fc.oneof(word, number, mark, fc.constant(' ')), {
    maxLength: 14,
    size: 'max',
  })
  .map(pieces => pieces.join(''));
const currency = oneOf('USD CAD EUR');

const numbersIn = (text: string) =>
  (text.replace(/(\d),(?=\d{3})/g, '$1').match(/\d+(\.\d+)?/g) ?? []).map(
    Number,
  );
const lettersIn = (text: string) => text.toLowerCase().replace(/\P{L}/gu, '');

describe.each([
  ['a title', tidyTitle],
  ['a body', tidyBody],
])('%s', (_, tidy) => {
  test('is the same after a second run', () => {
    fc.assert(
      fc.property(
        fc.oneof(messyText, fc.string({ unit: 'grapheme' })),
        currency,
        (text, code) => {
          const once = tidy(text, code);
          expect(tidy(once, code)).toBe(once);
        },
      ),
      RUNS,
    );
  });

  test('keeps every number and every letter', () => {
    fc.assert(
      fc.property(messyText, text => {
        const tidied = tidy(text, 'USD');
        expect(numbersIn(tidied)).toEqual(numbersIn(text));
        expect(lettersIn(tidied)).toBe(lettersIn(text));
      }),
      RUNS,
    );
  });

  test('is left alone when it is clean', () => {
    const cleanWord = oneOf(
      "oak Desk, it's BMW iPhone 4WD $1,200 (new) w/ 5'6\" A/C sold. F-150",
    );
    fc.assert(
      fc.property(fc.array(cleanWord), words => {
        const text = [...words, 'today'].join(' ');
        expect(tidy(text, 'USD')).toBe(text);
      }),
      RUNS,
    );
  });
});
