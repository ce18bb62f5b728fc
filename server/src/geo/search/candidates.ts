import type { LatLng } from '@cab/core/geo/schema';
import type pg from 'pg';
import type { StoredPlace } from '../describe.ts';
import { MOST_READ, preferences } from './queries.ts';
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

const KEPT_PER_QUERY = 40;
const KEPT_IN_ALL = 80;
const KM_PER_DEGREE = 111.2;

/** Runs the queries and keeps the likeliest matches by a rough form of the score. */
export async function fetchCandidates(
  pool: pg.Pool,
  queries: string[],
  tokens: Token[],
  digits: number[],
  near?: LatLng,
): Promise<Candidate[]> {
  if (queries.length === 0) return [];
  const values: unknown[] = [queries, digits, near?.lat, near?.lng];
  const matched = preferences(tokens).map(
    ({ text, share }) => `(terms @@ $${values.push(text)}::tsquery)::integer * ${share}::float8`,
  );
  const { rows } = await pool.query<Candidate>(
    `SELECT lat, lng, importance, kind, name, street, house_number AS "houseNumber", district, city, country,
            spellings, context, region_id || '/' || id AS id,
            (SELECT json_agg(house)
             FROM (SELECT lat, lng, house_number AS "houseNumber", postcode, city FROM geo_addresses
                   WHERE (region_id, street_id) = (place.region_id, place.id) AND digits = ANY ($2)) AS house
            ) AS houses
     FROM (
       SELECT DISTINCT ON (rough, region_id, id) found.*
       FROM unnest($1::tsquery[]) AS query, LATERAL (
         SELECT *, ${matched.join(' + ')} + importance * ${IMPORTANCE_SHARE} - length(name) / 300::float8
                - coalesce(ln(1 + (point(0, 0) <-> point(lat - $3, (lng - $4) * cos(radians($3))))
                              * ${KM_PER_DEGREE / NEARBY_KM}) * ${DISTANCE_COST}, 0) AS rough
         FROM geo_matches(query, ${MOST_READ}) ORDER BY rough DESC LIMIT ${KEPT_PER_QUERY}
       ) AS found
       ORDER BY rough DESC, region_id, id LIMIT ${KEPT_IN_ALL}
     ) AS place`,
    values,
  );
  return rows;
}
