/** Category filters, and the attributes that they read. */

import type { FilterField, Filters, Listing } from '../../contract';

export interface SiteField extends FilterField {
  /** The label of the attribute that holds this field's value on an ad. */
  attribute: string;
  unit?: string;
}

type Printing = Partial<Pick<SiteField, 'attribute' | 'unit'>>;

const fieldOfType =
  (type: FilterField['type']) =>
  (key: string, label: string, printing?: Printing): SiteField => ({
    key,
    label,
    type,
    options: null,
    attribute: label.toLowerCase(),
    ...printing,
  });
const range = fieldOfType('range');
const flag = fieldOfType('boolean');
const text = fieldOfType('text');
const select = (key: string, label: string, options: string): SiteField => ({
  ...fieldOfType('select')(key, label),
  options: options.split(', '),
});

const condition = select(
  'condition',
  'Condition',
  'new, like new, excellent, good, fair',
);
const brand = text('brand', 'Brand');
const model = text('model', 'Model');
const year = range('year', 'Year');
const odometer = range('odometer', 'Odometer');
const titleStatus = select(
  'titleStatus',
  'Title status',
  'clean, rebuilt, salvage, missing',
);
const bedrooms = range('bedrooms', 'Bedrooms');
const bathrooms = range('bathrooms', 'Bathrooms');
const sqft = range('sqft', 'Size (sq ft)', { attribute: 'sqft' });
const petsAllowed = flag('petsAllowed', 'Pets allowed');
const furnished = flag('furnished', 'Furnished');

export const fieldSets = {
  cars: [
    select(
      'make',
      'Make',
      'Audi, BMW, Chevrolet, Ford, Honda, Hyundai, Jeep, Kia, Lexus, Mazda, Mercedes-Benz, Nissan, Ram, Subaru, Tesla, Toyota, Volkswagen, Volvo',
    ),
    model,
    year,
    odometer,
    select('transmission', 'Transmission', 'automatic, manual'),
    select('fuel', 'Fuel', 'gas, diesel, hybrid, electric'),
    titleStatus,
    flag('oneOwner', 'One owner'),
  ],
  motorcycles: [
    select(
      'make',
      'Make',
      'BMW, Ducati, Harley-Davidson, Honda, Indian, Kawasaki, KTM, Moto Guzzi, Royal Enfield, Suzuki, Triumph, Vespa, Yamaha, Zero',
    ),
    range('engineCc', 'Engine (cc)', { attribute: 'engine', unit: 'cc' }),
    year,
    odometer,
  ],
  bicycles: [
    select(
      'bicycleType',
      'Type',
      'road, mountain, gravel, hybrid, cruiser, folding, cargo, kids',
    ),
    brand,
    text('frameSize', 'Frame size'),
    flag('electricAssist', 'Electric assist'),
    condition,
  ],
  furniture: [condition, flag('delivery', 'Delivery available')],
  branded: [brand, condition],
  goods: [condition],
  apartments: [
    bedrooms,
    bathrooms,
    sqft,
    select('laundry', 'Laundry', 'in unit, in building, none'),
    petsAllowed,
    flag('parking', 'Parking'),
  ],
  rooms: [flag('privateBath', 'Private bath'), furnished, petsAllowed],
  sublets: [bedrooms, furnished, petsAllowed],
  houses: [bedrooms, bathrooms, sqft],
  premises: [sqft],
  jobs: [
    select('employment', 'Employment type', 'full-time, part-time, contract'),
    range('hourlyPay', 'Hourly pay'),
    flag('remote', 'Remote'),
    text('employer', 'Employer'),
  ],
} satisfies Record<string, SiteField[]>;

/** A key has one type and one attribute wherever it appears. */
export const fieldsByKey = new Map(
  Object.values(fieldSets)
    .flat()
    .map(field => [field.key, field]),
);

/** NaN, which is within no bound, where the value holds no number. */
export const numberIn = (value: string): number =>
  Number(value.replaceAll(',', '').match(/\d+(\.\d+)?/)?.[0]);

export const printValue = (value: Filters[string]): string => {
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return String(value).trim();
};

export const toAttributes = (
  fields: SiteField[],
  values: Filters,
): Listing['attributes'] =>
  fields.flatMap(({ key, attribute, unit }) => {
    const value = printValue(values[key] ?? '');
    return value
      ? { label: attribute, value: unit ? `${value} ${unit}` : value }
      : [];
  });
