import type { Gps } from '@cab/app/src/platform/types';
import { createCaller } from '@cab/client/api/caller';
import { pointAt } from '@cab/core/map/frame';
import type { Reading } from '@cab/core/tracking/cadence';
import { listTrips } from '@cab/core/trips/endpoints';

const READ_EVERY_MS = 2000;

/** In place of the browser's location: a car that the dev server drives along the streets of the started trip. */
export function simulatedGps(serverUrl: string): Gps {
  const call = createCaller({ serverUrl, token: () => null });
  let take: ((readings: Reading[]) => Promise<void>) | undefined;
  let tracking = false;

  async function read(): Promise<Reading | null> {
    const { items } = await call(listTrips, { query: { state: 'assigned,started' } });
    const started = items.find(({ state }) => state === 'started');
    const next = started ?? items[0];
    const reply = await fetch(`${serverUrl}/demo/gps`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        tripId: next?.id ?? null,
        pickup: pointAt(next?.pickupLat, next?.pickupLng),
        drop: pointAt(started?.dropLat, started?.dropLng),
      }),
    });
    return reply.ok ? ((await reply.json()) as Reading) : null;
  }
  const locate = (): Promise<Reading | null> => read().catch(() => null);

  setInterval(() => tracking && void locate().then((reading) => reading && take?.([reading])), READ_EVERY_MS);
  return {
    locate,
    permission: async () => 'always',
    ask: async () => {},
    track: async (pace) => void (tracking = pace !== null),
    onReadings: (taker) => void (take = taker),
  };
}
