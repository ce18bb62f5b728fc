import { LRUCache } from 'lru-cache';
import { countryWords } from './countries.ts';
import { digitsOf, houseNumberKey, houseNumberKeys } from '../language/house-numbers.ts';
import { spelledWords, spellingsOf } from '../language/spellings.ts';
import { metresApart, middleOf, nearestOf, nearestOnLine, toLatLng, type Point } from '../mercator.ts';
import { termsOf } from '../terms.ts';
import type { CopyWriter } from './copy-writer.ts';
import { mostCommon, townOf } from './gather.ts';
import type { Piece } from './pieces.ts';
import type { Atlas, Surroundings } from './surroundings.ts';

type PlaceId = [regionId: number, id: number];

const PLACES = {
  table: 'geo_places',
  columns: `region_id id lat lng importance kind name street house_number district city country
    spellings context terms`.split(/\s+/),
};
const ADDRESSES = {
  table: 'geo_addresses',
  columns: ['region_id', 'street_id', 'lat', 'lng', 'digits', 'house_number', 'postcode', 'city'],
};
const SPOTS = {
  table: 'geo_spots',
  columns: ['region_id', 'place_id', 'kind', 'house_number', 'city', 'outline'],
};

/** The same number further away than this is another house. */
const SAME_HOUSE_M = 200;
const SEGMENTS_PER_SPOT = 8;

// Most places of a town repeat the same few names around them.
const mentionWords = new LRUCache<string, string[]>({
  max: 10_000,
  memoMethod: spelledWords,
});

function outline(line: Point[]): string {
  return [...line, ...line.slice(1, -1).reverse()].join(',');
}

/** One house is often mapped several times: as a building, an entrance and each shop inside. */
function distinctHouses(pieces: Piece[]): Piece[][] {
  const addresses = pieces.filter(({ kind }) => kind === 'address');
  const byNumber = Map.groupBy(addresses, ({ houseNumber = '' }) => houseNumberKey(houseNumber));
  return [...byNumber.values()].flatMap((sameNumber) => {
    const houses: Piece[][] = [];
    for (const piece of sameNumber) {
      const house = houses.find(([first]) => metresApart(first!.at, piece.at) <= SAME_HOUSE_M);
      if (house) house.push(piece);
      else houses.push([piece]);
    }
    return houses;
  });
}

function writeHouse(writer: CopyWriter, streetId: PlaceId, house: Piece[], city?: string): void {
  const points = house.map(({ at }) => at);
  const at = nearestOf(points, middleOf(points));
  const { lat, lng } = toLatLng(at);
  const houseNumber = mostCommon(house.map((piece) => piece.houseNumber)) ?? '';
  const postcode = mostCommon(house.map((piece) => piece.postcode));
  for (const digits of new Set(houseNumberKeys(houseNumber).map(digitsOf))) {
    writer.add(ADDRESSES, [...streetId, lat, lng, digits, houseNumber, postcode, city]);
  }
  writer.add(SPOTS, [...streetId, 'door', houseNumber, city, outline([at])]);
}

function writeLine(writer: CopyWriter, streetId: PlaceId, line: Point[]): void {
  for (let start = 0; start === 0 || start < line.length - 1; start += SEGMENTS_PER_SPOT) {
    const stretch = line.slice(start, start + SEGMENTS_PER_SPOT + 1);
    writer.add(SPOTS, [...streetId, 'street', null, null, outline(stretch)]);
  }
}

/** The point of a street that is nearest to its middle, which for a bend is not on the street. */
function middleOfStreet(pieces: Piece[], lines: Point[][]): Point {
  const points = pieces.map(({ at }) => at);
  const middle = middleOf(lines.length > 0 ? lines.flat() : points);
  return nearestOf(lines.length > 0 ? lines.map((line) => nearestOnLine(line, middle)) : points, middle);
}

function namesOf({ kind, name, otherNames = {}, postcode = '' }: Piece): string[] {
  const names = [name, ...Object.values(otherNames).flatMap((list) => list.split(';'))];
  // Postcodes with letters cover a few doors, so callers give one in place of the street: "50 EC1N 7TP".
  const code = postcode.replace(/[ -]/g, '');
  return kind === 'address' && code.length >= 5 && /\d[a-z]/i.test(code) ? [...names, code] : names;
}

function contextOf(pieces: Piece[], { mentions, townNames }: Surroundings, country?: string): string[] {
  const own = pieces.flatMap(({ street, postcode, city, state, otherNames = {} }) => [
    ...[street, city, state],
    ...[postcode, postcode?.replace(/[ -]/g, ''), postcode?.replace(/(?<=^\d{4})(?=[a-z])/i, ' ')],
    // A capital has hundreds of names. A street takes those in its own languages, and the English one.
    ...['name:en', ...Object.keys(otherNames)].map((tag) => townNames[tag]),
  ]);
  const words = [...new Set([...own, ...mentions])].flatMap((text) => (text ? mentionWords.memo(text) : []));
  return [...new Set([...words, ...(country ? countryWords(country) : [])])];
}

/** Writes the rows of one place, and says what it is and how many houses it has. */
export function writePlace(
  writer: CopyWriter,
  id: PlaceId,
  pieces: Piece[],
  atlas: Atlas,
): { kind: Piece['kind']; houses: number } {
  const lead = pieces.reduce((best, piece) => (piece.importance > best.importance ? piece : best));
  const kind = lead.kind === 'address' ? 'street' : lead.kind;
  const lines = pieces.flatMap((piece) => piece.lines ?? []);
  const named = lines.length > 0 ? pieces.filter((piece) => piece.lines) : pieces;
  const name = mostCommon(named.map((piece) => piece.name)) ?? lead.name;
  const at = kind === 'street' || kind === 'postcode' ? middleOfStreet(pieces, lines) : lead.at;
  const { lat, lng } = toLatLng(at);

  const around = atlas.around(at);
  const city = townOf(pieces, lead.at, atlas) ?? around.town;
  const country = mostCommon(pieces.map((piece) => piece.country)) ?? around.country;
  const address = kind === 'street' ? undefined : pieces.find((piece) => piece.street);
  const street = kind === 'street' ? name : address?.street;
  const names = new Set([name, ...pieces.flatMap(namesOf)]);
  const spellings = [...new Set([...names].flatMap(spellingsOf))];
  const context = contextOf(pieces, around, country);
  const { importance } = lead;

  writer.add(PLACES, [
    ...[...id, lat, lng, importance, kind, name],
    ...[street, address?.houseNumber, around.district?.name, city, country],
    ...[spellings.join('|'), context.join(' '), termsOf({ lat, lng, kind, importance, spellings, context })],
  ]);
  for (const line of lines) writeLine(writer, id, line);
  if (kind === 'locality') writer.add(SPOTS, [...id, 'locality', null, null, outline([at])]);
  else if (lead.listed && kind !== 'street' && !lead.houseNumber) {
    writer.add(SPOTS, [...id, 'door', null, null, outline([at])]);
  }
  const houses = distinctHouses(pieces);
  for (const house of houses) {
    const town = townOf(house, lead.at, atlas);
    writeHouse(writer, id, house, town === city ? undefined : town);
  }
  return { kind, houses: houses.length };
}
