import type { LatLng, PlaceKind } from '@cab/core/geo/schema';
import { nameKey } from './language/abbreviations.ts';

// The terms under which a place is indexed. A word of its name stands bare; the others carry a mark.

export const CONTEXT_MARK = '~';
export const LONGEST_INDEXED_PREFIX = 3;
/** Marks the few places that are found from any distance by a common word or a first letter. */
export const PROMINENT_TERM = '!';

const PROMINENT_FROM = 0.6;
const CELL_DEGREES = [0.04, 0.3];

export function contextTerm(word: string): string {
  return CONTEXT_MARK + word;
}

export function prefixTerm(prefix: string): string {
  return `^${prefix}`;
}

export function wholeNameTerm(words: string[]): string {
  return `=${nameKey(words)}`;
}

export function kindTerm(kind: PlaceKind): string {
  return `#${kind}`;
}

function cellTerm({ lat, lng }: LatLng, degrees: number, north = 0, east = 0): string {
  return `@${degrees}/${Math.floor(lat / degrees) + north}/${Math.floor(lng / degrees) + east}`;
}

/** For each size of grid, from a town's to a county's, the nine cells around a position. */
export function cellTermsAround(position: LatLng): string[][] {
  const steps = [-1, 0, 1];
  return CELL_DEGREES.map((degrees) =>
    steps.flatMap((north) => steps.map((east) => cellTerm(position, degrees, north, east))),
  );
}

interface Indexed extends LatLng {
  kind: PlaceKind;
  importance: number;
  spellings: string[];
  context: string[];
}

/** A place's terms as `tsvector` input. Plain words need no quoting. */
export function termsOf(place: Indexed): string {
  const terms = new Set([kindTerm(place.kind), ...place.context.map(contextTerm)]);
  for (const degrees of CELL_DEGREES) terms.add(cellTerm(place, degrees));
  if (place.importance >= PROMINENT_FROM) terms.add(PROMINENT_TERM);
  for (const spelling of place.spellings) terms.add(wholeNameTerm(spelling.split(' ')));
  for (const word of place.spellings.join(' ').split(' ')) {
    terms.add(word);
    if (/\d/.test(word)) continue;
    for (let length = 1; length <= LONGEST_INDEXED_PREFIX; length++) {
      terms.add(prefixTerm(word.slice(0, length)));
    }
  }
  return [...terms].join(' ');
}
