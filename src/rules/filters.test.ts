import {
  countFilters,
  filterFieldsOf,
  filterFormSchema,
  typedFiltersOf,
} from './filters';

const motorcycles = {
  code: 'motorcycles',
  name: 'Motorcycles',
  parentCode: 'for-sale',
  filterSchema: [
    { key: 'make', label: 'Make', type: 'select', options: ['BMW', 'Honda'] },
    { key: 'model', label: 'Model', type: 'text', options: null },
    { key: 'year', label: 'Year', type: 'range', options: null },
  ],
};
const fields = filterFieldsOf(motorcycles);
const read = typed =>
  filterFormSchema(fields).safeParse({
    ...typedFiltersOf(fields, {}),
    ...typed,
  });

test('only what was filled in becomes a filter, and it fills the form again', () => {
  const { data } = read({
    priceMin: '0',
    priceMax: '$2,000',
    hasImage: true,
    make: 'BMW',
    model: '  ',
  });

  expect(data).toEqual({
    priceMin: 0,
    priceMax: 2000,
    hasImage: true,
    make: 'BMW',
  });
  expect(countFilters(data)).toBe(3);
  expect(read(typedFiltersOf(fields, data)).data).toEqual(data);
});

test('a minimum above the maximum is refused at its own field', () => {
  expect(read({ yearMin: '2020', yearMax: '2010' }).error.issues).toMatchObject(
    [{ path: ['yearMin'], message: 'The minimum is above the maximum' }],
  );
});

test('a category without prices offers no price filter', () => {
  const keys = filterFieldsOf({ ...motorcycles, hasPrice: false }).map(
    field => field.key,
  );
  expect(keys).toEqual(['hasImage', 'postedToday', 'make', 'model', 'year']);
});
