import type { TripCommand } from '@cab/core/duty/commands';
import { startedTrip } from '@cab/core/duty/duty';
import type { FixItem } from '@cab/core/sync/schema';
import { toInstant } from '@cab/core/time/calendar';
import { isAccurate, isFixDue, measuresOf, type Reading, type Sighting } from '@cab/core/tracking/cadence';
import { v5 } from 'uuid';
import type { Change } from '../outbox/storage.ts';
import { trueTimeOfFix } from './clock.ts';
import { type DriverState, dutyOf, paceOf } from './state.ts';

/** A reading dated in the future counts as of now, or it would hold up every fix after it. */
function sightingOf({ lat, lng, time }: Reading, now: number, offsetMs: number): Sighting {
  return { lat, lng, time: Math.min(trueTimeOfFix(time, now, offsetMs), now + offsetMs) };
}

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
  const { lastSighting, clockOffsetMs } = state;
  const clockPutBack = lastSighting && lastSighting.time > now + clockOffsetMs;
  let last = clockPutBack ? null : lastSighting;

  for (const reading of readings.filter(isAccurate).sort((a, b) => a.time - b.time)) {
    const time = Math.floor(reading.time);
    const sighting = sightingOf(reading, now, clockOffsetMs);
    if (!isFixDue(pace, last, sighting)) continue;
    last = sighting;
    add.push({
      // The same reading gets the same id however often it is delivered.
      clientId: v5(`fix:${driverId}/${time}`, v5.URL),
      at: toInstant(trueTimeOfFix(time, now, clockOffsetMs)),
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
  { clockOffsetMs }: DriverState,
  { clientId, at, tripId }: TripCommand,
  reading: Reading | null,
  now: number,
): Change<FixItem, DriverState> {
  if (!reading || !isAccurate(reading)) return {};
  return {
    add: [{ clientId: v5(`fix:${clientId}`, v5.URL), at, type: 'fix', tripId, ...measuresOf(reading) }],
    state: { lastSighting: sightingOf(reading, now, clockOffsetMs), lastFixAt: at },
  };
}
