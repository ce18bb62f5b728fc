import type { Output } from '@cab/core/api/endpoint';
import type { DriverFigures, Period, reportDrivers, TripFigures } from '@cab/core/reports/schema';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { dutyMinutes } from './duty-minutes.ts';
import { allowMemory, figuresOf, finishedTrips, NO_TRIPS, type ReportScope } from './trip-figures.ts';

type DutyFigures = Omit<DriverFigures, keyof TripFigures>;

/** By driver id, with null for the trips that had none and `all` for the total. */
async function tripsByDriver(work: ReportScope, period: Period): Promise<Map<string | null, TripFigures>> {
  await allowMemory(work);
  const groups = await figuresOf(work, finishedTrips(work, period), sql`driver_id`)
    .select(sql<string | null>`case grouping(key) when 1 then 'all' else key::text end`.as('of'))
    .groupBy(sql`rollup (key)`)
    .execute();
  return new Map(groups.map(({ of, ...figures }) => [of, figures]));
}

function dutyByDriver(work: ReportScope, period: Period): Promise<DutyFigures[]> {
  return work.tx
    .selectFrom('drivers')
    .select(['id as driverId', 'name as driverName', 'archived'])
    .select(dutyMinutes(work, period).as('onDutyMinutes'))
    .where('companyId', '=', work.companyId)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

/** Each driver who had a trip or was on duty, by name, archived or not; then the trips that had no driver. */
export async function figuresByDriver(
  database: Database,
  { company, now }: Pick<ReportScope, 'company' | 'now'>,
  period: Period,
): Promise<Output<typeof reportDrivers>> {
  // In a large firm the two halves take about as long, so each gets a connection.
  const read = <T>(half: (work: ReportScope, days: Period) => Promise<T>): Promise<T> =>
    database.inCompany(company.id, (tx) => half({ tx, companyId: company.id, company, now }, period));
  const [trips, drivers] = await Promise.all([read(tripsByDriver), read(dutyByDriver)]);

  const items: DriverFigures[] = [
    ...drivers,
    { driverId: null, driverName: null, archived: false, onDutyMinutes: 0 },
  ]
    .filter(({ driverId, onDutyMinutes }) => trips.has(driverId) || onDutyMinutes >= 1)
    .map((driver) => ({ ...driver, ...(trips.get(driver.driverId) ?? NO_TRIPS) }));
  const onDutyMinutes = Math.round(100 * items.reduce((sum, item) => sum + item.onDutyMinutes, 0)) / 100;
  return { items, nextCursor: null, totals: { ...(trips.get('all') ?? NO_TRIPS), onDutyMinutes } };
}
