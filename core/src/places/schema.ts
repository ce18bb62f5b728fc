import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import {
  byId,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  requiredText,
  searchText,
  storedId,
  text,
} from '../api/fields.ts';
import { limits } from '../api/limits.ts';

const NO_POSITION = 'Pick an address from the list, or drop a pin.';

const fields = z.object({
  name: requiredText(limits.text.name, 'Enter a name, such as Depot.'),
  address: text(limits.text.address),
  lat: z.number(NO_POSITION).pipe(latitude),
  lng: z.number(NO_POSITION).pipe(longitude),
});
export const savedPlaceFields = fields.extend({ address: fields.shape.address.default('') });
export type SavedPlaceFields = z.output<typeof savedPlaceFields>;

const savedPlace = z.object({
  id: storedId,
  companyId: storedId,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type SavedPlace = z.infer<typeof savedPlace>;

const all = { access: 'office', path: '/places', topics: ['places'] } as const;
const one = { ...all, path: '/places/:id', params: byId };

export const savedPlaces = {
  list: endpoint({
    ...all,
    method: 'GET',
    summary: 'List or search saved places',
    query: pageQuery.extend({ q: searchText.optional() }),
    response: pageOf(savedPlace),
  }),
  create: endpoint({
    ...all,
    method: 'POST',
    summary: 'Save a place',
    body: savedPlaceFields,
    response: savedPlace,
    status: 201,
  }),
  get: endpoint({ ...one, method: 'GET', summary: 'Read a saved place', response: savedPlace }),
  update: endpoint({
    ...one,
    method: 'PATCH',
    summary: 'Change a saved place',
    body: fields.partial(),
    response: savedPlace,
  }),
  remove: endpoint({ ...one, method: 'DELETE', summary: 'Delete a saved place; trips keep their own copy' }),
};
