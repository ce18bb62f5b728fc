import { SECOND } from '@cab/core/time/calendar';
import { CLOCK_TOLERANCE_MS } from '@cab/core/tracking/fix-rules';

const NOISE_MS = 10 * SECOND;

/** What to add to the device's clock from now on, given a reply and when its request left and came back. */
export function learnOffset(known: number, serverTime: string, left: number, back: number): number {
  // The app was suspended, or the clock was changed, while the request was on its way.
  if (Math.abs(back - left) > NOISE_MS) return known;
  // Counting from the reply's arrival errs towards the past, which the server never refuses.
  const measured = Date.parse(serverTime) - back;
  // A correction that followed each reply's delay would bend the gaps between fixes.
  if (Math.abs(measured - known) <= NOISE_MS) return known;
  return Math.abs(measured) > CLOCK_TOLERANCE_MS ? measured : 0;
}

/** Some phones date a fix by the satellites, which are right even when the phone's own clock is wrong. */
export function trueTimeOfFix(time: number, now: number, offsetMs: number): number {
  const ageIfTrue = now + offsetMs - time;
  const bySatellites = ageIfTrue > -NOISE_MS && ageIfTrue < Math.abs(now - time);
  return bySatellites ? time : time + offsetMs;
}
