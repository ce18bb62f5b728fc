import type { Output } from '@cab/core/api/endpoint';
import type { Removal } from '@cab/core/api/fields';
import type { previewDriverRemoval } from '@cab/core/fleet/drivers';
import type { Scope } from '../db/database.ts';
import { hasTrips } from '../db/directories.ts';
import { getDriver } from '../fleet/driver-queries.ts';
import { lockIdleDriver } from '../fleet/driver-status.ts';
import { retireDriver } from '../fleet/drivers.ts';
import type { Work } from '../live/work.ts';
import { loadNamedRecords } from './named-records.ts';
import { eventsOfEdit, revise } from './revise.ts';
import { saveTrips } from './save-trips.ts';
import { openTripsOf, selectEvents } from './trip-queries.ts';

/** A driver whose trips all went to others is still on their timelines. */
async function lostATrip(scope: Scope, driverId: string): Promise<boolean> {
  const events = selectEvents(scope).where((is) => is.and({ driverId, type: 'trip_unassigned' }));
  return (await events.limit(1).executeTakeFirst()) !== undefined;
}

export async function previewRemoval(scope: Scope, id: string): Promise<Output<typeof previewDriverRemoval>> {
  await getDriver(scope, id);
  const open = await openTripsOf(scope, id);
  return {
    archived: open.length > 0 || (await hasTrips(scope, 'driverId', id)) || (await lostATrip(scope, id)),
    assignedTrips: open.filter((trip) => trip.state === 'assigned').length,
    startedTripId: open.find((trip) => trip.state === 'started')?.id ?? null,
  };
}

/** Hands a driver's assigned trips back to the office, then archives or deletes the driver. */
export async function removeDriver(work: Work, id: string): Promise<Removal> {
  await lockIdleDriver(work, id);
  const records = await loadNamedRecords(work, [{ driverId: id }]);
  const changes = (await openTripsOf(work, id)).map((before) => {
    const after = revise(before, { driverId: null }, records, work.now);
    return { before, after, events: eventsOfEdit(before, after) };
  });
  await saveTrips(work, changes);
  return retireDriver(work, id, await lostATrip(work, id));
}
