import { type Problem, problemOf } from '../api/problem.ts';
import { FINAL_STATES, OPEN_STATES, type TripState } from './schema.ts';

const allowedIn = {
  edit: OPEN_STATES,
  /** Change the driver or the car. */
  assign: ['unassigned', 'assigned'],
  cancel: OPEN_STATES,
  rebook: OPEN_STATES,
  end: ['started'],
  undo_start: ['started'],
  record_done: ['unassigned', 'assigned'],
  correct_fare: FINAL_STATES,
} satisfies Record<string, TripState[]>;

export type OfficeAction = keyof typeof allowedIn;

/** Whether the office may do this to a trip in this state: for its buttons, and for the server. */
export function officeMay(action: OfficeAction, state: TripState): boolean {
  return allowedIn[action].some((allowed) => allowed === state);
}

const NOT_STARTED = problemOf(409, 'not_started', 'This trip has not been started.');

/** Why a trip in this state refuses what `officeMay` does not allow. */
export const stateProblems: Record<TripState, Problem> = {
  unassigned: NOT_STARTED,
  assigned: NOT_STARTED,
  started: problemOf(
    409,
    'trip_started',
    'This trip is under way. End it, undo its Start, or cancel and rebook.',
  ),
  completed: problemOf(409, 'trip_final', 'This trip is completed. Only its fare can be corrected.'),
  cancelled: problemOf(409, 'trip_final', 'This trip is cancelled. Only its fee can be corrected.'),
};
