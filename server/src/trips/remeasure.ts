import type { Trip } from '@cab/core/trips/schema';
import type { Scope } from '../db/database.ts';
import type { CompanyWork } from '../live/work.ts';
import { measureTrip } from '../tracking/measure-trip.ts';
import { storeTrips } from './save-trips.ts';
import { selectTrips } from './trip-queries.ts';

/** A trip with the distance that its times now enclose. */
export async function measured(scope: Scope, trip: Trip): Promise<Trip> {
  return { ...trip, distanceKm: await measureTrip(scope, trip) };
}

/** After late points. The caller holds the lock of the trip's driver. */
export async function remeasureTrip(work: CompanyWork, tripId: string): Promise<void> {
  const before = await selectTrips(work).where('id', '=', tripId).executeTakeFirstOrThrow();
  const after = await measured(work, { ...before, updatedAt: work.now });
  if (after.distanceKm !== before.distanceKm) await storeTrips(work, [{ before, after }]);
}
