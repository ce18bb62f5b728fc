import { DAY, MINUTE, SECOND, toInstant } from '@cab/core/time/calendar';
import { measureRoute } from '@cab/core/tracking/distance';
import { wordsOfTrip } from '@cab/server/trips/trip-words';
import type { Journey } from './journey.ts';
import type { PastTrip, Shift } from './shifts.ts';

type Point = Record<'lat' | 'lng' | 'speedKmh', number> & { recordedAt: string };

const ACCEPTS_AFTER_MS = 20 * SECOND;
const CANCELS_AFTER_MS = 3 * MINUTE;
const CANCEL_REASON = 'Customer cancelled';
/** Older days keep their trips' routes only, which makes seeding several times quicker. */
const WHOLE_DAYS_MS = 4 * DAY;

function fixesAlong(
  journey: Journey,
  from: number,
  until: number,
  driverId: string,
  tripId: string | null,
): Point[] {
  const fixAt = (time: number): Point => {
    const { street, ...whereabouts } = journey.at(time);
    const fix = {
      ...whereabouts,
      driverId,
      tripId,
      clientId: crypto.randomUUID(),
      accuracyM: 6,
      place: street,
    };
    return { ...fix, recordedAt: toInstant(time) };
  };
  const fixes: Point[] = [];
  for (let time = from; time < until;) {
    fixes.push(fixAt(time));
    const parked = journey.at(time).lat === journey.at(time + 2 * MINUTE).lat;
    time += parked ? 2 * MINUTE : 10 * SECOND;
  }
  return [...fixes, fixAt(until)];
}

function routeOf({ id, driver, driven }: PastTrip): Point[] {
  return driven ? fixesAlong(driven.ride, driven.startedAt, driven.ride.endsAt, driver.id, id) : [];
}

export function pointRows({ driver, startsAt, endsAt, trips }: Shift, now: number): object[] {
  const points = trips.flatMap(routeOf);
  const drives = trips.flatMap(({ driven }) => driven ?? []);
  const last = drives.at(-1)?.ride;
  if (!last || now - startsAt > WHOLE_DAYS_MS) return points;
  const between = drives.flatMap(({ approach, startedAt }, index) =>
    fixesAlong(
      approach,
      (drives[index - 1]?.ride.endsAt ?? startsAt) + SECOND,
      startedAt - SECOND,
      driver.id,
      null,
    ),
  );
  return [...points, ...between, ...fixesAlong(last, last.endsAt + SECOND, endsAt, driver.id, null)];
}

export function statusRows({ driver, startsAt, endsAt, trips }: Shift): object[] {
  const row = (at: number, status: string): object => ({ driverId: driver.id, at: toInstant(at), status });
  const onTrips = trips.flatMap(({ driven }) =>
    driven ? [row(driven.startedAt, 'on_trip'), row(driven.ride.endsAt, 'available')] : [],
  );
  return [row(startsAt, 'available'), ...onTrips, row(endsAt, 'not_available')];
}

export function tripRow(trip: PastTrip, reference: string): object {
  const { id, fields, customer, driver, bookedAt, driven } = trip;
  const named = { ...fields, reference, customerName: customer.name, customerPhone: customer.phone };
  const finishedAt = toInstant(driven?.ride.endsAt ?? bookedAt + CANCELS_AFTER_MS);
  return {
    ...named,
    id,
    words: wordsOfTrip(named),
    driverId: driver.id,
    driverName: driver.name,
    carId: driver.carId,
    carPlate: driver.carPlate,
    state: driven ? 'completed' : 'cancelled',
    createdAt: toInstant(bookedAt),
    assignedAt: toInstant(bookedAt),
    deliveredAt: toInstant(bookedAt),
    acceptedAt: toInstant(bookedAt + ACCEPTS_AFTER_MS),
    arrivedAt: driven && toInstant(driven.approach.endsAt),
    startedAt: driven && toInstant(driven.startedAt),
    endedAt: driven && finishedAt,
    cancelledAt: driven ? null : finishedAt,
    cancelReason: driven ? null : CANCEL_REASON,
    updatedAt: finishedAt,
    distanceKm: measureRoute(routeOf(trip)).km,
    fare: driven && fields.fare,
    payment: driven && fields.payment,
  };
}

export function eventRows({ id, driver, bookedAt, driven }: PastTrip, dispatcher: string): object[] {
  const row = (type: string, at: number, byOffice: boolean, note: string | null = null): object => ({
    tripId: id,
    type,
    at: toInstant(at),
    driverId: driver.id,
    driverName: driver.name,
    actorName: byOffice ? dispatcher : driver.name,
    byOffice,
    note,
  });
  return [
    row('trip_booked', bookedAt, true),
    row('trip_assigned', bookedAt, true),
    row('trip_accepted', bookedAt + ACCEPTS_AFTER_MS, false),
    ...(driven
      ? [
          row('driver_arrived', driven.approach.endsAt, false),
          row('trip_started', driven.startedAt, false),
          row('trip_ended', driven.ride.endsAt, false),
        ]
      : [row('trip_cancelled', bookedAt + CANCELS_AFTER_MS, true, CANCEL_REASON)]),
  ];
}
