import { type Problem, problemOf } from '../api/problem.ts';
import { type DriverStatus, statusNames } from '../fleet/drivers.ts';
import { toInstant } from '../time/calendar.ts';
import type { Trip } from '../trips/schema.ts';
import type { DriverCommand, StatusCommand, TripCommand } from './commands.ts';

/** All that decides what a driver may do. */
export interface Duty {
  status: DriverStatus;
  /** When that status was set. Given this, an older status leaves it standing. */
  statusAt?: string | null;
  /** The driver's assigned and started trips. */
  trips: Trip[];
}

/** `trip` is the one that the command changed. An ended trip has left `duty.trips`. */
export type DutyOutcome = { refused: false; duty: Duty; trip?: Trip } | { refused: true; problem: Problem };

function refuse(code: string, detail: string): DutyOutcome {
  return { refused: true, problem: problemOf(409, code, detail) };
}

function isBefore(at: string, other?: string | null): boolean {
  return other ? Date.parse(at) < Date.parse(other) : false;
}

/** The instant in UTC, or the bound if it comes before that. */
export function notBefore(at: string, bound?: string | null): string {
  return bound && isBefore(at, bound) ? bound : toInstant(at);
}

export function notAfter(at: string, bound: string): string {
  return isBefore(bound, at) ? bound : toInstant(at);
}

export function startedTrip({ trips }: Pick<Duty, 'trips'>): Trip | undefined {
  return trips.find((trip) => trip.state === 'started');
}

function withTrip(duty: Duty, trip: Trip, status = duty.status): DutyOutcome {
  const trips = duty.trips
    .map((each) => (each.id === trip.id ? trip : each))
    .filter((each) => each.state !== 'completed');
  return { refused: false, duty: { ...duty, status, trips }, trip };
}

function pickStatus(duty: Duty, { status, at }: StatusCommand): DutyOutcome {
  const started = startedTrip(duty);
  const superseded = isBefore(at, duty.statusAt);
  if (started && status !== 'on_trip' && !(superseded && isBefore(at, started.startedAt))) {
    return refuse('trip_started', `End your trip before you switch to ${statusNames[status]}.`);
  }
  return { refused: false, duty: superseded ? duty : { ...duty, status } };
}

function end(duty: Duty, trip: Trip, command: Extract<TripCommand, { type: 'end' }>): DutyOutcome {
  if (!trip.startedAt) return refuse('not_started', 'This trip has not been started.');
  const endedAt = notBefore(command.at, trip.startedAt);
  const { fare = trip.fare, payment = trip.payment } = command;
  const leftSince = duty.status === 'not_available' && isBefore(endedAt, duty.statusAt);
  const completed: Trip = { ...trip, state: 'completed', endedAt, fare, payment };
  return withTrip(duty, completed, leftSince ? duty.status : 'available');
}

function tapOnTrip(duty: Duty, command: TripCommand): DutyOutcome {
  const trip = duty.trips.find(({ id }) => id === command.tripId);
  if (!trip) return refuse('trip_gone', 'This trip is no longer assigned to you.');
  if (command.type === 'end') return end(duty, trip, command);
  if (trip.state === 'started') return refuse('already_started', 'This trip has already started.');

  const at = toInstant(command.at);
  // Whatever else a driver does about a trip shows that they have it and have taken it on.
  const seen = { ...trip, deliveredAt: trip.deliveredAt ?? at };
  const taken = { ...seen, acceptedAt: trip.acceptedAt ?? at, declinedAt: null };
  switch (command.type) {
    case 'accept':
      return withTrip(duty, taken);
    case 'decline':
      return withTrip(duty, { ...seen, acceptedAt: null, declinedAt: trip.declinedAt ?? at });
    case 'arrived':
      return withTrip(duty, { ...taken, arrivedAt: trip.arrivedAt ?? at });
    case 'no_show':
      return withTrip(duty, { ...taken, noShowAt: trip.noShowAt ?? at });
    case 'start':
      if (startedTrip(duty)) return refuse('trip_started', 'End your current trip before you start another.');
      return withTrip(duty, { ...taken, state: 'started', startedAt: at, noShowAt: null }, 'on_trip');
  }
}

/** What a driver may do. The phone runs this on its pending taps, and the server under the driver's lock. */
export function applyToDuty(duty: Duty, command: DriverCommand): DutyOutcome {
  return command.type === 'status' ? pickStatus(duty, command) : tapOnTrip(duty, command);
}
