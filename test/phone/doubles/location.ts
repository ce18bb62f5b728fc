import { readFileSync } from 'node:fs';
import { metresBetween } from '@cab/core/tracking/haversine';
import { type Hardware, locationOf } from './hardware.ts';
import { running, step } from './runtime.ts';

function installed(path: string) {
  return readFileSync(new URL(`../../../node_modules/expo-location/${path}`, import.meta.url), 'utf8');
}

const consumers = {
  android: installed('android/src/main/java/expo/modules/location/taskConsumers/LocationTaskConsumer.kt'),
  ios: installed('ios/TaskConsumers/EXLocationTaskConsumer.m'),
};
// These are read from the source that a build would compile, so the tests fail if the patch is not applied.
const dropsOlder = consumers.android.includes('timestamp > sLastTimestamp');
const defersOlder = {
  android: !consumers.android.includes('abs(newestLocation.time - oldestLocation.time) >= interval'),
  ios: !consumers.ios.includes('fabs([newestLocation.timestamp timeIntervalSinceDate:'),
};

/** Whether the library would keep a reading of now from the task, going by the date of the last one. */
function isWithheld(hardware: Hardware, deferMs: number) {
  const { system, appState, lastDelivered, lastTimestamp } = hardware;
  const now = hardware.now();
  if (system === 'android' && (dropsOlder ? now <= lastTimestamp : now === lastTimestamp)) return true;
  if (appState === 'active' || !lastDelivered) return false;
  const gap = now - lastDelivered.timestamp;
  return (defersOlder[system] ? gap : Math.abs(gap)) < deferMs;
}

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
  if (isWithheld(hardware, options.deferredUpdatesInterval ?? 0)) return false;
  if (!lastDelivered) return true;

  const elapsed = hardware.uptime() - lastDelivered.uptime;
  const moved = metresBetween(lastDelivered, position);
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
