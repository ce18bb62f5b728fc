import { reversePlace, searchPlaces } from '@cab/core/geo/schema';
import { savedPlaces } from '@cab/core/places/schema';
import type { Api } from '../http/api.ts';
import { whereCompanyWorks } from './company-centre.ts';
import { searchForCompany } from './company-search.ts';
import {
  changeSavedPlace,
  createSavedPlace,
  getSavedPlace,
  listSavedPlaces,
  removeSavedPlace,
} from './saved-places.ts';

export function placeRoutes(api: Api): void {
  const { geo } = api.services;

  api.route(searchPlaces, async (work, { query: { q, lat, lng, customerId } }) => {
    const near =
      lat === undefined || lng === undefined
        ? await whereCompanyWorks(work, work.company.country)
        : { lat, lng };
    // Customers' addresses are the office's: a driver knows only those of their own trips.
    const items =
      work.actor.role === 'driver'
        ? await geo.search(q, near)
        : await searchForCompany(work, geo, { q, near, customerId });
    return { items };
  });
  api.bareRoute(reversePlace, ({ query }) => geo.reverse(query.lat, query.lng));

  api.route(savedPlaces.list, (work, { query }) => listSavedPlaces(work, query));
  api.route(savedPlaces.create, (work, { body, newId }) => createSavedPlace(work, newId(), body));
  api.route(savedPlaces.get, (work, { params }) => getSavedPlace(work, params.id));
  api.route(savedPlaces.update, (work, { params, body }) => changeSavedPlace(work, params.id, body));
  api.route(savedPlaces.remove, (work, { params }) => removeSavedPlace(work, params.id));
}
