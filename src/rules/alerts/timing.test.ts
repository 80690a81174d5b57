import { isQuiet, stepQuietHours } from './timing';

const at = (hours, minutes = 0) =>
  new Date(2031, 5, 10, hours, minutes).getTime();

test('quiet hours may cross midnight or lie within a day', () => {
  const night = { on: true, from: 22.5 * 60, until: 6.5 * 60 };
  const day = { on: true, from: night.until, until: night.from };
  const times = [at(22, 29), at(22, 30), at(0), at(6, 29), at(6, 30)];
  expect(times.filter(time => isQuiet(night, time))).toEqual(times.slice(1, 4));
  expect(times.filter(time => isQuiet(day, time))).toEqual([
    times[0],
    times[4],
  ]);
});

test('an end steps round midnight, and over the other end', () => {
  const hours = { on: true, from: 0, until: 30 };
  expect(stepQuietHours(hours, 'from', -1).from).toBe(23.5 * 60);
  expect(stepQuietHours(hours, 'from', 1).from).toBe(60);
});
