import { range } from 'es-toolkit';
import { traceRivers } from './rivers';

const sliver = (lon, lat) => [
  [
    [lon, lat],
    [lon + 0.002, lat],
    [lon, lat + 0.002],
    [lon, lat],
  ],
];
const trail = (count, lon) =>
  range(count).map(step => sliver(lon + 0.02 * step, 10.004));

test('joins a trail of slivers into one course, without the pond beside it', () => {
  const rivers = traceRivers([...trail(20, 5.004), sliver(5.204, 10.024)]);
  expect(rivers.map(course => course.length)).toEqual([20]);
  expect(Math.max(...rivers[0].map(([, lat]) => lat))).toBeLessThan(10.01);
});

test('bridges no wide gap, and drops a trail too short to be a river', () => {
  const banks = [...trail(15, 5.004), ...trail(12, 5.404), ...trail(3, 6.004)];
  expect(traceRivers(banks).map(course => course.length)).toEqual([15, 12]);
});
