import type { Problem } from '@cab/core/api/problem';
import type { DriverCommand } from '@cab/core/duty/commands';
import { applyToDuty, notBefore } from '@cab/core/duty/duty';
import { toInstant } from '@cab/core/time/calendar';
import type { Device } from './device.ts';
import type { DriverQueue } from './driver-queue.ts';
import { queueFixOfTap } from './fixes.ts';
import { type DriverState, dutyOf, paceOf } from './state.ts';

type Unstamped<Command> = Command extends unknown ? Omit<Command, 'clientId' | 'at'> : never;
export type Tap = Unstamped<DriverCommand>;

function takesFix(command: DriverCommand): command is Extract<DriverCommand, { type: 'start' | 'end' }> {
  return command.type === 'start' || command.type === 'end';
}

/** The newest status stands, so on a slow clock a status would lose to one that the driver had already seen. */
function timeOf({ type }: Tap, { clockOffsetMs, serverTime, taps }: DriverState, now: number): string {
  const at = toInstant(now + clockOffsetMs);
  return type === 'status' ? notBefore(notBefore(at, serverTime), taps.at(-1)?.at) : at;
}

/** Puts a tap on disk, unless the rules that the server runs refuse it. */
export async function queueTap(
  queue: DriverQueue,
  tap: Tap & { clientId: string },
  now: number,
): Promise<{ command: DriverCommand; problem: Problem | null }> {
  const command = { ...tap, at: timeOf(tap, (await queue.read()).state, now) };
  let problem: Problem | null = null;
  await queue.change(({ state }) => {
    const duty = dutyOf(state);
    const outcome = applyToDuty(duty, command);
    if (outcome.refused) {
      problem = outcome.problem;
      return {};
    }
    return {
      add: [command],
      state: {
        taps: [...state.taps, command],
        asked: state.asked + 1,
        heldSince: takesFix(command) ? now : null,
        // The next reading then counts at once, also if the app is killed before Start has taken its own fix.
        lastSighting: duty.status === 'not_available' || command.type === 'start' ? null : state.lastSighting,
      },
    };
  });
  return { command, problem };
}

/** Start and End each take a fix. The tap is on disk by now, so a slow GPS can't lose it. */
export async function markPlaceOf(
  queue: DriverQueue,
  command: DriverCommand,
  device: Device,
  now: () => number,
): Promise<void> {
  if (!takesFix(command)) return;
  const reading = paceOf((await queue.read()).state) ? await device.locate() : null;
  await queue.change(({ state }) => {
    const fix = queueFixOfTap(state, command, reading, now());
    // If the End has gone ahead, its fix follows at once: the trip's distance isn't final without it.
    const asked = state.asked + (fix.add && command.type === 'end' ? 1 : 0);
    return { ...fix, state: { ...fix.state, asked, heldSince: null } };
  });
}
