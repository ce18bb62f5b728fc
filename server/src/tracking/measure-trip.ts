import { limits } from '@cab/core/api/limits';
import { measureRoute } from '@cab/core/tracking/distance';
import type { Trip } from '@cab/core/trips/schema';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import { lockPosition } from './positions.ts';

type TripTimes = Pick<Trip, 'id' | 'driverId' | 'startedAt' | 'endedAt' | 'cancelledAt'>;

/** Whether a point is by the trip's own driver, between its Start and its End or cancel. */
export function duringTrip({ driverId, startedAt, endedAt, cancelledAt }: TripTimes): RawBuilder<boolean> {
  // A fix that arrived before the End was taken before it, whatever the phone's clock said.
  return sql`(driver_id = ${driverId} and recorded_at >= ${startedAt}
    and least(recorded_at, received_at) <= ${endedAt ?? cancelledAt ?? 'infinity'})`;
}

/** A trip's distance in kilometres. To close a trip, lock its driver and pass it with its `endedAt` or `cancelledAt`. */
export async function measureTrip(scope: Scope, trip: TripTimes): Promise<number> {
  const { tx, companyId } = scope;
  if (!trip.driverId || !trip.startedAt) return 0;
  // Fixes that are being written either commit before this reads them, or find the trip closed and measure it again.
  if (trip.endedAt ?? trip.cancelledAt) await lockPosition(scope, trip.driverId);
  const points = await tx
    .selectFrom('locationPoints')
    .select(['lat', 'lng', 'speedKmh', 'recordedAt'])
    .where((is) => is.and({ companyId, tripId: trip.id }))
    .where(duringTrip(trip))
    .orderBy('recordedAt')
    .orderBy('clientId')
    .limit(limits.pointsPerRoute)
    .execute();
  return measureRoute(points).km;
}
