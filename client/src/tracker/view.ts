import type { DriverCommand } from '@cab/core/duty/commands';
import type { DriverStatus } from '@cab/core/fleet/drivers';
import { toInstant } from '@cab/core/time/calendar';
import type { Trip } from '@cab/core/trips/schema';
import type { DriverQueue } from './driver-queue.ts';
import { dutyOf, type RefusedTap } from './state.ts';

/** What a driver's screens show: the last server state, with the waiting taps applied. */
export interface DriverView {
  memberId: string;
  /** False until the first sync after signing in. */
  loaded: boolean;
  status: DriverStatus;
  trips: Trip[];
  /** Ended on this device, and not yet sent. Newest first. */
  ended: Trip[];
  /** False once a newer phone has signed in. */
  tracks: boolean;
  waitingTaps: DriverCommand[];
  waitingFixes: number;
  refusedTaps: RefusedTap[];
  /** The last request got no verdict. */
  failing: boolean;
  /** The server no longer takes this session as this driver. */
  shutOut: boolean;
  lastFixAt: string | null;
  syncedAt: string | null;
  clockOffsetMs: number;
}

export async function readView(memberId: string, queue: DriverQueue): Promise<DriverView> {
  const { state, size } = await queue.read();
  const { status, trips, ended } = dutyOf(state);
  const { server, taps, refusedTaps, lastFixAt, syncedAt, clockOffsetMs } = state;
  return {
    memberId,
    loaded: server !== null,
    status,
    trips,
    ended,
    tracks: server?.tracks ?? true,
    waitingTaps: taps,
    waitingFixes: size - taps.length,
    refusedTaps,
    failing: state.failed !== null,
    shutOut: state.paused,
    lastFixAt,
    syncedAt: syncedAt === null ? null : toInstant(syncedAt + clockOffsetMs),
    clockOffsetMs,
  };
}
