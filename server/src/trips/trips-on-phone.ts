import { limits } from '@cab/core/api/limits';
import type { Trip } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import type { Queries } from '../db/database.ts';
import { IS_HELD, TRIP_COLUMNS } from './trip-queries.ts';

/**
 * Each driver's assigned and started trips, by time. Of very many, as year-long series make, a phone gets those
 * nearest to now, since it fetches them again at each change.
 */
export async function tripsOnPhones(
  queries: Queries,
  drivers: { companyId: string; driverId: string; now: number }[],
): Promise<Trip[][]> {
  const asked = new Map(
    drivers.map(({ companyId, driverId, now }) => [
      companyId + driverId,
      { company: companyId, driver: driverId, at: new Date(now) },
    ]),
  );
  const held = sql`select * from trips where company_id = company and driver_id = driver and ${IS_HELD}`;
  const { rows } = await sql<Trip>`
    select ${sql.join(TRIP_COLUMNS.map((column) => sql.ref(column)))}
    from json_to_recordset(${JSON.stringify([...asked.values()])}) asked (company uuid, driver uuid, at timestamptz),
    lateral (
      (${held} and state = 'started' limit 1)
      union (${held} and scheduled_at >= at order by scheduled_at, id limit ${limits.tripsOnPhone.toCome})
      union (${held} and scheduled_at < at order by scheduled_at desc, id desc limit ${limits.tripsOnPhone.overdue})
    ) near
    order by scheduled_at, id`.execute(queries);
  const byDriver = Map.groupBy(rows, ({ companyId, driverId }) => companyId + driverId);
  return drivers.map(({ companyId, driverId }) => byDriver.get(companyId + driverId) ?? []);
}
