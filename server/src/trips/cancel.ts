import { notBefore } from '@cab/core/duty/duty';
import type { Cancellation } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import type { Work } from '../live/work.ts';
import { releaseDriver } from './release-driver.ts';
import { measured } from './remeasure.ts';
import { saveTrips, type TripChange } from './save-trips.ts';
import { lockTrip, requireState } from './trip-locks.ts';

/** Frees a locked trip's driver, and gives the change to save. A quoted fare goes, so that takings count only fees. */
export async function cancelling(work: Work, before: Trip, how: Partial<Cancellation>): Promise<TripChange> {
  requireState(before, 'cancel');
  const { fee: fare = null, payment = before.payment } = how;
  const note = how.reason || null;
  const at = notBefore(work.now, before.startedAt);
  const after = await measured(work, {
    ...before,
    state: 'cancelled',
    cancelledAt: at,
    cancelReason: note,
    fare,
    payment,
  });
  await releaseDriver(work, before);
  return {
    before,
    after,
    events: [{ type: 'trip_cancelled', at, note, changes: changesBetween(before, after) }],
  };
}

export async function cancel(work: Work, id: string, how: Partial<Cancellation>): Promise<Trip> {
  const { trip, following } = await lockTrip(work, id, how);
  const changes: [TripChange, ...TripChange[]] = [await cancelling(work, trip, how)];
  for (const later of following) changes.push(await cancelling(work, later, { reason: how.reason }));
  const [saved] = await saveTrips(work, changes);
  return saved;
}
