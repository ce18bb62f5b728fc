import type { Call } from '@cab/client/api/caller';
import type { Tap } from '@cab/client/tracker/taps';
import { createTracker } from '@cab/client/tracker/tracker';
import type { DriverView } from '@cab/client/tracker/view';
import { getMe } from '@cab/core/auth/schema';
import { pointAt } from '@cab/core/map/frame';
import { MINUTE } from '@cab/core/time/calendar';
import { memoryStorage } from '../phone/memory-storage.ts';
import type { Chance } from '../town/chance.ts';
import type { Area, Stop } from './area.ts';
import { parkCar } from './car.ts';

const SETS_OFF_BEFORE_MS = 8 * MINUTE;
/** Much oftener than a real phone, so that the map is lively and an assignment is answered at once. */
const SYNC_EVERY_SECONDS = 3;

/** Puts a driver on duty with the app's own tracker and outbox, and gives what they do each second. */
export async function clockOn(
  serverUrl: string,
  call: Call,
  { roads }: Area,
  rank: Stop,
  chance: Chance,
): Promise<() => Promise<void>> {
  const { member, driver } = await call(getMe, {});
  // The visitor may have deleted this driver.
  if (!member || !driver) return async () => {};

  const car = parkCar(roads, pointAt(driver.lastLat, driver.lastLng) ?? rank);
  const batteryPct = Math.round(chance.between(35, 100));
  const tracker = createTracker({
    serverUrl,
    call,
    storage: memoryStorage(),
    now: Date.now,
    newId: () => crypto.randomUUID(),
    device: {
      condition: async () => ({ permission: 'always', hindrances: [], batteryPct }),
      locate: async () => car.reading(),
      track: async () => {},
      notify: async () => {},
    },
  });
  const tap = async (what: Tap): Promise<void> => (await tracker.tap(what)).sent;
  let haunt = chance.pick(roads.waypoints);

  function decide({ status, trips }: DriverView): Tap | null {
    const unanswered = trips.find(({ state, acceptedAt }) => state === 'assigned' && !acceptedAt);
    if (unanswered) return { type: 'accept', tripId: unanswered.id };

    const started = trips.find(({ state }) => state === 'started');
    if (started)
      return car.headFor(pointAt(started.dropLat, started.dropLng) ?? haunt)
        ? { type: 'end', tripId: started.id }
        : null;

    const [next] = trips;
    const dueIn = next ? Date.parse(next.scheduledAt) - Date.now() : Infinity;
    if (status === 'not_available') {
      car.headFor(null);
    } else if (!next || dueIn > SETS_OFF_BEFORE_MS) {
      if (car.headFor(haunt) && chance.odds(1 / 120)) haunt = chance.pick(roads.waypoints);
    } else if (car.headFor(pointAt(next.pickupLat, next.pickupLng))) {
      if (!next.arrivedAt) return { type: 'arrived', tripId: next.id };
      if (dueIn <= 0) return { type: 'start', tripId: next.id };
    }
    return null;
  }

  await tracker.signIn({ memberId: member.id, driverId: driver.id });
  if (driver.status !== 'on_trip') {
    // A new shift, however long ago the demo last ran.
    await tap({ type: 'status', status: 'not_available' });
    await tap({ type: 'status', status: 'available' });
  }
  await tracker.takeReadings([car.reading()]);

  let seconds = 0;
  return async () => {
    await tracker.takeReadings([car.reading()]);
    if (seconds++ % SYNC_EVERY_SECONDS === 0) await tracker.syncNow();
    const decision = decide((await tracker.view())!);
    if (decision) await tap(decision);
  };
}
