import { limits } from '@cab/core/api/limits';
import type { LatLng, Place, PlaceKind } from '@cab/core/geo/schema';

export interface StoredPlace extends LatLng {
  kind: PlaceKind;
  name: string;
  street: string | null;
  houseNumber: string | null;
  unit?: string;
  district: string | null;
  city: string | null;
  country: string | null;
}

const NUMBER_FIRST = new Set(
  'US CA GB IE AU NZ ZA IN PK LK SG MY PH TH VN HK FR MC LU MA DZ TN NG KE'.split(' '),
);

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** "Gerberstraße 15" or "750 East Pratt Street", as the country writes it. */
function streetLine(street: string, houseNumber: string | null, country: string | null): string {
  if (!houseNumber) return street;
  return NUMBER_FIRST.has(country ?? '') ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** Words a row of the gazetteer as people read it. */
export function describePlace(stored: StoredPlace, exact: boolean): Place {
  const { lat, lng, kind, street, houseNumber, district, city, country } = stored;
  const address = street && streetLine(street, houseNumber, country);
  const name = kind === 'street' || kind === 'address' ? (address ?? stored.name) : stored.name;
  const within = address && address !== name ? address : district;
  const label = [...new Set([stored.unit, name, within, city])]
    .filter(Boolean)
    .join(', ')
    .slice(0, limits.text.address)
    .toWellFormed();
  return {
    lat,
    lng,
    name,
    street,
    city,
    country: country && (countryNames.of(country) ?? country),
    label,
    kind,
    exact,
  };
}
