import type { Alert } from '@cab/core/alerts/schema';
import { type Problem, problemOf } from '@cab/core/api/problem';
import type { Reading } from '@cab/core/tracking/cadence';
import type { Sender } from '../outbox/queue.ts';
import type { Device } from './device.ts';
import { type DriverQueue, openDriverQueue, withAlertsShown } from './driver-queue.ts';
import { queueReadings } from './fixes.ts';
import { type DriverState, paceOf } from './state.ts';
import { markPlaceOf, queueTap, type Tap } from './taps.ts';
import { type DriverView, readView } from './view.ts';

interface World extends Omit<Sender, 'memberId'> {
  device: Device;
  newId: () => string;
}

interface SignedIn {
  memberId: string;
  driverId: string;
}

interface Screens {
  /** Null while no driver is signed in. */
  onView(view: DriverView | null): void;
  onAlert(alert: Alert): void;
}

/** A driver's side of the product. All that it knows is on disk, so it may be killed and made anew at any step. */
export interface Tracker {
  /** Makes this device work for a driver, across restarts. */
  signIn(driver: SignedIn): Promise<void>;
  /** Stops tracking and forgets the trips. Unsent items wait for the same member's next sign-in. */
  signOut(): Promise<void>;
  view(): Promise<DriverView | null>;
  /** The background task: keeps the readings that are due, and uploads if it is time to. */
  takeReadings(readings: Reading[]): Promise<void>;
  /** Resolves once the tap is on disk, or with why it isn't allowed. `sent` follows the attempt to upload it. */
  tap(tap: Tap): Promise<{ problem: Problem | null; sent: Promise<void> }>;
  /** Makes a request now, whatever the cadence, the last failure or a pause say. */
  syncNow(): Promise<void>;
  /** An alert came by another way, so no sync reply is to show it again. */
  markShown(alertId: string): Promise<void>;
  dismissRefusals(): Promise<void>;
  /** Syncs by the clock and keeps the screens up to date, until the function that it returns is called. */
  run(screens: Screens): () => void;
}

export function createTracker(world: World): Tracker {
  const { storage, serverUrl, device, now, newId } = world;
  let screens: Screens | null = null;
  let open: (SignedIn & { queue: DriverQueue }) | null = null;

  const remember = (driver: SignedIn | null): Promise<void> =>
    storage.change(serverUrl, 0, () => ({ state: { driver } }));

  // The trips in the same reply matter more than a notification that the system refuses.
  const show = async (alert: Alert): Promise<void> =>
    screens ? screens.onAlert(alert) : device.notify(alert).catch(() => undefined);

  async function signedIn(): Promise<typeof open> {
    const { driver } = (await storage.read(serverUrl, 0)).state as { driver?: SignedIn | null };
    if (!driver) return null;
    const { memberId } = driver;
    if (open?.memberId !== memberId)
      open = { ...driver, queue: openDriverQueue({ ...world, memberId }, device, show) };
    return open;
  }

  async function update(changes: (state: DriverState) => Partial<DriverState>): Promise<void> {
    await (await signedIn())?.queue.change(({ state }) => ({ state: changes(state) }));
  }

  const steerGps = (): Promise<void> =>
    storage.alone('gps', async () => {
      const driver = await signedIn();
      await device.track(driver && paceOf((await driver.queue.read()).state));
    });

  async function view(): Promise<DriverView | null> {
    const driver = await signedIn();
    return driver && readView(driver.memberId, driver.queue);
  }

  async function syncNow(): Promise<void> {
    await update(({ asked }) => ({ asked: asked + 1, heldSince: null }));
    const queue = (await signedIn())?.queue;
    // Simply lifting a pause would turn a removed driver's GPS on again for as long as they are offline.
    await queue?.probe();
    await queue?.drainNow();
    await steerGps();
  }

  return {
    view,
    syncNow,
    markShown: (alertId) => update((state) => withAlertsShown(state, [alertId])),
    dismissRefusals: () => update(() => ({ refusedTaps: [] })),

    async signIn({ memberId, driverId }) {
      await remember({ memberId, driverId });
      await (await signedIn())?.queue.resume();
      await syncNow();
    },

    async signOut() {
      const driver = await signedIn();
      await remember(null);
      await steerGps();
      await driver?.queue.settled();
      await driver?.queue.change(() => ({
        state: { server: null, trips: [], refusedTaps: [], lastSighting: null, lastFixAt: null },
      }));
    },

    async takeReadings(readings) {
      const driver = await signedIn();
      await driver?.queue.change(({ state }) => {
        const fixes = queueReadings(state, readings, driver.driverId, now());
        // The first fix of a spell on duty puts the driver on the map, so it waits for no batch.
        const first = fixes.add && !state.lastSighting;
        return first ? { ...fixes, state: { ...fixes.state, asked: state.asked + 1 } } : fixes;
      });
      await driver?.queue.drain();
      await steerGps();
    },

    async tap(tap) {
      const queue = (await signedIn())?.queue;
      if (!queue) return { problem: problemOf(401, 'signed_out', 'Sign in to go on.'), sent: steerGps() };
      const { command, problem } = await queueTap(queue, { ...tap, clientId: newId() }, now());
      const send = async (): Promise<void> => {
        await steerGps();
        await markPlaceOf(queue, command, device, now);
        await queue.drainNow();
        await steerGps();
      };
      return { problem, sent: problem ? Promise.resolve() : send() };
    },

    run(mine) {
      let draining: { queue?: DriverQueue; stop?: () => void } = {};
      const refresh = async (): Promise<void> => {
        const queue = (await signedIn())?.queue;
        const current = await view();
        if (screens !== mine) return;
        if (queue !== draining.queue) {
          draining.stop?.();
          draining = { queue, stop: queue?.keepDraining() };
        }
        mine.onView(current);
        await steerGps();
      };
      screens = mine;
      const stopListening = storage.onChange(() => void refresh());
      void refresh().then(syncNow);
      return () => {
        if (screens === mine) screens = null;
        stopListening();
        draining.stop?.();
      };
    },
  };
}
