import type { Output } from '@cab/core/api/endpoint';
import type { DriverFigures, Period, reportDrivers } from '@cab/core/reports/schema';
import { sql } from 'kysely';
import type { Work } from '../live/work.ts';
import { dutyMinutes } from './duty-minutes.ts';
import { figuresOf, finishedTrips, NO_TRIPS } from './trip-figures.ts';

/** Each driver who had a trip or was on duty, by name, archived or not; then the trips that had no driver. */
export async function figuresByDriver(work: Work, period: Period): Promise<Output<typeof reportDrivers>> {
  const groups = await figuresOf(work, finishedTrips(work, period))
    .select(sql<string | null>`case grouping(driver_id) when 1 then 'all' else driver_id::text end`.as('of'))
    .groupBy(sql`rollup (driver_id)`)
    .execute();
  const trips = new Map(groups.map(({ of, ...figures }) => [of, figures]));
  const drivers = await work.tx
    .selectFrom('drivers')
    .select([
      'id as driverId',
      'name as driverName',
      'archived',
      dutyMinutes(work, period).as('onDutyMinutes'),
    ])
    .where('companyId', '=', work.companyId)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();

  const items: DriverFigures[] = [
    ...drivers,
    { driverId: null, driverName: null, archived: false, onDutyMinutes: 0 },
  ]
    .filter(({ driverId, onDutyMinutes }) => trips.has(driverId) || onDutyMinutes >= 1)
    .map((driver) => ({ ...driver, ...(trips.get(driver.driverId) ?? NO_TRIPS) }));
  const onDutyMinutes = Math.round(100 * items.reduce((sum, item) => sum + item.onDutyMinutes, 0)) / 100;
  return { items, nextCursor: null, totals: { ...(trips.get('all') ?? NO_TRIPS), onDutyMinutes } };
}
