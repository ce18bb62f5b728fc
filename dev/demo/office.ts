import type { Call } from '@cab/client/api/caller';
import { customers } from '@cab/core/customers/schema';
import { pointAt } from '@cab/core/map/frame';
import { MINUTE } from '@cab/core/time/calendar';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import { metresBetween } from '@cab/core/tracking/haversine';
import { cancelTrip, createTrip, listTrips, updateTrip } from '@cab/core/trips/endpoints';
import { OPEN_STATES, type Trip } from '@cab/core/trips/schema';
import type { Chance } from '../town/chance.ts';
import type { Area, Stop } from './area.ts';
import { imagineBooking } from './bookings.ts';
import { SIMULATED_DRIVERS } from './company.ts';

export interface Office {
  /** Clears what an earlier run left overdue, and puts most of the fleet on trips at once. */
  open(): Promise<void>;
  /** Takes a call if the fleet has room, and finds a driver for its own bookings that the visitor left unassigned. */
  work(): Promise<void>;
  keepBusy(driverId: string): Promise<void>;
}

const KEPT_FREE = 4;
const BOOKED_AHEAD = 6;
const SOON_MINUTES = 10;

const minutesUntil = (trip: Trip): number => (Date.parse(trip.scheduledAt) - Date.now()) / MINUTE;

export function simulatedOffice(call: Call, { stops }: Area, chance: Chance): Office {
  const ownBookings = new Set<string>();
  const openTrips = async (driverId?: string): Promise<Trip[]> =>
    (await call(listTrips, { query: { state: OPEN_STATES, driverId, limit: 200 } })).items;

  async function book(inMinutes: number, driverId?: string, from?: Stop): Promise<void> {
    const callers = (await call(customers.list, { query: { q: 'Demo' } })).items;
    if (callers.length === 0) return;
    const at = Math.floor(Date.now() / MINUTE + inMinutes) * MINUTE;
    const trip = await call(createTrip, {
      body: { ...imagineBooking(chance, stops, callers, at, from).fields, driverId },
    });
    if (!driverId) ownBookings.add(trip.id);
  }

  async function freeDrivers(trips: Trip[]): Promise<FleetDriver[]> {
    const busy = new Set(
      trips.filter((trip) => minutesUntil(trip) < SOON_MINUTES).map((trip) => trip.driverId),
    );
    return (await call(getFleet, {})).items.filter(
      ({ id, name, status }) =>
        status === 'available' && !busy.has(id) && SIMULATED_DRIVERS.some((driver) => driver.name === name),
    );
  }

  function stopNear({ lastLat, lastLng }: FleetDriver): Stop {
    const car = pointAt(lastLat, lastLng) ?? chance.pick(stops);
    return stops.reduce((nearest, stop) =>
      metresBetween(car, stop) < metresBetween(car, nearest) ? stop : nearest,
    );
  }

  const bookedAhead = (trips: Trip[]): number =>
    trips.filter((trip) => minutesUntil(trip) >= SOON_MINUTES).length;

  return {
    async open() {
      for (const trip of await openTrips()) {
        if (minutesUntil(trip) < -30)
          await call(cancelTrip, { params: { id: trip.id }, body: { reason: 'The demo was not running' } });
      }
      const trips = await openTrips();
      const free = await freeDrivers(trips);
      for (const [index, driver] of free.entries()) {
        if (index % 3 !== 1 && free.length > KEPT_FREE)
          await book(index % 4 === 3 ? 3 : 0, driver.id, stopNear(driver));
      }
      for (let ahead = bookedAhead(trips); ahead < BOOKED_AHEAD; ahead++) {
        await book(14 + ahead * 25, ahead % 3 === 0 ? undefined : free[ahead]?.id);
      }
    },

    async work() {
      const trips = await openTrips();
      const free = await freeDrivers(trips);
      if (free.length === 0) return;
      const driver = chance.pick(free);
      const waiting = trips.find(
        (trip) => trip.state === 'unassigned' && minutesUntil(trip) < 4 && ownBookings.delete(trip.id),
      );
      if (waiting)
        await call(updateTrip, {
          params: { id: waiting.id },
          body: { version: waiting.version, driverId: driver.id },
        });
      else if (free.length > KEPT_FREE) await book(chance.between(2, 4), driver.id, stopNear(driver));
      else if (bookedAhead(trips) < BOOKED_AHEAD) await book(chance.between(20, 150));
    },

    async keepBusy(driverId) {
      if ((await openTrips(driverId)).length > 0) return;
      await book(5, driverId);
      await book(75, driverId);
    },
  };
}
