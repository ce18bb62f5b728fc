import type pg from 'pg';
import { shapeCopy } from '../map/shapes.ts';
import { middleOf, toLatLng, type Point } from '../mercator.ts';
import { CONTEXT_MARK } from '../terms.ts';
import { mostCommon } from './gather.ts';
import type { Survey } from './survey.ts';

export const REGION_TABLES = ['geo_places', 'geo_words', 'geo_addresses', 'geo_spots', shapeCopy.table];

/**
 * Runs a change to the gazetteer in one transaction, after any other that is under way. Readers see
 * the old regions until it commits, and for good if it fails.
 */
export async function changeGazetteer<Result>(
  pool: pg.Pool,
  change: (client: pg.ClientBase) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`
      BEGIN;
      SET LOCAL statement_timeout = 0;
      SET LOCAL idle_in_transaction_session_timeout = 0;
      SET LOCAL work_mem = '64MB';
      SELECT pg_advisory_xact_lock(hashtext('gazetteer'))`);
    const result = await change(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, even in the middle of a COPY.
    client.release(true);
    throw error;
  }
}

/** Says whether there was such a region. */
export async function deleteRegion(client: pg.ClientBase, name: string): Promise<boolean> {
  const { rows } = await client.query<{ id: number }>(
    'DELETE FROM geo_regions WHERE lower(name) = lower($1) RETURNING id',
    [name],
  );
  for (const { id } of rows) {
    for (const table of REGION_TABLES) await client.query(`DELETE FROM ${table} WHERE region_id = $1`, [id]);
  }
  return rows.length > 0;
}

export async function createRegion(client: pg.ClientBase, name: string): Promise<number> {
  const { rows } = await client.query<{ id: number }>(
    'INSERT INTO geo_regions (name) VALUES ($1) RETURNING id',
    [name],
  );
  return rows[0]!.id;
}

export async function recordExtent(client: pg.ClientBase, regionId: number, survey: Survey): Promise<void> {
  const box = Number.isFinite(survey.box[0]) ? survey.box : survey.boxOfAll;
  const corners = [box.slice(0, 2), box.slice(2)] as Point[];
  const [largest] = survey.localities
    .filter(({ standsAlone }) => standsAlone)
    .sort((a, b) => b.radiusM - a.radiusM || b.population - a.population);
  const points = [...corners, largest?.at ?? middleOf(corners)].map(toLatLng);
  const country = mostCommon([...survey.countries.values()].map(({ leader }) => leader));
  await client.query(
    `UPDATE geo_regions
     SET (country, south, west, north, east, centre_lat, centre_lng) = ($2, $3, $4, $5, $6, $7, $8)
     WHERE id = $1`,
    [regionId, country, ...points.flatMap(({ lat, lng }) => [lat, lng])],
  );
}

export async function indexWords(client: pg.ClientBase, regionId: number): Promise<void> {
  await client.query(
    `INSERT INTO geo_words (word, region_id, in_names, in_context)
     SELECT ltrim(term, $2) COLLATE "C", $1,
            coalesce(sum(places) FILTER (WHERE NOT starts_with(term, $2)), 0),
            coalesce(sum(places) FILTER (WHERE starts_with(term, $2)), 0)
     FROM (SELECT term, count(*) AS places
           FROM (SELECT unnest(tsvector_to_array(terms)) AS term FROM geo_places WHERE region_id = $1) AS used
           GROUP BY term OFFSET 0) AS counted
     WHERE ltrim(term, $2) ~ '^[a-z0-9]'
     GROUP BY 1 ORDER BY 1`,
    [regionId, CONTEXT_MARK],
  );
  // New GIN entries wait in a list that every search would have to read through.
  await client.query(`SELECT gin_clean_pending_list('geo_places_terms')`);
}
