// A trip's signature is a Bloom filter of every beginning of its words. Signatures are stored, so a change to
// anything here needs a migration that empties the blocks and queues every trip.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { searchWords, withoutLeadingZeros } from '@cab/core/text/words';
import { type TripState, tripState } from '@cab/core/trips/schema';

interface Signed {
  words: string;
  state: TripState;
}

export const SLICES = 8192;
const SLICES_PER_TERM = 4;
const MOST_TERMS_SLICED = 8;
/** The first slices each stand for one of these, and hold the trips that are in any other. */
const STATES = tripState.options;
const TRIPS_PER_TURN = 250;
const SPACE = ' '.charCodeAt(0);
const EMPTY_HASH = 0x811c9dc5;

/** What a trip's words must contain to match a search, given a space after the last. */
export function termsOf(query = ''): string[] {
  // "12 High Street" means number 12: not 120, nor any phone number with 12 in it.
  return searchWords(query)
    .map(withoutLeadingZeros)
    .map((word) => (/^\d{1,3}$/.test(word) ? ` ${word} ` : ` ${word}`));
}

/** One step for each letter, so that a word's hash passes through those of all its beginnings. */
function extend(hash: number, letter: number): number {
  const mixed = Math.imul(hash ^ letter, 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
}

function sliceOf(hash: number, draw: number): number {
  return STATES.length + ((extend(hash, ~draw) >>> 8) % (SLICES - STATES.length));
}

/** Slices that all hold every trip with these terms and one of these states, and together hardly any other. */
export function slicesFor(terms: string[], states: TripState[] = STATES): number[] {
  const longest = terms.toSorted((a, b) => b.length - a.length).slice(0, MOST_TERMS_SLICED);
  const ofTerms = longest.flatMap((term) => {
    let hash = EMPTY_HASH;
    for (let at = 1; at < term.length; at++) hash = extend(hash, term.charCodeAt(at));
    return Array.from({ length: SLICES_PER_TERM }, (_, draw) => sliceOf(hash, draw));
  });
  return [...ofTerms, ...STATES.flatMap((state, slice) => (states.includes(state) ? [] : slice))];
}

function sign({ words, state }: Signed, mark: (slice: number) => void): void {
  for (const [slice, other] of STATES.entries()) if (other !== state) mark(slice);
  let hash = EMPTY_HASH;
  for (let at = 1; at <= words.length; at++) {
    const letter = at < words.length ? words.charCodeAt(at) : SPACE;
    hash = extend(hash, letter);
    for (let draw = 0; draw < SLICES_PER_TERM; draw++) mark(sliceOf(hash, draw));
    if (letter === SPACE) hash = EMPTY_HASH;
  }
}

/** The trips' signatures turned on their side: slice after slice, each with a bit for every trip, in whole bytes. */
export async function sliceSignatures(trips: Signed[]): Promise<Buffer> {
  const width = Math.ceil(trips.length / 8);
  const slices = Buffer.alloc(SLICES * width);
  for (const [index, trip] of trips.entries()) {
    sign(trip, (slice) => ((slices[slice * width + (index >> 3)] as number) |= 0x80 >> (index & 7)));
    if (index % TRIPS_PER_TURN === 0) await nextTurn();
  }
  return slices;
}
