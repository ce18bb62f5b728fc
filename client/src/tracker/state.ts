import type { DriverCommand } from '@cab/core/duty/commands';
import { applyToDuty, type Duty } from '@cab/core/duty/duty';
import type { DriverStatus } from '@cab/core/fleet/drivers';
import type { Pace, Sighting } from '@cab/core/tracking/cadence';
import type { Trip } from '@cab/core/trips/schema';

/** A tap that the phone took and the server then refused. */
export interface RefusedTap {
  tap: DriverCommand;
  reason: string;
  pickupText?: string;
}

/** What a driver's queue keeps on disk beside its items. The app and the task know nothing else. */
export interface DriverState {
  /** The server's last word, with `trips`. Null until the first sync. */
  server: { status: DriverStatus; tracks: boolean; revision: number } | null;
  trips: Trip[];
  /** The taps among the waiting items, so that no screen has to read a backlog of fixes. */
  taps: DriverCommand[];
  refusedTaps: RefusedTap[];
  /** What the cadence counts from. */
  lastSighting: Sighting | null;
  lastFixAt: string | null;
  clockOffsetMs: number;
  /** When the last answered request left, by the device's clock. */
  syncedAt: number | null;
  /** When its reply was made, by the server's. */
  serverTime: string | null;
  /** A request is wanted soon while `asked` is past `answered`. A tap holds it briefly, for its fix. */
  asked: number;
  answered: number;
  heldSince: number | null;
  shownAlertIds: string[];
  unconfirmedAlertIds: string[];
}

export const blankState: DriverState = {
  server: null,
  trips: [],
  taps: [],
  refusedTaps: [],
  lastSighting: null,
  lastFixAt: null,
  clockOffsetMs: 0,
  syncedAt: null,
  serverTime: null,
  asked: 0,
  answered: 0,
  heldSince: null,
  shownAlertIds: [],
  unconfirmedAlertIds: [],
};

/** The server's last word with the waiting taps applied, and the trips that those taps ended. */
export function dutyOf({ server, trips, taps }: DriverState): Duty & { ended: Trip[] } {
  let duty: Duty = { status: server?.status ?? 'not_available', trips };
  const ended: Trip[] = [];
  for (const tap of taps) {
    const outcome = applyToDuty(duty, tap);
    if (outcome.refused) continue;
    duty = outcome.duty;
    if (outcome.trip?.state === 'completed') ended.unshift(outcome.trip);
  }
  return { ...duty, ended };
}

/** Null while this device must not track. */
export function paceOf(state: DriverState & { paused?: boolean }): Pace | null {
  if (state.paused || !state.server?.tracks) return null;
  return ({ on_trip: 'trip', available: 'idle', not_available: null } as const)[dutyOf(state).status];
}
