import { type RawBuilder, sql } from 'kysely';
import type { Queries } from '../db/database.ts';

const POINTS_AT_ONCE = 50_000;
const DRIVERS_AT_ONCE = 200;

interface Holder {
  companyId: string;
  driverId: string;
  deleted: boolean;
}

// Hops from each driver to the next in the index, where `distinct` would read every point.
async function driversWithPoints(queries: Queries): Promise<Holder[]> {
  const { rows } = await sql<Holder>`
    with recursive holders as (
      (select company_id, driver_id from location_points order by 1, 2 limit 1)
      union all
      select next.* from holders, lateral (
        select company_id, driver_id from location_points
        where (company_id, driver_id) > (holders.company_id, holders.driver_id) order by 1, 2 limit 1
      ) next
    )
    select h.*, d.id is null as deleted
    from holders h left join drivers d on d.company_id = h.company_id and d.id = h.driver_id`.execute(
    queries,
  );
  return rows;
}

async function deletePoints(
  queries: Queries,
  holders: Holder[],
  which: RawBuilder<unknown>,
): Promise<number> {
  let total = 0;
  for (let from = 0; from < holders.length;) {
    const some = holders.slice(from, from + DRIVERS_AT_ONCE);
    const { numAffectedRows } = await sql`
      delete from location_points where ctid = any(array(
        select point.ctid
        from unnest(${some.map((h) => h.companyId)}::uuid[], ${some.map((h) => h.driverId)}::uuid[]) h (company, driver),
          lateral (
            select ctid from location_points where company_id = h.company and driver_id = h.driver and ${which}
            limit ${POINTS_AT_ONCE}
          ) point
        limit ${POINTS_AT_ONCE}
      ))`.execute(queries);
    total += Number(numAffectedRows);
    if (Number(numAffectedRows) < POINTS_AT_ONCE) from += DRIVERS_AT_ONCE;
  }
  return total;
}

/**
 * Deletes the points on no trip that are older than `before`, last positions as old, and all points of deleted drivers
 * and companies. Gives the number of points. Each statement is short, so pass queries outside a transaction.
 */
export async function purgeOffTripPoints(queries: Queries, before: string): Promise<number> {
  await queries
    .updateTable('driverPositions')
    .set({
      lastLat: null,
      lastLng: null,
      lastSpeedKmh: null,
      lastHeadingDeg: null,
      lastPlace: null,
      lastFixAt: null,
    })
    // Waiting for one position while holding another could deadlock, so a locked one is left to the next run.
    .where(
      sql<boolean>`(company_id, driver_id) in (
        select company_id, driver_id from driver_positions where last_fix_at < ${before} for no key update skip locked
      )`,
    )
    .execute();
  const holders = await driversWithPoints(queries);
  const deleted = holders.filter((holder) => holder.deleted);
  const orphans = await deletePoints(queries, deleted, sql`true`);
  return orphans + (await deletePoints(queries, holders, sql`trip_id is null and recorded_at < ${before}`));
}
