import { limits } from '@cab/core/api/limits';
import type { LatLng, Place } from '@cab/core/geo/schema';
import type { Scope } from '../db/database.ts';
import { hasWord } from '../db/directories.ts';
import { formsOf } from '../geo/language/abbreviations.ts';
import { selectSavedPlaces } from './saved-places.ts';

const MOST_SAVED_READ = 200;
const TRIPS_REMEMBERED = 50;

function ownPlace(kind: 'saved' | 'earlier', name: string, label: string, { lat, lng }: LatLng): Place {
  return { lat, lng, name, label, kind, street: null, city: null, country: null, exact: false };
}

/** The saved places that have the first letter of the longest typed word. */
export async function likelySavedPlaces(scope: Scope, typed: string[]): Promise<Place[]> {
  const longest = typed.reduce((a, b) => (b.length > a.length ? b : a), '');
  const rows = await selectSavedPlaces(scope)
    .where((is) => is.or(formsOf(longest).map((form) => hasWord('words', form.slice(0, 1)))))
    .orderBy(hasWord('words', longest), 'desc')
    .orderBy('sortKey')
    .limit(MOST_SAVED_READ)
    .execute();
  return rows.map(({ name, address, ...position }) => {
    const label = address.startsWith(name) ? address : [name, address].filter(Boolean).join(', ');
    return ownPlace('saved', name, label.slice(0, limits.text.address).toWellFormed(), position);
  });
}

/** Where a customer has been picked up or dropped: the most used first, then the latest. */
export async function earlierPlaces({ tx, companyId }: Scope, customerId: string): Promise<Place[]> {
  const trips = await tx
    .selectFrom('trips')
    .select(['pickupText', 'pickupLat', 'pickupLng', 'dropText', 'dropLat', 'dropLng'])
    .where((is) => is.and({ companyId, customerId }))
    .orderBy('scheduledAt', 'desc')
    .limit(TRIPS_REMEMBERED)
    .execute();
  const places = trips
    .flatMap((trip) => [
      { text: trip.pickupText, lat: trip.pickupLat, lng: trip.pickupLng },
      { text: trip.dropText, lat: trip.dropLat, lng: trip.dropLng },
    ])
    .flatMap(({ text, lat, lng }) =>
      lat === null || lng === null ? [] : ownPlace('earlier', text, text, { lat, lng }),
    );
  const uses = [...Map.groupBy(places, ({ label }) => label).values()];
  return uses.sort((a, b) => b.length - a.length).flatMap((same) => same.slice(0, 1));
}
