import fc from 'fast-check';
import { layOutNames } from './nameLayout';

const pinBox = { left: 187, top: 116, right: 213, bottom: 151 };
const sheet = {
  zoom: 11,
  frame: { left: 0, top: 0, right: 400, bottom: 300 },
  pin: { x: 200, y: 150 },
  obstacles: [pinBox],
  measure: ({ name }) => ({ width: 7 * name.length, height: 14 }),
};

const apart = (a, b) =>
  a.right <= b.left ||
  b.right <= a.left ||
  a.bottom <= b.top ||
  b.bottom <= a.top;

test('names stay inside the frame, clear of the pin and of each other', () => {
  const town = fc.record({
    name: fc.string({ minLength: 2, maxLength: 24 }),
    size: fc.integer({ min: 0, max: 24 }),
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 0, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(town, { minLength: 40, maxLength: 200 }), towns => {
      const boxes = layOutNames(towns, sheet).map(name => name.box);
      expect(boxes.length).toBeGreaterThan(0);
      const clashing = boxes.filter(
        (box, index) =>
          Math.min(box.left, box.top, 400 - box.right, 300 - box.bottom) < 0 ||
          ![pinBox, ...boxes.slice(0, index)].every(other => apart(box, other)),
      );
      expect(clashing).toEqual([]);
    }),
    { seed: 4 },
  );
});

test.each([
  ['the larger town', { x: 60, y: 60 }, 'Marlow'],
  ['the place nearest the pin', { x: 200, y: 170 }, 'Old Quay'],
])('of two places on one spot, %s is named', (_, spot, expected) => {
  const towns = [
    { name: 'Old Quay', size: 0, ...spot },
    { name: 'Marlow', size: 16, x: spot.x, y: spot.y + 1 },
    { name: 'Fenny', size: 9, x: 290, y: 100 },
  ];
  const named = layOutNames(towns, sheet).map(({ town }) => town.name);
  expect(named.sort()).toEqual(['Fenny', expected]);
});
