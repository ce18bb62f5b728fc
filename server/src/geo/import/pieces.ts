import type { Feature, Geometry, Position } from 'geojson';
import type { Tags } from '../tags.ts';
import { countryCode } from './countries.ts';
import { middleOf, toPoint, type Point } from '../mercator.ts';
import { classify, type Class } from './classify.ts';

/** One feature's share of a place: a stretch of a street, a house on it, or a named point or area. */
export interface Piece extends Class {
  /** For a house, its street's. */
  name: string;
  /** By tag, such as `name:en` or `old_name`. */
  otherNames?: Record<string, string>;
  at: Point;
  lines?: Point[][];
  street?: string;
  houseNumber?: string;
  postcode?: string;
  city?: string;
  state?: string;
  country?: string;
  /** From a list of places, which has no streets around it to name positions after. */
  listed?: true;
}

const LONGEST_TAG = 200;
const NAME_KEY =
  /^((alt|short|official|loc|int|old|reg|nat)_)?name(:[a-z]{2,3}([-_]\w+)?)?$|^(iata|icao|brand)$/;

export function tagsOf(feature: Feature): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(feature.properties ?? {})) {
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    const text = String(value)
      .slice(0, LONGEST_TAG)
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text) tags[key] = text;
  }
  return tags;
}

function positionsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    case 'GeometryCollection':
      return geometry.geometries.flatMap(positionsOf);
  }
}

/** A geometry's lines or rings. */
export function linesOf(geometry: Geometry): Point[][] {
  return positionsOf(geometry).map((line) => line.map(([lng = 0, lat = 0]) => toPoint({ lat, lng })));
}

function otherNamesOf(tags: Tags): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tags).flatMap(([key, value = '']) =>
      key !== 'name' && NAME_KEY.test(key) ? [[key, value]] : [],
    ),
  );
}

export function piecesOf(tags: Tags, geometry: Geometry): Piece[] {
  const name = tags.name ?? tags['name:en'] ?? tags['addr:housename'] ?? (tags.highway && roadNumber(tags));
  const named = name ? classify(tags) : null;
  const street = tags['addr:street'] ?? tags['addr:place'];
  const houseNumber = street && tags['addr:housenumber'];
  if (!named && !houseNumber) return [];

  const lines = linesOf(geometry);
  const country = tags['addr:country'] ?? tags['is_in:country_code'];
  const where = {
    // A ring repeats its first point.
    at: middleOf(lines.flatMap((line) => (isRing(line) ? line.slice(1) : line))),
    postcode: tags['addr:postcode'] ?? tags.postal_code,
    // Mappers sometimes put a number or a whole address here.
    city: /^[^,]*\p{L}[^,]*$/u.test(tags['addr:city'] ?? '') ? tags['addr:city'] : undefined,
    state: tags['addr:state'] ?? tags['addr:province'],
    country: country && countryCode(country),
  };
  const pieces: Piece[] = [];
  if (street && houseNumber)
    pieces.push({ kind: 'address', importance: 0.3, name: street, houseNumber, ...where });
  if (name && named) {
    const detail = named.kind === 'street' ? { lines } : { street, houseNumber };
    const listed = tags.listed ? true : undefined;
    pieces.push({ ...named, name, otherNames: otherNamesOf(tags), ...where, ...detail, listed });
  }
  return pieces;
}

/** Motorways and country roads often have a number and no name. */
function roadNumber(tags: Tags): string | undefined {
  return /^(motorway|trunk|primary|secondary|tertiary)$/.test(tags.highway ?? '')
    ? tags.ref?.split(';')[0]
    : undefined;
}

function isRing(line: Point[]): boolean {
  return line.length > 3 && String(line[0]) === String(line.at(-1));
}
