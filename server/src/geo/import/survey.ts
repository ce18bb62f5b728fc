import type { Geometry } from 'geojson';
import { LRUCache } from 'lru-cache';
import { middleOf, nearestOf, type Point } from '../mercator.ts';
import type { Tags } from '../tags.ts';
import { emptyBox, toOutline, widen, type Box, type Outline } from './areas.ts';
import { linesOf, type Piece } from './pieces.ts';

export interface Locality {
  name: string;
  otherNames: Record<string, string>;
  at: Point;
  /** How far such a place usually extends. */
  radiusM: number;
  population: number;
  /** A town or village in its own right, not a part of one. */
  standsAlone: boolean;
}

export interface Boundary extends Outline {
  name?: string;
  /** OpenStreetMap's admin_level: 2 for a country, about 8 for a municipality. */
  level: number;
  postcode?: string;
  country?: string;
}

/** A running majority vote (Boyer and Moore's) on what the addresses of one grid cell say. */
export interface Vote {
  at: Point;
  leader: string;
  lead: number;
}

/** What the first pass keeps in memory. It grows with the number of towns, not of streets or houses. */
export interface Survey {
  /** Of the streets and houses. A river or a railway line can bring in places far beyond an extract's edge. */
  box: Box;
  boxOfAll: Box;
  localities: Locality[];
  boundaries: Boundary[];
  cities: Map<string, Vote>;
  countries: Map<string, Vote>;
  sampledPostcodes: LRUCache<string, true>;
}

const RADIUS_M: Record<string, number> = {
  city: 10_000,
  town: 3500,
  village: 1200,
  hamlet: 400,
  suburb: 1500,
};
const SMALL_RADIUS_M = 600;
const CITY_CELL_M = 1500;
const COUNTRY_CELL_M = 5000;
/** Fewer addresses than this that name an unknown town are more likely misspelt. */
const ADDRESSES_OF_A_TOWN = 20;

export function startSurvey(): Survey {
  return {
    box: emptyBox(),
    boxOfAll: emptyBox(),
    localities: [],
    boundaries: [],
    cities: new Map(),
    countries: new Map(),
    sampledPostcodes: new LRUCache({ max: 50_000 }),
  };
}

function cellOf([x, y]: Point, cellM: number): string {
  return `${Math.floor(x / cellM)} ${Math.floor(y / cellM)}`;
}

function castVote(votes: Map<string, Vote>, cellM: number, at: Point, choice: string): void {
  const cell = cellOf(at, cellM);
  const vote = votes.get(cell);
  if (vote?.lead) vote.lead += vote.leader === choice ? 1 : -1;
  else votes.set(cell, { at, leader: choice, lead: 1 });
}

export function surveyPiece(survey: Survey, piece: Piece, tags: Tags): void {
  const { name, otherNames = {}, at, city, country } = piece;
  survey.boxOfAll = widen(survey.boxOfAll, at);
  if (piece.lines || piece.houseNumber || piece.listed || piece.kind === 'locality') {
    survey.box = (piece.lines?.flat() ?? [at]).reduce(widen, survey.box);
  }
  if (city) castVote(survey.cities, CITY_CELL_M, at, city);
  if (country) castVote(survey.countries, COUNTRY_CELL_M, at, country);
  if (piece.kind !== 'locality') return;
  const { place = '' } = tags;
  survey.localities.push({
    name,
    otherNames,
    at,
    radiusM: RADIUS_M[place] ?? SMALL_RADIUS_M,
    population: Number(tags.population) || 0,
    standsAlone: ['city', 'town', 'village', 'hamlet'].includes(place),
  });
}

/** A postcode is found by itself too. One of its addresses in each grid cell is enough to place it. */
export function samplePostcode(survey: Survey, { postcode, at, city, country }: Piece): Piece[] {
  if (!postcode) return [];
  const sample = `${postcode} ${cellOf(at, CITY_CELL_M)}`;
  if (survey.sampledPostcodes.get(sample)) return [];
  survey.sampledPostcodes.set(sample, true);
  return [{ kind: 'postcode', importance: 0.2, name: postcode, at, city, country }];
}

export function surveyBoundary(survey: Survey, tags: Tags, geometry: Geometry): void {
  if (!geometry.type.endsWith('Polygon')) return;
  const isPostal = tags.boundary === 'postal_code';
  if (!isPostal && tags.boundary !== 'administrative') return;
  survey.boundaries.push({
    ...toOutline(linesOf(geometry)),
    name: isPostal ? undefined : tags.name,
    level: Number(tags.admin_level) || 99,
    postcode: tags.postal_code,
    country: (tags['ISO3166-1'] ?? tags['ISO3166-2'])?.slice(0, 2),
  });
}

/** Towns that addresses name, but whose own point lies outside the extract. */
export function townsWithoutPoint({ localities, cities }: Survey): Piece[] {
  const known = new Set(localities.flatMap(({ name, otherNames }) => [name, ...Object.values(otherNames)]));
  return [...Map.groupBy(cities.values(), ({ leader }) => leader)].flatMap(([name, votes]) => {
    const addresses = votes.reduce((sum, { lead }) => sum + lead, 0);
    if (known.has(name) || (known.size > 0 && addresses < ADDRESSES_OF_A_TOWN)) return [];
    const points = votes.map(({ at }) => at);
    return { kind: 'locality', importance: 0.6, name, city: name, at: nearestOf(points, middleOf(points)) };
  });
}
