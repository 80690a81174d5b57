import { range } from 'es-toolkit';
import { failuresAmong } from './simulation/simulate';

test('three troubled devices lose nothing, leak nothing and end alike', async () => {
  expect(await failuresAmong(range(100))).toEqual(new Map());
}, 180_000);
