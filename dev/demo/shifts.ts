import type { Customer } from '@cab/core/customers/schema';
import type { Driver } from '@cab/core/fleet/drivers';
import { addDays, dayOf, HOUR, MINUTE, SECOND, startOfDay, weekdayOf } from '@cab/core/time/calendar';
import { seededChance } from '../town/chance.ts';
import type { Area, Stop } from './area.ts';
import { imagineBooking, type Booking } from './bookings.ts';
import { journeyAlong, type Journey } from './journey.ts';
import type { Waypoint } from './roads.ts';

export interface PastTrip extends Booking {
  id: string;
  driver: Driver;
  bookedAt: number;
  /** Null for a trip that the customer cancelled. */
  driven: { approach: Journey; startedAt: number; ride: Journey } | null;
}

export interface Shift {
  driver: Driver;
  startsAt: number;
  endsAt: number;
  trips: PastTrip[];
}

const DAYS = 31;
/** From Monday to Sunday. */
const DEMAND = [0.85, 0.8, 0.9, 1, 1.5, 1.35, 0.6];

/** A month of work up to now: five days a week for each driver, on early, day or late shifts. */
export function imagineShifts(
  { roads, stops }: Area,
  drivers: Driver[],
  customers: Customer[],
  zone: string,
  now: number,
): Shift[] {
  const chance = seededChance(23);
  const routes = new Map<string, Waypoint[]>();
  const drive = (from: Stop, to: Stop, at: number): Journey => {
    const key = `${stops.indexOf(from)} ${stops.indexOf(to)}`;
    if (!routes.has(key)) routes.set(key, roads.route(from, to));
    return journeyAlong(routes.get(key)!, at);
  };

  function work(driver: Driver, day: string, hour: number): Shift {
    const startsAt = Date.parse(startOfDay(day, zone)) + Math.round((hour + chance.between(0, 0.5)) * HOUR);
    const endsAt = Math.min(startsAt + Math.round(chance.between(5, 7) * HOUR), now - MINUTE);
    const trips: PastTrip[] = [];
    let [freeAt, place] = [startsAt, chance.pick(stops)];
    for (;;) {
      const bookedAt = freeAt + Math.round((chance.between(5, 70) / DEMAND[weekdayOf(day) - 1]!) * MINUTE);
      const from = chance.pick(stops);
      const approach = drive(place, from, bookedAt + 30 * SECOND);
      const dueAt =
        Math.round(approach.endsAt / MINUTE + (chance.odds(0.1) ? -2 : chance.between(0, 3))) * MINUTE;
      const booking = imagineBooking(chance, stops, customers, Math.max(dueAt, bookedAt), from);
      const startedAt = Math.max(dueAt, approach.endsAt) + Math.round(chance.between(0.3, 2) * MINUTE);
      const ride = drive(from, booking.to, startedAt);
      if (ride.endsAt > endsAt) return { driver, startsAt, endsAt, trips };
      const driven = chance.odds(0.94) ? { approach, startedAt, ride } : null;
      trips.push({ ...booking, id: crypto.randomUUID(), driver, bookedAt, driven });
      [freeAt, place] = driven ? [ride.endsAt, booking.to] : [bookedAt, place];
    }
  }

  const days = Array.from({ length: DAYS + 1 }, (_, index) => addDays(dayOf(now, zone), index - DAYS));
  return days
    .flatMap((day) =>
      drivers.flatMap((driver, index) =>
        (weekdayOf(day) + index) % 7 < 2 ? [] : work(driver, day, 5 + index),
      ),
    )
    .filter(({ startsAt, endsAt }) => startsAt < endsAt);
}
