import type { Permission } from '@cab/core/tracking/schema';

export const SYSTEMS = ['android', 'ios'] as const;
export type System = (typeof SYSTEMS)[number];
export type Network = 'fine' | 'none' | 'lost replies' | 'captive portal' | 'server error';

interface Position {
  lat: number;
  lng: number;
  speedMs?: number;
  headingDeg?: number;
  accuracyM?: number;
}

export type Hardware = ReturnType<typeof newHardware>;

/** What a phone and its operating system hold, whether or not the app runs. */
export function newHardware(system: System, folder: string, serverUrl: string, trueTime: () => number) {
  return {
    system,
    folder,
    serverUrl,
    clockErrorMs: 0,
    /** The system times its intervals by a clock that nobody can set. */
    uptime: trueTime,
    now() {
      return trueTime() + this.clockErrorMs;
    },
    appState: 'background',
    stepsUntilKill: Infinity,
    kills: 0,

    position: { lat: 52.6, lng: -0.9 } as Position,
    permission: 'always' as Permission,
    locationOn: true,
    updates: null as { task: string; options: object; alive: boolean } | null,
    lastDelivered: null as (Position & { timestamp: number; uptime: number }) | null,
    /** On Android this is static, so it outlasts a stop of the updates and the end of a runtime. */
    lastTimestamp: 0,
    /** The app's state at each call to `startLocationUpdatesAsync`. */
    starts: [] as string[],
    deliveries: 0,

    outOfBackups: new Set<string>(),
    keychain: new Map<string, { value: string; whileLocked: boolean }>(),
    keychainBroken: false,
    batteryLevel: 0.8,
    batteryOptimised: false,

    notificationsAllowed: true,
    channels: new Set<string>(),
    notifications: [] as { identifier: string; content: { title: string; data: object } }[],
    lastResponse: null as object | null,

    network: 'fine' as Network | (() => Network),
    networkTask: null as { name: string; everyMs: number; since: number } | null,
    netInfo: null as { reachabilityUrl: string; reachabilityShouldRun: () => boolean } | null,
    requests: [] as { at: number; items: { type: string }[] }[],
  };
}

/** The present position as expo-location hands it over. What is missing is 0 on Android and −1 on iOS. */
export function locationOf(hardware: Hardware, timestamp = hardware.now()) {
  const missing = hardware.system === 'android' ? 0 : -1;
  const { lat, lng, speedMs = missing, headingDeg = missing, accuracyM = 8 } = hardware.position;
  return {
    timestamp: hardware.system === 'ios' ? timestamp + 0.25 : timestamp,
    coords: { latitude: lat, longitude: lng, speed: speedMs, heading: headingDeg, accuracy: accuracyM },
  };
}
