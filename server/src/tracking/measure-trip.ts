import { limits } from '@cab/core/api/limits';
import type { Member } from '@cab/core/staff/schema';
import { toInstant } from '@cab/core/time/calendar';
import { measureRoute } from '@cab/core/tracking/distance';
import { CLOCK_TOLERANCE_MS } from '@cab/core/tracking/fix-rules';
import type { Trip } from '@cab/core/trips/schema';
import { type RawBuilder, sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import { lockPosition } from './positions.ts';

type TripTimes = Pick<Trip, 'id' | 'driverId' | 'startedAt' | 'endedAt' | 'cancelledAt'>;

/**
 * Whether a point that names this trip is part of its route. Where the driver's own tap is the bound, so is their
 * phone's word for which fixes belong. Where the office set a bound, or the trip had an earlier attempt, time decides.
 */
export function duringTrip(companyId: string, trip: TripTimes, officeIsClosing = false): RawBuilder<boolean> {
  const { id, driverId, startedAt, endedAt, cancelledAt } = trip;
  const happened = (what: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`exists (select from events where company_id = ${companyId} and trip_id = ${id} and (${what}))`;
  const startedByDriver = happened(sql`type = 'trip_started' and not by_office`);
  const triedBefore = happened(
    sql`type = 'start_undone' or type = 'trip_unassigned' and driver_id = ${driverId}`,
  );
  const endedByOffice = happened(sql`type = 'trip_ended' and by_office`);
  // The End of a phone with a fast clock was brought back to the server's time, and its fixes were not.
  const lastFixAt = endedAt && !officeIsClosing ? toInstant(Date.parse(endedAt) + CLOCK_TOLERANCE_MS) : null;
  return sql`(driver_id = ${driverId}
    and (recorded_at >= ${startedAt} or ${startedByDriver} and not ${triedBefore})
    and (least(recorded_at, received_at) <= ${endedAt ?? cancelledAt ?? 'infinity'}
      or recorded_at <= ${lastFixAt} and not ${endedByOffice}))`;
}

/** A trip's distance in kilometres. To close a trip, lock its driver and pass it with its `endedAt` or `cancelledAt`. */
export async function measureTrip(scope: Scope & { actor?: Member }, trip: TripTimes): Promise<number> {
  const { tx, companyId } = scope;
  if (!trip.driverId || !trip.startedAt) return 0;
  // Fixes that are being written either commit before this reads them, or find the trip closed and measure it again.
  if (trip.endedAt ?? trip.cancelledAt) await lockPosition(scope, trip.driverId);
  const points = await tx
    .selectFrom('locationPoints')
    .select(['lat', 'lng', 'speedKmh', 'recordedAt'])
    .where((is) => is.and({ companyId, tripId: trip.id }))
    .where(duringTrip(companyId, trip, scope.actor?.driverId === null))
    .orderBy('recordedAt')
    .orderBy('clientId')
    .limit(limits.pointsPerRoute)
    .execute();
  return measureRoute(points).km;
}
