import type { GeoService, Place } from '@cab/core/geo/schema';
import { fold } from '@cab/core/text/words';
import { metresBetween } from '@cab/core/tracking/haversine';

const LANDMARKS = [
  { lat: 52.517, lng: 13.3889, name: 'Central Station', kind: 'station' },
  { lat: 52.3667, lng: 13.5033, name: 'Airport', kind: 'airport' },
  { lat: 52.5219, lng: 13.4132, name: 'Market Square', kind: 'place' },
] as const;

const PLACES = LANDMARKS.map((place): Place => ({
  ...place,
  street: null,
  city: 'Berlin',
  country: 'Germany',
  label: `${place.name}, Berlin`,
  exact: false,
}));

/** Answers from a fixed list, for work that needs place names and no gazetteer. */
export const fakeGeo: GeoService = {
  search: async (text) =>
    PLACES.filter(({ label }) => fold(label).includes(fold(text))).map((place) => ({
      ...place,
      exact: fold(place.name) === fold(text),
    })),
  reverse: async (lat, lng) =>
    PLACES.toSorted((a, b) => metresBetween(a, { lat, lng }) - metresBetween(b, { lat, lng }))[0]!,
};
