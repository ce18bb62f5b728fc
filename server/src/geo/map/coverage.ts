import type { Coverage } from '@cab/core/map/endpoints';
import type pg from 'pg';

export async function readCoverage(pool: pg.Pool): Promise<Coverage> {
  const { rows } = await pool.query<Coverage>({
    name: 'map-coverage',
    text: `
      SELECT left(md5(coalesce(string_agg(id || ' ' || extract(epoch FROM imported_at), ',' ORDER BY id), '')), 12)
               AS version,
             coalesce(json_agg(json_build_object(
               'name', name,
               'bounds', ARRAY[west, south, east, north],
               'centre', json_build_object('lat', centre_lat, 'lng', centre_lng),
               'country', country) ORDER BY id), '[]') AS regions
      FROM geo_regions
      -- A region loaded from a CSV of places has no streets to draw.
      WHERE (SELECT true FROM geo_shapes WHERE region_id = id AND layer = 'road' LIMIT 1)`,
  });
  return rows[0]!;
}
