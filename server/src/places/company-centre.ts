import type { LatLng } from '@cab/core/geo/schema';
import { sql } from 'kysely';
import type { Scope } from '../db/database.ts';

const SAMPLE = sql.lit(50);

/**
 * The middle of the company's latest pickups; failing those, of its cars, of its saved places, or of the
 * first region imported for its country. A median, so that one far-off job doesn't move it.
 */
export async function whereCompanyWorks(
  { tx, companyId }: Scope,
  country: string,
): Promise<LatLng | undefined> {
  const sources = [
    sql`select pickup_lat, pickup_lng from trips where company_id = ${companyId}
        order by scheduled_at desc limit ${SAMPLE}`,
    sql`select last_lat, last_lng from driver_positions where company_id = ${companyId} limit ${SAMPLE}`,
    sql`select lat, lng from saved_places where company_id = ${companyId} limit ${SAMPLE}`,
    sql`select centre_lat, centre_lng from geo_regions where country = ${country} order by id limit 1`,
  ];
  const medians = sources.map(
    (source) => sql`(
      select json_build_object('lat', percentile_disc(0.5) within group (order by lat),
                               'lng', percentile_disc(0.5) within group (order by lng))
      from (${source}) as sample (lat, lng) having count(lat) > 0)`,
  );
  const { rows } = await sql<{
    centre: LatLng | null;
  }>`select coalesce(${sql.join(medians)}) as centre`.execute(tx);
  return rows[0]?.centre ?? undefined;
}
