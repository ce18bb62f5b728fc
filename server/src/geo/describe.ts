import { limits } from '@cab/core/api/limits';
import type { LatLng, Place, PlaceKind } from '@cab/core/geo/schema';
import { countryName, streetLine } from './language/countries.ts';

export interface StoredPlace extends LatLng {
  kind: PlaceKind;
  name: string;
  street: string | null;
  houseNumber: string | null;
  district: string | null;
  city: string | null;
  country: string | null;
}

/** Words a row of the gazetteer as people read it. */
export function describePlace(stored: StoredPlace, exact: boolean): Place {
  const { lat, lng, kind, street, houseNumber, district, city, country } = stored;
  const address = street && streetLine(street, houseNumber, country);
  const name = kind === 'street' || kind === 'address' ? (address ?? stored.name) : stored.name;
  const within = address && address !== name ? address : district;
  const label = [...new Set([name, within, city])]
    .filter(Boolean)
    .join(', ')
    .slice(0, limits.text.address)
    .toWellFormed();
  return { lat, lng, name, street, city, country: country && countryName(country), label, kind, exact };
}
