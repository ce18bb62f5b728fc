import { limits } from '@cab/core/api/limits';
import type { LatLng, Place, PlaceKind } from '@cab/core/geo/schema';
import { metresBetween } from '@cab/core/tracking/haversine';
import type pg from 'pg';
import { describePlace } from '../describe.ts';
import { fetchCandidates, type Candidate } from './candidates.ts';
import { matchCandidate, NEIGHBOURING_DOORS, type Match } from './match.ts';
import { looseQueries, strictQueries } from './queries.ts';
import { kmFrom, scoreOf, textScore } from './score.ts';
import { doubtTokens, readTokens, type Token } from './tokens.ts';
import { digitsAround, typedNumbers } from './typed-numbers.ts';
import { readTypedText } from './typed-text.ts';

interface Ranked extends Match {
  score: number;
}

/** A station, its forecourt and its tram stop are one destination to a driver. */
const EXTENT_M: Partial<Record<PlaceKind, number>> = { airport: 2500, locality: 1500, station: 600 };
const USUAL_EXTENT_M = 200;
/** A campus or a works has one address, on buildings this far apart. */
const CAMPUS_M = 1000;
/** A match that fits the text this much worse than the first would only be noise under it. */
const FAR_WORSE = 0.45;
/** What matches only further away than this may be a slip for something near. */
const LONGEST_USUAL_TRIP_KM = 60;

function isPlausible({ isWhole, ofText, ofName }: Match): boolean {
  return ofName > 0 && (isWhole || ofName >= 0.7 || (ofText >= 0.5 && ofText + ofName >= 1));
}

function isApart(a: Match, b: Match): boolean {
  return metresBetween(a.place, b.place) > (EXTENT_M[a.place.kind] ?? USUAL_EXTENT_M);
}

/** Of two neighbours with one label, the first stands for both; but no station stands for its street. */
function repeats(later: Match, earlier: Match): boolean {
  const [a, b] = [later.place, earlier.place];
  if (a.kind === 'address' && b.kind === 'address' && a.district === b.district)
    return metresBetween(a, b) <= CAMPUS_M;
  return !isApart(later, earlier) && (a.kind !== 'street' || b.kind === 'street');
}

function isExact(first: Ranked, matches: Ranked[]): boolean {
  const isRival = (other: Ranked): boolean => {
    const isNamedAsWell = other.ofName > first.ofName - 0.15;
    return (
      other.ofText === 1 && other.score > first.score - (isNamedAsWell ? 0.25 : 0.08) && isApart(first, other)
    );
  };
  return first.ofText === 1 && first.ofName >= 0.75 && !matches.some(isRival);
}

function present(matches: Ranked[], unit?: string): Place[] {
  const shown: (Ranked & { label: string })[] = [];
  for (const match of matches) {
    if (shown.length === limits.addressSearch.results) break;
    const { label } = describePlace({ ...match.place, district: null }, false);
    const isRepeat = shown.some((other) => other.label === label && repeats(match, other));
    if (!isRepeat && textScore(match) > textScore(matches[0]!) - FAR_WORSE) shown.push({ ...match, label });
  }
  return shown.map((match, index) => {
    const hasTwin = shown.some((other) => other !== match && other.label === match.label);
    const district = hasTwin && match.place.kind !== 'locality' ? match.place.district : null;
    return describePlace({ ...match.place, district, unit }, index === 0 && isExact(match, matches));
  });
}

function rank(candidates: Candidate[], tokens: Token[], text: string, near?: LatLng): Ranked[] {
  const numbers = typedNumbers(tokens, text);
  return [...new Map(candidates.map((place) => [place.id, place])).values()]
    .flatMap((place) => matchCandidate(place, tokens, numbers))
    .filter(isPlausible)
    .map((match) => ({ ...match, score: scoreOf(match, match.importance, match.place, near) }))
    .sort((a, b) => b.score - a.score);
}

/** The places that a dispatcher may mean by the text, likeliest first. */
export async function searchGazetteer(pool: pg.Pool, typed: string, near?: LatLng): Promise<Place[]> {
  const { text, unit } = readTypedText(typed);
  const tokens = await readTokens(pool, text);
  const numbers = typedNumbers(tokens, text);
  const strict = await fetchCandidates(pool, strictQueries(tokens), tokens, digitsAround(numbers, 0), near);
  const matches = rank(strict, tokens, text, near);
  const nearby = matches.filter(({ place }) => kmFrom(near, place) <= LONGEST_USUAL_TRIP_KM);
  if (nearby.some(({ isWhole }) => isWhole)) return present(matches, unit);

  const doubted = await doubtTokens(pool, tokens);
  const lacksOnlyNumber = nearby[0]?.place.kind === 'street';
  const queries = lacksOnlyNumber ? strictQueries(doubted) : looseQueries(doubted);
  const more = await fetchCandidates(pool, queries, doubted, digitsAround(numbers, NEIGHBOURING_DOORS), near);
  return present(rank([...strict, ...more], doubted, text, near), unit);
}
