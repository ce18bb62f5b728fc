import { SECOND } from '@cab/core/time/calendar';
import type { Reading } from '@cab/core/tracking/cadence';
import type { Permission } from '@cab/core/tracking/schema';
import { readingOf } from '../reading';
import type { Gps } from '../types';

const REPEAT_EVERY_MS = SECOND;
const STANDING_AFTER_MS = 10 * SECOND;
const PRECISE = { enableHighAccuracy: true };

type Watch = { id: number; repeat: ReturnType<typeof setInterval>; screen: Promise<WakeLockSentinel | null> };

/** A sleeping screen would end tracking. Not every browser can hold it awake, and one low on battery won't. */
async function keepScreenOn(): Promise<WakeLockSentinel | null> {
  return 'wakeLock' in navigator ? navigator.wakeLock.request().catch(() => null) : null;
}

export function createGps(): Gps {
  let take: (readings: Reading[]) => Promise<void>;
  let watch: Watch | null = null;
  let latest: Reading | null = null;
  // Safari goes on answering "prompt" after the user has allowed it.
  let allowed = false;

  async function permission(): Promise<Permission> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' || (state === 'prompt' && allowed) ? 'while_open' : 'denied';
  }

  // Browsers disagree on a position's clock, and one that has just arrived is of now.
  const arrived = ({ coords }: GeolocationPosition): Reading => readingOf({ coords, timestamp: Date.now() });

  const lookOnce = (): Promise<Reading | null> =>
    new Promise((resolve) => {
      const answer = (reading: Reading | null, permitted: boolean): void => {
        allowed = permitted;
        resolve(reading);
      };
      navigator.geolocation.getCurrentPosition(
        (position) => answer(arrived(position), true),
        (error) => answer(null, error.code !== error.PERMISSION_DENIED),
        { ...PRECISE, timeout: 5 * SECOND },
      );
    });

  /** A watch reports changes only, so while it is silent and in sight the car is where it was. */
  function present(): Reading | null {
    if (!latest || document.hidden) return null;
    const time = Date.now();
    return { ...latest, time, speedMs: time - latest.time < STANDING_AFTER_MS ? latest.speedMs : 0 };
  }

  function report(): void {
    const reading = present();
    if (reading) void take([reading]);
  }

  function stop(): void {
    if (!watch) return;
    navigator.geolocation.clearWatch(watch.id);
    clearInterval(watch.repeat);
    void watch.screen.then((lock) => lock?.release());
    watch = latest = null;
  }

  function start(): void {
    stop();
    const moved = (position: GeolocationPosition): void => void take([(latest = arrived(position))]);
    const id = navigator.geolocation.watchPosition(moved, () => (latest = null), PRECISE);
    watch = { id, repeat: setInterval(report, REPEAT_EVERY_MS), screen: keepScreenOn() };
  }

  // A hidden page is told of no moves, so what it knew is out of date.
  document.addEventListener('visibilitychange', () => watch && !document.hidden && start());

  return {
    permission,
    ask: async () => void (await lookOnce()),
    locate: async () => present() ?? ((await permission()) === 'denied' ? null : lookOnce()),
    onReadings: (listener) => void (take = listener),
    async track(pace) {
      // Watching without the permission would raise the browser's prompt unasked.
      if (!pace || (await permission()) === 'denied') stop();
      else if (!watch) start();
    },
  };
}
