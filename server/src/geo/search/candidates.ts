import type { LatLng } from '@cab/core/geo/schema';
import type pg from 'pg';
import type { StoredPlace } from '../describe.ts';
import { cellTermsAround, PROMINENT_TERM } from '../terms.ts';
import { MOST_LISTED, MOST_READ, preferences, type Query } from './queries.ts';
import { DISTANCE_COST, IMPORTANCE_SHARE, NEARBY_KM } from './score.ts';
import type { Token } from './tokens.ts';

export interface House extends LatLng {
  houseNumber: string;
  postcode: string | null;
  city: string | null;
}

export interface Candidate extends StoredPlace {
  id: string;
  importance: number;
  spellings: string;
  context: string;
  /** The street's houses whose digits were asked for. */
  houses: House[] | null;
}

const MOST_KEPT = 80;
const KM_PER_DEGREE = 111.2;

const HOUSES = `SELECT lat, lng, house_number AS "houseNumber", postcode, city FROM geo_addresses
                WHERE (region_id, street_id) = (place.region_id, place.id) AND digits = ANY ($2)`;
const KM_AWAY = `(point(0, 0) <-> point(lat - $3, (lng - $4) * cos(radians($3)))) * ${KM_PER_DEGREE}`;
const STANDING = `importance * ${IMPORTANCE_SHARE} - length(name) / 300::float8
                  - coalesce(ln(1 + ${KM_AWAY} / ${NEARBY_KM}) * ${DISTANCE_COST}, 0)`;

/** Runs the queries and keeps the likeliest matches by a rough form of the score. */
export async function fetchCandidates(
  pool: pg.Pool,
  queries: Query[],
  tokens: Token[],
  digits: number[],
  near?: LatLng,
): Promise<Candidate[]> {
  const asked = queries.filter(({ size }) => size > 0);
  if (asked.length === 0) return [];
  const values: unknown[] = [
    asked.map(({ text }) => text),
    digits,
    near?.lat,
    near?.lng,
    asked.map(({ size }) => size <= MOST_LISTED || !near),
    near ? cellTermsAround(near).map((cells) => cells.join('|')) : [],
  ];
  const matched = preferences(tokens).map(
    ({ text, share }) => `(terms @@ $${values.push(text)}::tsquery)::integer * ${share}::float8`,
  );
  if (digits.length > 0) matched.push(`(SELECT count(*) FROM (${HOUSES} LIMIT 1) AS house) * 0.2::float8`);
  const { rows } = await pool.query<Candidate>(
    `SELECT lat, lng, importance, kind, name, street, house_number AS "houseNumber", district, city, country,
            spellings, context, region_id || '/' || id AS id,
            (SELECT json_agg(house) FROM (${HOUSES}) AS house) AS houses
     FROM (
       SELECT * FROM (
         SELECT DISTINCT ON (region_id, id) found.*
         FROM unnest($1::tsquery[], $5::boolean[]) AS asked (query, everywhere),
              geo_matches(query, everywhere, '''${PROMINENT_TERM}''', $6, ${MOST_READ}) AS found
       ) AS place
       ORDER BY ${matched.join(' + ')} + ${STANDING} DESC LIMIT ${MOST_KEPT}
     ) AS place`,
    values,
  );
  return rows;
}
