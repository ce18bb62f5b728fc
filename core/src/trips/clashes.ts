import { MINUTE } from '../time/calendar.ts';
import { metresBetween } from '../tracking/haversine.ts';
import type { Trip } from './schema.ts';

type Stops = Partial<Pick<Trip, 'pickupLat' | 'pickupLng' | 'dropLat' | 'dropLng'>>;
type Planned = Stops & Pick<Trip, 'scheduledAt'> & Partial<Pick<Trip, 'startedAt'>>;

const UNKNOWN_TRIP_MINUTES = 30;
const TURNROUND_MINUTES = 10;
const DETOUR = 1.3;
const TOWN = { km: 10, kmh: 25 };
const OPEN_ROAD_KMH = 70;

/** A rough guess, as there is no router: the first kilometres at town speed, the rest on the open road. */
function drivingMinutes({ pickupLat, pickupLng, dropLat, dropLng }: Stops): number {
  if (pickupLat == null || pickupLng == null || dropLat == null || dropLng == null)
    return UNKNOWN_TRIP_MINUTES;
  const km =
    (DETOUR * metresBetween({ lat: pickupLat, lng: pickupLng }, { lat: dropLat, lng: dropLng })) / 1000;
  const inTown = Math.min(km, TOWN.km);
  return 60 * (inTown / TOWN.kmh + (km - inTown) / OPEN_ROAD_KMH);
}

function busyTime(trip: Planned, now: string): { from: number; to: number } {
  const from = Date.parse(trip.startedAt ?? trip.scheduledAt);
  const expectedEnd = from + drivingMinutes(trip) * MINUTE;
  const end = trip.startedAt ? Math.max(expectedEnd, Date.parse(now)) : expectedEnd;
  return { from, to: end + TURNROUND_MINUTES * MINUTE };
}

/** Whether one driver or car would likely be needed for both trips at once. */
export function clash(one: Planned, other: Planned, now: string): boolean {
  const [a, b] = [busyTime(one, now), busyTime(other, now)];
  return a.from < b.to && b.from < a.to;
}
