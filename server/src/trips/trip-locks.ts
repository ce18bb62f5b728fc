import { notFound, Refusal } from '@cab/core/api/problem';
import type { SeriesScope } from '@cab/core/trips/endpoints';
import { type OfficeAction, officeMay, stateProblems } from '@cab/core/trips/office-actions';
import type { Trip } from '@cab/core/trips/schema';
import { type Expression, sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import { selectTrips, type TripQuery } from './trip-queries.ts';

type MaybeId = string | null | undefined;

/** In order of id, so that two desks swapping two drivers' trips never wait for each other. */
async function lockInOrder(
  { tx, companyId }: Scope,
  ids: MaybeId[] | Expression<unknown>,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from drivers where company_id = ${companyId} and id = any(${ids})
    order by id for no key update`.execute(tx);
  return rows.map(({ id }) => id);
}

export async function lockDrivers(scope: Scope, ids: MaybeId[]): Promise<void> {
  if (ids.some(Boolean)) await lockInOrder(scope, [...new Set(ids)]);
}

/** Locks the drivers of these trips and the one they may go to, then the trips, and gives the trips. */
export async function lockTrips(scope: Scope, trips: TripQuery, newDriverId?: MaybeId): Promise<Trip[]> {
  await sql`savepoint locking`.execute(scope.tx);
  const theirs = sql`array(${trips.clearSelect().select('driverId')}) || ${newDriverId ?? null}::uuid`;
  for (;;) {
    const driverIds = new Set([null, ...(await lockInOrder(scope, theirs))]);
    const locked = await trips.orderBy('id').forNoKeyUpdate().execute();
    if (locked.every((trip) => driverIds.has(trip.driverId))) return locked;
    // A trip went to another driver meanwhile. Taking that lock now would be out of order, so let go of all.
    await sql`rollback to locking`.execute(scope.tx);
  }
}

/** Locks a trip and, if the scope says so, those of its series that follow it and have not started. */
export async function lockTrip(
  work: Scope,
  id: string,
  { scope, driverId }: { scope?: SeriesScope; driverId?: MaybeId } = {},
): Promise<{ trip: Trip; following: Trip[] }> {
  let wanted = selectTrips(work).where('id', '=', id);
  const first = scope === 'following' ? await wanted.executeTakeFirst() : undefined;
  if (first?.seriesId) {
    wanted = selectTrips(work)
      .where('seriesId', '=', first.seriesId)
      .where((is) => is('id', '=', id).or('scheduledAt', '>', first.scheduledAt));
  }
  const locked = await lockTrips(work, wanted, driverId);
  const trip = locked.find((each) => each.id === id);
  if (!trip) throw notFound('trip');
  return { trip, following: locked.filter((each) => each !== trip && officeMay('assign', each.state)) };
}

export function requireState(trip: Trip, action: OfficeAction): void {
  if (!officeMay(action, trip.state)) throw new Refusal(stateProblems[trip.state]);
}
