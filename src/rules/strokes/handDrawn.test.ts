import { boundsOf } from './geometry';
import { MARK_SIZE, markPath } from './handDrawn';

const ids = [...'01234567'].map(digit => `ad-${digit}`);
const pointsOf = (path: string) =>
  [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

describe.each(['favorite', 'crossed'] as const)('the %s mark', kind => {
  test('differs between neighbouring ads', () => {
    expect(new Set(ids.map(id => markPath(kind, id))).size).toBe(ids.length);
  });

  test('is never cut off by the edge of its canvas', () => {
    const box = boundsOf(ids.flatMap(id => pointsOf(markPath(kind, id))));
    expect(Math.min(box.x, box.y)).toBeGreaterThan(0.5);
    expect(box.x + box.width).toBeLessThan(MARK_SIZE.width - 0.5);
    expect(box.y + box.height).toBeLessThan(MARK_SIZE.height - 0.5);
  });
});
