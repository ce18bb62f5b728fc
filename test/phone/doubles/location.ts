import { metresBetween } from '@cab/core/tracking/haversine';
import { type Hardware, locationOf } from './hardware.ts';
import { running, step } from './runtime.ts';

function canLocate({ permission, locationOn }: Hardware) {
  return permission !== 'denied' && locationOn;
}

/** Whether the system would run the location task now. */
export function isDeliveryDue(hardware: Hardware) {
  const { updates, lastDelivered, position, system, appState } = hardware;
  if (!updates?.alive || !canLocate(hardware)) return false;
  const { options } = updates;
  const inBackground = appState !== 'active';
  if (system === 'android' && inBackground && options.foregroundService?.killServiceOnDestroy !== false)
    return false;
  if (!lastDelivered) return true;

  const elapsed = Math.abs(hardware.now() - lastDelivered.time);
  const moved = metresBetween(lastDelivered, position);
  if (inBackground && elapsed < (options.deferredUpdatesInterval ?? 0)) return false;
  if (system === 'android')
    return elapsed >= options.timeInterval && moved >= (options.distanceInterval ?? 50);
  return moved >= (options.distanceInterval ?? 0) && (moved > 0 || !options.pausesUpdatesAutomatically);
}

async function getForegroundPermissionsAsync() {
  const { permission, system } = step();
  const [precise, rough] = system === 'android' ? ['fine', 'coarse'] : ['full', 'reduced'];
  return {
    granted: permission !== 'denied',
    [system]: { accuracy: permission === 'approximate' ? rough : precise },
  };
}

export const expoLocation = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  getForegroundPermissionsAsync,
  getBackgroundPermissionsAsync: async () => ({ granted: step().permission === 'always' }),
  hasServicesEnabledAsync: async () => step().locationOn,
  hasStartedLocationUpdatesAsync: async (task: string) => step().updates?.task === task,
  getLastKnownPositionAsync: async () => null,

  async getCurrentPositionAsync() {
    const hardware = step();
    if (!canLocate(hardware)) throw new Error('Location is unavailable.');
    return locationOf(hardware);
  },

  async startLocationUpdatesAsync(task: string, options: object) {
    const hardware = step();
    const { system, appState, permission, locationOn } = hardware;
    hardware.starts.push(appState);
    if (permission === 'denied') throw new Error('Not authorized to use location services.');
    if (system === 'android' && appState !== 'active')
      throw new Error("Couldn't start the foreground service.");
    if (system === 'ios' && !locationOn) throw new Error('Location services are disabled.');
    hardware.updates = { task, options, alive: locationOn };
  },

  async stopLocationUpdatesAsync() {
    const hardware = step();
    if (!hardware.updates) throw new Error('Task not found.');
    hardware.updates = hardware.lastDelivered = null;
  },
};

export const expoTaskManager = {
  defineTask(name: string, task: () => Promise<void>) {
    const { loading, tasks } = running.getStore()!;
    if (!loading) throw new Error('The task was defined after the bundle had loaded.');
    tasks.set(name, task);
  },
};
