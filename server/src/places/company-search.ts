import { limits } from '@cab/core/api/limits';
import type { GeoService, LatLng, Place } from '@cab/core/geo/schema';
import { metresBetween } from '@cab/core/tracking/haversine';
import type { Scope } from '../db/database.ts';
import { formsOf, nameKey } from '../geo/language/abbreviations.ts';
import { spelledWords } from '../geo/language/spellings.ts';
import { slipsToBeginnings } from '../geo/language/typos.ts';
import { plainWords } from '../geo/language/words.ts';
import { earlierPlaces, likelySavedPlaces } from './own-places.ts';

interface CompanySearch {
  q: string;
  near?: LatLng;
  customerId?: string;
}

/** However many of its own places fit, a company still sees this many from the map. */
const KEPT_FOR_GAZETTEER = 2;
const SHORTEST_MENDED = 5;
const SAME_SPOT_M = 50;

/** A number must be typed whole: "High Street 1" is not on the way to the customer's number 15. */
function isTypedAs(typed: string, word: string): boolean {
  return /\d/.test(typed) ? word === typed : word.startsWith(typed) || formsOf(typed).includes(word);
}

function isNearlyTypedAs(typed: string, word: string): boolean {
  const mayHaveSlip = typed.length >= SHORTEST_MENDED && !/\d/.test(typed);
  return isTypedAs(typed, word) || (mayHaveSlip && Math.min(...slipsToBeginnings(typed, word)) <= 1);
}

/** A search of the gazetteer, with the company's saved places and the customer's earlier ones put first. */
export async function searchForCompany(
  scope: Scope,
  geo: GeoService,
  { q, near, customerId }: CompanySearch,
): Promise<Place[]> {
  const typed = plainWords(q);
  const saved = await likelySavedPlaces(scope, typed);
  const earlier = customerId ? await earlierPlaces(scope, customerId) : [];
  const found = typed.length > 0 ? await geo.search(q, near) : [];

  const fits = found[0]?.exact ? isTypedAs : isNearlyTypedAs;
  const fitting = (typed.length > 0 ? [...saved, ...earlier] : [...earlier, ...saved]).filter(({ label }) => {
    const words = spelledWords(label);
    return typed.every((one) => words.some((word) => fits(one, word)));
  });
  const isTypedInFull = (text: string): boolean => nameKey(plainWords(text)) === nameKey(typed);
  const named = distinct(fitting.filter(({ name, label }) => isTypedInFull(name) || isTypedInFull(label)));
  const own = distinct([...named, ...fitting]).slice(
    0,
    limits.addressSearch.results - Math.min(found.length, KEPT_FOR_GAZETTEER),
  );

  const sure = named.length === 1 ? named[0] : found.find(({ exact }) => exact && named.length === 0);
  return distinct([...own, ...found])
    .slice(0, limits.addressSearch.results)
    .map((place, index) => ({ ...place, exact: index === 0 && sure !== undefined && isAt(place, sure) }));
}

function isAt(a: LatLng, b: LatLng): boolean {
  return metresBetween(a, b) <= SAME_SPOT_M;
}

function distinct(places: Place[]): Place[] {
  return places.filter(
    (place, index) =>
      places.findIndex((other) => other.label === place.label && isAt(other, place)) === index,
  );
}
