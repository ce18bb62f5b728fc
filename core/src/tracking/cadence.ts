import type { LatLng } from '../geo/schema.ts';
import type { FixItem } from '../sync/schema.ts';
import { MINUTE, SECOND } from '../time/calendar.ts';
import { WORST_ACCURACY_M } from './fix-rules.ts';
import { metresBetween } from './haversine.ts';

export type Pace = 'trip' | 'idle';

/** A fix is kept after this time or this distance, whichever comes first. Fixes wait `uploadMs` to share a request. */
export const cadence: Record<Pace, { everyMs: number; everyM: number; uploadMs: number }> = {
  trip: { everyMs: 30 * SECOND, everyM: 50, uploadMs: 15 * SECOND },
  idle: { everyMs: 2 * MINUTE, everyM: 200, uploadMs: MINUTE },
};

const LEAST_GAP_MS = 5 * SECOND;
const STANDING_KMH = 1;

/** Where and when, in milliseconds. */
export type Sighting = LatLng & { time: number };

/** A position as the device gives it. */
export interface Reading extends Sighting {
  speedMs: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

/** iOS marks a position that it doesn't trust with a negative accuracy. */
export function isAccurate({ accuracyM }: Reading): boolean {
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M);
}

export function isFixDue(pace: Pace, last: Sighting | null, next: Sighting): boolean {
  if (!last) return true;
  const { everyMs, everyM } = cadence[pace];
  const elapsed = next.time - last.time;
  return elapsed >= everyMs || (elapsed >= LEAST_GAP_MS && metresBetween(last, next) >= everyM);
}

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** A missing speed or heading is 0 on Android, negative on iOS, and null or NaN in a browser. */
export function measuresOf(reading: Reading): Omit<FixItem, 'clientId' | 'at' | 'type' | 'tripId'> {
  const speedKmh = rounded(Math.max(0, (reading.speedMs || 0) * 3.6), 1);
  const heading = reading.headingDeg ?? -1;
  return {
    lat: rounded(reading.lat, 6),
    lng: rounded(reading.lng, 6),
    speedKmh,
    headingDeg: speedKmh >= STANDING_KMH && heading >= 0 ? Math.round(heading) % 360 : -1,
    accuracyM: Math.round(reading.accuracyM ?? 0),
  };
}
