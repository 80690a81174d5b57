import { setImmediate as settle } from 'node:timers/promises';
import { createMapLink } from './mapLink';

const scene = { pin: { lat: 51.5, lon: -0.1 }, reader: null, units: 'km' };

const setUp = (read = async name => `bytes of ${name}`) => {
  const sent = [];
  const onFailure = jest.fn();
  const link = createMapLink({
    mapTiles: { read },
    post: message => sent.push(JSON.parse(message)),
    onDrawn: () => {},
    onFailure,
  });
  const pageSays = message => link.hear(JSON.stringify(message));
  return { link, sent, onFailure, pageSays };
};

test('holds the scene until the page is ready, and sends it again after a reload', () => {
  const { link, sent, pageSays } = setUp();
  link.show({ ...scene, units: 'mi' });
  link.show(scene);
  expect(sent).toEqual([]);

  pageSays({ type: 'ready' });
  pageSays({ type: 'ready' });
  expect(sent).toEqual([
    { type: 'scene', scene },
    { type: 'scene', scene },
  ]);
});

test('hands over the file that the page asks for', async () => {
  const { sent, pageSays } = setUp();
  pageSays({ type: 'ready' });
  pageSays({ type: 'read', name: 'tiles3.bin' });
  await settle();
  expect(sent).toEqual([
    { type: 'file', name: 'tiles3.bin', base64: 'bytes of tiles3.bin' },
  ]);
});

test('reports a file that cannot be read', async () => {
  const { sent, onFailure, pageSays } = setUp(() =>
    Promise.reject(new Error('unreadable')),
  );
  pageSays({ type: 'ready' });
  pageSays({ type: 'read', name: 'tiles3.bin' });
  await settle();
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(sent).toEqual([]);
});
