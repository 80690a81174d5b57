import { keptInFrame, WHOLE, zoomedAbout } from './photoZoom';

const frame = { width: 400, height: 800 };

test('the point under the fingers stays under them', () => {
  const focus = { x: 300, y: 200 };
  const doubled = zoomedAbout(WHOLE, 2, focus, frame);
  expect(doubled).toEqual({ scale: 2, x: -100, y: 200 });
  expect(zoomedAbout(doubled, 9, focus, frame)).toEqual({
    scale: 4,
    x: -300,
    y: 600,
  });
  expect(zoomedAbout(doubled, 0.2, focus, frame)).toEqual(WHOLE);
});

test.each([
  ['a wide photo', 2, { x: 200, y: 0 }],
  ['a tall photo', 0.25, { x: 0, y: 400 }],
  ['a photo of unknown shape', undefined, { x: 200, y: 400 }],
])('%s moves only as far as it overhangs', (_, aspect, limit) => {
  expect(keptInFrame({ scale: 2, x: 999, y: 999 }, frame, aspect)).toEqual({
    scale: 2,
    ...limit,
  });
});
