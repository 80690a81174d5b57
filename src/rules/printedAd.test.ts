import { printAd } from './printedAd';

const print = (ad, smart = true) =>
  printAd(
    {
      title: 'OAK DESK!!!',
      body: '',
      price: 1200,
      currency: 'USD',
      neighborhood: null,
      ...ad,
    },
    smart,
  );

test.each([
  [1200, 'USD', '$1,200'],
  [12.5, 'USD', '$12.50'],
  [0, 'USD', '$0'],
  [null, 'USD', null],
  [1200, 'GBP', '£1,200'],
  [1200, 'BRL', 'R$1,200'],
])('a price of %p %s prints as %p', (price, currency, printed) => {
  expect(print({ price, currency }).price).toBe(printed);
});

test('smart display is a choice', () => {
  expect([print({}).title, print({}, false).title]).toEqual([
    'Oak desk!',
    'OAK DESK!!!',
  ]);
});

test.each([
  [
    'Solid oak with three deep drawers.\nBought new and cared for by one careful owner since.',
    'Solid oak with three deep drawers.',
  ],
  [
    'Solid oak with three deep drawers and a leather top, appraised at about 1,250,000',
    'Solid oak with three deep drawers and a leather top, appraised at about…',
  ],
  ['机'.repeat(71) + '😀😀', '机'.repeat(71) + '…'],
])(
  'a long body (%#) is cut where no word or number is split',
  (body, teaser) => {
    expect(print({ body }, false).teaser).toBe(teaser);
  },
);
