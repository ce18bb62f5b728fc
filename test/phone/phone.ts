import type { Tap } from '@cab/client/tracker/taps';
import { type Hardware, locationOf } from './doubles/hardware.ts';
import { createServices, createStore, prepareForOffline } from './doubles/libraries.ts';
import { isDeliveryDue } from './doubles/location.ts';
import { isNetworkTaskDue } from './doubles/radio.ts';
import { kill, newRuntime, running } from './doubles/runtime.ts';

function loadBundle(hardware: Hardware) {
  const services = { ...createServices(), now: () => hardware.now() };
  const store = createStore(services);
  prepareForOffline(store);
  return store.dispatch((dispatch, _, context) => ({ ...context, dispatch }));
}

type App = ReturnType<typeof loadBundle>;
export type Phone = ReturnType<typeof phoneWith>;

/** The app's real services, store, tasks and outbox on a simulated phone. There is no React tree. */
export function phoneWith(hardware: Hardware) {
  let runtime = { ...newRuntime(hardware), dead: true };
  let app: App;

  /** Runs the app's code, after launching it if need be. Gives nothing if the app is killed meanwhile. */
  function inApp<T>(work: (app: App) => T | Promise<T>) {
    if (runtime.dead) runtime = newRuntime(hardware);
    const mine = runtime;
    return running.run(mine, async () => {
      try {
        if (mine.loading) app = loadBundle(hardware);
        mine.loading = false;
        return await work(app);
      } catch (error) {
        if (!mine.dead) throw error;
      }
    });
  }

  function setAppState(state: string) {
    hardware.appState = state;
    if (!runtime.dead) for (const listener of runtime.appStateListeners) running.run(runtime, listener);
  }

  /** Android ends a runtime that has no screen soon after its work. iOS leaves it running. */
  function rest() {
    if (hardware.system === 'android' && hardware.appState !== 'active') kill(runtime);
  }

  async function deliver(locations = [locationOf(hardware)]) {
    hardware.deliveries++;
    const timestamp = (hardware.lastTimestamp = Math.floor(locations.at(-1)!.timestamp));
    hardware.lastDelivered = { ...hardware.position, timestamp, uptime: hardware.uptime() };
    await inApp(() => runtime.tasks.get(hardware.updates!.task)!({ data: { locations }, error: null }));
    rest();
  }

  async function runNetworkTask() {
    const task = hardware.networkTask!;
    await inApp(() => runtime.tasks.get(task.name)!({ data: {}, error: null }));
    if (hardware.system === 'ios' && !hardware.networkTask) throw new Error('iOS never heard the task end.');
    task.since = hardware.uptime();
    rest();
  }

  return Object.assign(hardware, {
    inApp,
    deliver,
    /** Lets the system run each task, if it would. */
    async tick() {
      if (isDeliveryDue(hardware)) await deliver();
      if (isNetworkTaskDue(hardware)) await runNetworkTask();
    },
    kill: () => kill(runtime),
    view: async () => (await inApp(({ tracker }) => tracker.view()))!,

    async open() {
      setAppState('active');
      await inApp(({ tracker }) => tracker.syncNow());
    },

    close() {
      setAppState('background');
      rest();
    },

    async signIn({ token, memberId, id }: { token: string; memberId: string; id: string }) {
      setAppState('active');
      await inApp(async ({ services, tracker }) => {
        await services.token!.write(token);
        await tracker.signIn({ memberId, driverId: id });
      });
    },

    signOut: () =>
      inApp(async ({ services, tracker }) => {
        await services.token!.write(null);
        await tracker.signOut();
      }),

    /** Gives the reason if the phone refuses the tap, and null if it said that the tap was done. */
    async tap(tap: Tap) {
      let answer: string | null | undefined;
      await inApp(async ({ tracker }) => {
        const { problem, sent } = await tracker.tap(tap);
        answer = problem?.detail ?? null;
        await sent;
      });
      return answer;
    },
  });
}
