import { describeStanding, isDue } from './standing';

const now = Date.parse('2027-03-10T12:00:00Z');

test.each([
  ['2027-04-09T11:59:00Z', '30 days left'],
  ['2027-03-11T13:00:00Z', '1 day left'],
  ['2027-03-10T15:00:00+02:00', 'Less than a day left'],
  [null, 'In print'],
])('an ad that ends at %s reads "%s"', (expiresAt, words) => {
  expect(describeStanding({ state: 'active', expiresAt }, now)).toBe(words);
});

test.each([
  ['active', '2027-03-10T12:00:00Z', true],
  ['active', '2027-03-10T12:00:01Z', false],
  ['active', undefined, true],
  ['expired', '2027-03-01T00:00:00Z', true],
  ['expired', undefined, false],
  ['flagged', '2027-03-01T00:00:00Z', false],
])(
  'an ad that is %s and renewable from %s is due: %s',
  (state, renewableAt, due) => {
    expect(isDue({ state, renewableAt }, now)).toBe(due);
  },
);
