import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, itemsOf, latitude, longitude, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';

const placeKind = z.enum([
  'address',
  'street',
  'postcode',
  'locality',
  'airport',
  'station',
  'stop',
  'hotel',
  'hospital',
  'place',
  // The company's own: one that it saved, and one from the customer's earlier trips.
  'saved',
  'earlier',
]);
export type PlaceKind = z.infer<typeof placeKind>;

export const place = z.object({
  lat: z.number(),
  lng: z.number(),
  name: z.string(),
  street: z.string().nullable(),
  city: z.string().nullable(),
  country: z.string().nullable(),
  /** The one line that goes on a trip. It keeps a typed house number that the map lacks. */
  label: z.string(),
  kind: placeKind,
  /** Every typed word matched as typed, and nothing elsewhere matched as well. Only a first result can be. */
  exact: z.boolean(),
});
export type Place = z.infer<typeof place>;

export interface LatLng {
  lat: number;
  lng: number;
}

export interface GeoService {
  search(text: string, near?: LatLng): Promise<Place[]>;
  reverse(lat: number, lng: number): Promise<Place | null>;
}

const position = z.object({
  lat: z.coerce.number<number>().pipe(latitude),
  lng: z.coerce.number<number>().pipe(longitude),
});

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/geo/search',
  summary: "Find up to five places; the company's saved ones and the customer's earlier ones come first",
  access: 'member',
  query: position.partial().extend({ q: text(limits.text.address), customerId: id.optional() }),
  response: itemsOf(place),
  topics: ['places'],
});

export const reversePlace = endpoint({
  method: 'GET',
  path: '/geo/reverse',
  summary: 'Name a position: the nearest address or street, else the locality, else null',
  access: 'member',
  query: position,
  response: place.nullable(),
});
