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

/**
 * The figures of these trips, to be grouped by `key` or not. Trips that are alike are summed first, so that the many
 * conditions are tried once for each kind and not for each trip.
 */
export function figuresOf(
  { tx, company }: ReportScope,
  trips: Trips<object>,
  key = sql`null::int`,
): SelectQueryBuilder<DB, never, TripFigures> {
  const punctual = sql`least(arrived_at, started_at) - scheduled_at <= make_interval(mins => ${company.lateAfterMinutes})`;
  const kinds = trips
    .select([key.as('key'), 'state', 'payment'])
    .select([
      sql`count(*)`.as('trips'),
      sql`count(*) - count(fare)`.as('unpriced'),
      sql`count(*) filter (where ${punctual})`.as('punctual'),
      sql`sum(fare)`.as('fare'),
      sql`sum(distance_km)`.as('km'),
      sql`sum(finished_at - started_at)`.as('time'),
    ])
    .groupBy(['key', 'state', 'payment']);
  const ofCompleted = (column: string): RawBuilder<number> =>
    sql`coalesce(sum(${sql.id(column)}) filter (where ${COMPLETED}), '0')`;
  const completed = ofCompleted('trips');
  const minutes = sql`extract(epoch from ${ofCompleted('time')}) / 60`;
  return tx
    .selectFrom(kinds.as('kinds'))
    .select([
      completed.as('completedTrips'),
      sql<number>`coalesce(sum(trips), 0) - ${completed}`.as('cancelledTrips'),
      sql<number>`round(${ofCompleted('km')}::numeric, 3)`.as('distanceKm'),
      sql<number>`round(${minutes}, 2)`.as('onTripMinutes'),
      sql<number>`coalesce(round(${minutes} / nullif(${completed}, 0), 2), 0)`.as('averageTripMinutes'),
      ofCompleted('punctual').as('punctualTrips'),
      ofCompleted('unpriced').as('unpricedTrips'),
      jsonBuildObject(TAKINGS).as('takings'),
    ]);
}

/** With PostgreSQL's default of 4 MB, a large firm's month is sorted on disk where it could be hashed. */
export async function allowMemory({ tx }: ReportScope): Promise<void> {
  await sql`set local work_mem = '32MB'`.execute(tx);
}
