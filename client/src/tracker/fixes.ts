import type { TripCommand } from '@cab/core/duty/commands';
import { startedTrip } from '@cab/core/duty/duty';
import type { FixItem } from '@cab/core/sync/schema';
import { toInstant } from '@cab/core/time/calendar';
import { isAccurate, isFixDue, measuresOf, type Reading } from '@cab/core/tracking/cadence';
import { v5 } from 'uuid';
import type { Change } from '../outbox/storage.ts';
import { trueTimeOfFix } from './clock.ts';
import { type DriverState, dutyOf, paceOf } from './state.ts';

/** Queues those of the device's readings that the cadence asks for. */
export function queueReadings(
  state: DriverState,
  readings: Reading[],
  driverId: string,
  now: number,
): Change<FixItem, DriverState> {
  const pace = paceOf(state);
  if (!pace) return {};
  const tripId = startedTrip(dutyOf(state))?.id ?? null;
  const add: FixItem[] = [];
  // Neither a clock that was put back nor a fix dated in the future may hold up the fixes after it.
  let last = state.lastSighting && state.lastSighting.time <= now ? state.lastSighting : null;

  for (const reading of readings.filter(isAccurate).sort((a, b) => a.time - b.time)) {
    const time = Math.floor(reading.time);
    const sighting = { lat: reading.lat, lng: reading.lng, time: Math.min(time, now) };
    if (!isFixDue(pace, last, sighting)) continue;
    last = sighting;
    add.push({
      // The same reading gets the same id however often it is delivered.
      clientId: v5(`fix:${driverId}/${time}`, v5.URL),
      at: toInstant(trueTimeOfFix(time, now, state.clockOffsetMs)),
      type: 'fix',
      tripId,
      ...measuresOf(reading),
    });
  }
  const newest = add.at(-1);
  return newest ? { add, state: { lastSighting: last, lastFixAt: newest.at } } : {};
}

/** Queues the fix that marks where a trip was started or ended. */
export function queueFixOfTap(
  { clientId, at, tripId }: TripCommand,
  reading: Reading | null,
  now: number,
): Change<FixItem, DriverState> {
  if (!reading || !isAccurate(reading)) return {};
  return {
    add: [{ clientId: v5(`fix:${clientId}`, v5.URL), at, type: 'fix', tripId, ...measuresOf(reading) }],
    state: { lastSighting: { lat: reading.lat, lng: reading.lng, time: now }, lastFixAt: at },
  };
}
