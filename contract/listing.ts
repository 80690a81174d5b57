/** What the site publishes: regions, categories and ads. */

import { z } from 'zod';
import {
  currencySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  webLinkSchema,
} from './fields';

export const regionSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  country: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** State or province, which tells the two Portlands apart. */
  area: z.string().optional(),
  currency: currencySchema.optional(),
});
export type Region = z.infer<typeof regionSchema>;

const filterFieldSchema = z.object({
  key: z.string().regex(/^[a-z][A-Za-z0-9]*$/),
  label: z.string().min(1),
  type: z.enum(['range', 'select', 'boolean', 'text']),
  options: z.array(z.string()).nullable(),
});
export type FilterField = z.infer<typeof filterFieldSchema>;

export const categorySchema = z.object({
  code: idSchema,
  name: z.string().min(1),
  parentCode: idSchema.nullable(),
  filterSchema: z.array(filterFieldSchema),
  /** Absent means that ads here carry a price. */
  hasPrice: z.boolean().optional(),
  count: z.int().nonnegative().optional(),
});
export type Category = z.infer<typeof categorySchema>;

export const listingSchema = z.object({
  id: idSchema,
  regionId: idSchema,
  categoryCode: idSchema,
  title: z.string(),
  price: z.number().nonnegative().nullable(),
  currency: currencySchema,
  body: z.string(),
  attributes: z.array(z.object({ label: z.string(), value: z.string() })),
  imageUrls: z.array(webLinkSchema),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  neighborhood: z.string().nullable(),
  postedAt: instantSchema,
  updatedAt: instantSchema,
  url: webLinkSchema,
  removed: z.boolean(),
  /** Opaque, and the same on every ad of one poster. */
  posterKey: idSchema.optional(),
});
export type Listing = z.infer<typeof listingSchema>;
