import { type Problem, problemOf } from '../api/problem.ts';
import type { FixItem } from '../sync/schema.ts';
import { MINUTE } from '../time/calendar.ts';
import { type DutyHistory, wasOnDuty } from './on-duty.ts';
import { NO_HEADING } from './schema.ts';

export const WORST_ACCURACY_M = 100;
/** How far a phone's clock may be off before its times need correcting. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE;
const HIGHEST_SPEED_KMH = 2000;

/** A fix as it is stored, with its time in milliseconds. */
export interface Fix extends Omit<FixItem, 'type' | 'at'> {
  at: number;
  place: string | null;
}

function hundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function toFix({ clientId, at, tripId, lat, lng, speedKmh, headingDeg, accuracyM }: FixItem): Fix {
  return {
    clientId,
    at: Date.parse(at),
    tripId,
    lat,
    lng,
    speedKmh: hundredths(Math.min(Math.max(speedKmh, 0), HIGHEST_SPEED_KMH)),
    headingDeg: headingDeg >= 0 && headingDeg <= 360 ? hundredths(headingDeg) % 360 : NO_HEADING,
    accuracyM: hundredths(accuracyM),
    place: null,
  };
}

export interface Circumstances extends DutyHistory {
  now: number;
  /** When a newer phone took over from the one that sends. */
  trackedUntil: number;
}

const INACCURATE = problemOf(422, 'inaccurate', `This fix is not accurate to ${WORST_ACCURACY_M} m.`);
const AHEAD = problemOf(422, 'in_the_future', "This fix is dated in the future. Check the phone's clock.");
const REPLACED = problemOf(409, 'not_tracking', 'Another phone had taken over tracking by then.');
const OFF_DUTY = problemOf(409, 'off_duty', 'This fix was taken while you were Not Available.');

/** Why a fix is not stored, if it is not. It is judged by its own time, not by when it arrives. */
export function objectionTo({ at, accuracyM }: Fix, circumstances: Circumstances): Problem | undefined {
  // iOS marks a position that it does not vouch for with a negative accuracy.
  if (accuracyM < 0 || accuracyM > WORST_ACCURACY_M) return INACCURATE;
  if (at > circumstances.now + CLOCK_TOLERANCE_MS) return AHEAD;
  if (at > circumstances.trackedUntil) return REPLACED;
  return wasOnDuty(circumstances, at) ? undefined : OFF_DUTY;
}
