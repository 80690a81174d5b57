import { findRegions, toggleRegion } from './regions';

const regions = [
  ['São Paulo', 'São Paulo', 'Brazil'],
  ['Portland', 'Maine', 'United States'],
  ['Portland', 'Oregon', 'United States'],
  ['St. Louis', 'Missouri', 'United States'],
  ['Seattle', 'Washington', 'United States'],
  ['Washington', 'District of Columbia', 'United States'],
].map(([name, area, country]) => ({
  id: `${name}/${area}`,
  name,
  area,
  country,
  lat: 0,
  lon: 0,
}));

test.each([
  ['sao paulo', ['São Paulo/São Paulo']],
  ['  SA\u0303O   pau ', ['São Paulo/São Paulo']],
  ['saopaulo', ['São Paulo/São Paulo']],
  ['portland, or', ['Portland/Oregon']],
  ['saint louis', ['St. Louis/Missouri']],
  ['washington', ['Washington/District of Columbia', 'Seattle/Washington']],
  ['atlantis', []],
])('%j finds %j', (typed, ids) => {
  expect(findRegions(regions, typed).map(region => region.id)).toEqual(ids);
});

test('a search keeps between one and five regions', () => {
  const five = ['a', 'b', 'c', 'd', 'e'];
  expect(toggleRegion(['a'], 'b')).toEqual({ regionIds: ['a', 'b'] });
  expect(toggleRegion(['a'], 'a')).toEqual({
    regionIds: ['a'],
    problem: expect.stringContaining('needs a region'),
  });
  expect(toggleRegion(five, 'f')).toEqual({
    regionIds: five,
    problem: expect.stringContaining('at most 5'),
  });
});
