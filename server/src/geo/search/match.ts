import type { StoredPlace } from '../describe.ts';
import { digitsOf, houseNumberKey, houseNumberKeys } from '../language/house-numbers.ts';
import { plainWords } from '../language/words.ts';
import { alignments, shareOfText, type Alignment } from './align.ts';
import type { Candidate, House } from './candidates.ts';
import { textScore, type Fit } from './score.ts';
import type { Token } from './tokens.ts';
import { looksLikeHouseNumber, type TypedNumber } from './typed-numbers.ts';

export interface Match extends Fit {
  place: StoredPlace;
  importance: number;
  /** Every typed word was found, if only by completing or correcting it. */
  isWhole: boolean;
}

/** Maps lack many house numbers, so a street without the typed one is still likely. */
const UNKNOWN_NUMBER = 0.4;
export const NEIGHBOURING_DOORS = 4;

function toMatch(place: Candidate, tokens: Token[], { qualities, ...fit }: Alignment): Match {
  const isWhole = qualities.size === tokens.length;
  return { place, importance: place.importance, ofText: shareOfText(tokens, qualities), ...fit, isWhole };
}

/** The best alignment of the words, given that those of `number` are taken by the house. */
function bestAlignment(place: Candidate, tokens: Token[], number?: TypedNumber): Alignment {
  const rest = tokens.filter((token) => !number?.tokens.includes(token));
  const score = (alignment: Alignment): number => textScore(toMatch(place, tokens, alignment));
  const best = alignments(rest, place).reduce((a, b) => (score(b) > score(a) ? b : a));
  for (const token of number?.tokens ?? []) best.qualities.set(token, 1);
  return best;
}

/** Of the houses that answer to a number: 15 itself before 13-17, and the typed postcode's before others. */
function housesAt(number: TypedNumber, houses: House[], tokens: Token[]): House[] {
  const typed = new Set(tokens.map(({ plain }) => plain));
  const merit = ({ houseNumber, postcode, city }: House): number =>
    Number(houseNumberKey(houseNumber) === number.key) +
    2 * plainWords(`${postcode ?? ''} ${city ?? ''}`).filter((word) => typed.has(word)).length;
  const answering = houses.filter(({ houseNumber }) => houseNumberKeys(houseNumber).includes(number.key));
  const best = Math.max(...answering.map(merit));
  return answering.filter((house) => merit(house) === best);
}

function matchHouses(street: Candidate, tokens: Token[], number: TypedNumber): Match[] {
  return housesAt(number, street.houses ?? [], tokens).map((house) => {
    const houseNumber = houseNumberKey(house.houseNumber) === number.key ? house.houseNumber : number.written;
    const place = {
      ...street,
      ...house,
      kind: 'address' as const,
      houseNumber,
      city: house.city ?? street.city,
    };
    return toMatch(place, tokens, bestAlignment(street, tokens, number));
  });
}

/** The street itself, with any number that was typed. It is put at the nearest known number, if one is close. */
function matchStreet(street: Candidate, tokens: Token[], numbers: TypedNumber[]): Match {
  const alignment = bestAlignment(street, tokens);
  const isSpare = (token: Token): boolean => alignment.qualities.get(token) !== 1;
  const number = numbers.find((typed) => typed.tokens.every(isSpare) && looksLikeHouseNumber(typed));
  if (!number) return toMatch(street, tokens, alignment);

  const doorsAway = ({ houseNumber }: House): number =>
    Math.abs(digitsOf(houseNumber) - digitsOf(number.key));
  const neighbour = street.houses
    ?.filter((house) => doorsAway(house) <= 2 * NEIGHBOURING_DOORS)
    .sort((a, b) => doorsAway(a) - doorsAway(b))[0];
  for (const token of number.tokens) alignment.qualities.set(token, UNKNOWN_NUMBER * (neighbour ? 1.5 : 1));
  const { lat, lng } = neighbour ?? street;
  return {
    ...toMatch({ ...street, lat, lng, houseNumber: number.written }, tokens, alignment),
    isWhole: false,
  };
}

/** What the typed words would mean if they meant this place: itself, or houses on it. */
export function matchCandidate(place: Candidate, tokens: Token[], numbers: TypedNumber[]): Match[] {
  if (place.kind !== 'street') {
    const keys = houseNumberKeys(place.houseNumber ?? '');
    const number = numbers.find(({ key }) => keys.includes(key));
    return [toMatch(place, tokens, bestAlignment(place, tokens, number))];
  }
  const readings = [
    ...numbers.map((number) => matchHouses(place, tokens, number)),
    [matchStreet(place, tokens, numbers)],
  ];
  const score = ([match]: Match[]): number => (match ? textScore(match) : -1);
  return readings.reduce((a, b) => (score(b) > score(a) ? b : a));
}
