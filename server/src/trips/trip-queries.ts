import { limits } from '@cab/core/api/limits';
import { notFound } from '@cab/core/api/problem';
import { type TripEvent, tripEvent } from '@cab/core/trips/events';
import { type Trip, trip } from '@cab/core/trips/schema';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import type { Scope } from '../db/database.ts';
import type { DB } from '../db/schema.ts';
import type { Work } from '../live/work.ts';

export const TRIP_COLUMNS = trip.keyof().options;
export type TripQuery = SelectQueryBuilder<DB, 'trips', Trip>;

/** A trip that a driver has yet to finish. */
export const IS_HELD = sql<SqlBool>`trips.state in ('assigned', 'started')`;

/** A company's trips as the API gives them. */
export function selectTrips({ tx, companyId }: Scope): TripQuery {
  return tx.selectFrom('trips').select(TRIP_COLUMNS).where('trips.companyId', '=', companyId);
}

export function tripsById(scope: Scope, ids: string[]): TripQuery {
  return selectTrips(scope).where('id', '=', anyOf(ids));
}

/** A driver's assigned and started trips, by time. */
export function openTripsOf(scope: Scope, driverId: string): Promise<Trip[]> {
  return selectTrips(scope)
    .where('driverId', '=', driverId)
    .where(IS_HELD)
    .orderBy('scheduledAt')
    .orderBy('id')
    .execute();
}

/** A trip that the caller may read: any for the office, and their own for a driver. */
export async function readTrip(work: Work, id: string): Promise<Trip> {
  const found = await selectTrips(work).where('id', '=', id).executeTakeFirst();
  const { driverId } = work.actor;
  if (!found || (driverId && found.driverId !== driverId)) throw notFound('trip');
  return found;
}

export function selectEvents({ tx, companyId }: Scope): SelectQueryBuilder<DB, 'events', TripEvent> {
  return tx
    .selectFrom('events')
    .select(tripEvent.keyof().options.map((column) => `events.${column}` as const))
    .where('events.companyId', '=', companyId)
    .$castTo<TripEvent>();
}

/** What other drivers did or said about a trip is between them and the office. */
export function concernsDriver(event: TripEvent, driverId: string): boolean {
  return event.driverId === null || event.driverId === driverId;
}

export async function readTimeline(work: Work, id: string): Promise<TripEvent[]> {
  await readTrip(work, id);
  const latest = await selectEvents(work)
    .where('tripId', '=', id)
    .orderBy('ordinal', 'desc')
    .limit(limits.timelineLines)
    .execute();
  const events = latest.reverse().sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const { driverId } = work.actor;
  return driverId ? events.filter((event) => concernsDriver(event, driverId)) : events;
}
