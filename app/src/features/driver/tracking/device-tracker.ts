import { createCaller } from '@cab/client/api/caller';
import type { Condition } from '@cab/client/tracker/device';
import { createTracker, type Tracker } from '@cab/client/tracker/tracker';
import { hindrance } from '@cab/core/tracking/schema';
import type { Services } from '../../../platform/types';

/** This goes with every upload, so a setting that the system won't tell of is left out and holds nothing up. */
export async function conditionOf({ gps, setup }: Services): Promise<Condition> {
  const found = await Promise.all(
    hindrance.options.map(async (name) => setup.checks[name]?.().catch(() => false)),
  );
  return {
    permission: await gps.permission(),
    hindrances: hindrance.options.filter((_, index) => found[index]),
    batteryPct: await setup.batteryPct().catch(() => null),
  };
}

/** Call this while the bundle loads: the system runs the task with no React tree, and drops one that is undefined. */
export function startDeviceTracker(services: Services): Tracker {
  const { serverUrl, token, outbox, gps, notifications, now, newId } = services;
  const tracker = createTracker({
    serverUrl,
    storage: outbox,
    call: createCaller({ serverUrl, token: () => token?.read() ?? null }),
    device: {
      track: gps.track,
      locate: gps.locate,
      notify: notifications.show,
      condition: () => conditionOf(services),
    },
    now,
    newId,
  });
  gps.onReadings(tracker.takeReadings);
  return tracker;
}
