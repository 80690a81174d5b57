import {
  coordinatesOf,
  formatDistance,
  haversineKm,
  nearestTo,
} from './distance';

const paris = { lat: 48.8566, lon: 2.3522 };
const london = { lat: 51.5074, lon: -0.1278 };

test('Paris to London, to a tenth of either unit', () => {
  expect(formatDistance(haversineKm(paris, london), 'km')).toBe('343.6 km');
  expect(formatDistance(haversineKm(paris, london), 'mi')).toBe('213.5 mi');
  expect(formatDistance(haversineKm(paris, paris), 'mi')).toBe('0.0 mi');
});

test('the nearest place may lie across the date line', () => {
  const across = { lat: 0, lon: -179.5 };
  expect(
    nearestTo({ lat: 0, lon: 179.5 }, [{ lat: 0, lon: 175 }, across]),
  ).toBe(across);
});

test('zero is a coordinate and null is not', () => {
  expect(coordinatesOf({ lat: 0, lon: 0 })).toEqual({ lat: 0, lon: 0 });
  expect(coordinatesOf({ lat: 1, lon: null })).toBeNull();
});
