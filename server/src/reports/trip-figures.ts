// The SQL that every report shares, so that their totals agree. Money is summed as `numeric`, exactly.
import type { Period, Takings, TripFigures } from '@cab/core/reports/schema';
import { endOfDay, startOfDay } from '@cab/core/time/calendar';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { DB } from '../db/schema.ts';
import type { Work } from '../live/work.ts';

export type ReportScope = Pick<Work, 'tx' | 'companyId' | 'company' | 'now'>;
type Trips<Row> = SelectQueryBuilder<DB, 'trips', Row>;

export const NO_TRIPS: TripFigures = {
  completedTrips: 0,
  cancelledTrips: 0,
  distanceKm: 0,
  onTripMinutes: 0,
  averageTripMinutes: 0,
  punctualTrips: 0,
  unpricedTrips: 0,
  takings: { cash: 0, card: 0, account: 0, unspecified: 0, total: 0 },
};

const COMPLETED = sql`state = 'completed'`;

/** A trip that belongs on a statement. */
export const CHARGED = sql<boolean>`(${COMPLETED} or fare > 0)`;

function faresWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(fare) filter (where ${condition}), 0)`;
}

export const TAKINGS: Record<keyof Takings, RawBuilder<number>> = {
  cash: faresWhere(sql`payment = 'cash'`),
  card: faresWhere(sql`payment = 'card'`),
  account: faresWhere(sql`payment = 'account'`),
  unspecified: faresWhere(sql`payment is null`),
  total: faresWhere(sql`true`),
};

/** The trips that ended or were cancelled on these days of the company's calendar. */
export function finishedTrips({ tx, companyId, company }: ReportScope, { from, to }: Period): Trips<object> {
  return tx
    .selectFrom('trips')
    .where('companyId', '=', companyId)
    .where('finishedAt', '>=', startOfDay(from, company.timezone))
    .where('finishedAt', '<', endOfDay(to, company.timezone));
}

/** The figures of these trips, to be grouped or not. */
export function figuresOf({ company }: ReportScope, trips: Trips<object>): Trips<TripFigures> {
  const completed = sql<number>`count(*) filter (where ${COMPLETED})`;
  const minutes = sql`extract(epoch from sum(finished_at - started_at) filter (where ${COMPLETED})) / 60`;
  const punctual = sql`least(arrived_at, started_at) - scheduled_at <= make_interval(mins => ${company.lateAfterMinutes})`;
  return trips.select([
    completed.as('completedTrips'),
    sql<number>`count(*) - ${completed}`.as('cancelledTrips'),
    sql<number>`coalesce(round(sum(distance_km) filter (where ${COMPLETED})::numeric, 3), 0)`.as(
      'distanceKm',
    ),
    sql<number>`coalesce(round(${minutes}, 2), 0)`.as('onTripMinutes'),
    sql<number>`coalesce(round(${minutes} / nullif(${completed}, 0), 2), 0)`.as('averageTripMinutes'),
    sql<number>`count(*) filter (where ${COMPLETED} and ${punctual})`.as('punctualTrips'),
    sql<number>`count(*) filter (where fare is null and ${COMPLETED})`.as('unpricedTrips'),
    jsonBuildObject(TAKINGS).as('takings'),
  ]);
}
