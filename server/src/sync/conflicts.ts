import { notFound, type Problem, problemOf } from '@cab/core/api/problem';
import type { TripCommand } from '@cab/core/duty/commands';
import type { TripEvent } from '@cab/core/trips/events';
import type { Trip } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import type { Work } from '../live/work.ts';
import { noteOnTimeline } from '../trips/save-trips.ts';
import { selectEvents, selectTrips } from '../trips/trip-queries.ts';

/** What the office did to a trip that overrules this driver, judged by the events that name them. */
function overruling(
  trip: Trip,
  driverId: string,
  own: TripEvent[],
  { type }: TripCommand,
): Problem | undefined {
  if (trip.driverId !== driverId)
    return problemOf(409, 'trip_moved', 'This trip is no longer assigned to you.');
  if (trip.state === 'cancelled')
    return problemOf(409, 'trip_cancelled', 'The office has cancelled this trip.');
  if (own.some((event) => event.type === 'trip_ended' && event.byOffice)) {
    return problemOf(409, 'trip_final', 'The office has already ended this trip.');
  }
  if (type === 'end' && trip.state === 'assigned' && own.some((event) => event.type === 'start_undone')) {
    return problemOf(409, 'not_started', "The office has undone this trip's Start.");
  }
  return undefined;
}

/** Whether it is a new one: a Start and its End are one conflict, and one alert. */
async function openConflict({ tx, companyId }: Work, tripId: string, driverId: string): Promise<boolean> {
  const opened = await tx
    .insertInto('conflicts')
    .values({ companyId, tripId, driverId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('tripId')
    .executeTakeFirst();
  return opened !== undefined;
}

/**
 * The office's change stands, and the tap goes on the timeline with any fare that came with it. The trip may be
 * another driver's by now, so its row is neither locked nor written.
 */
async function recordConflict(work: Work, trip: Trip, driverId: string, command: TripCommand): Promise<void> {
  const { fare = null, payment = null } = command.type === 'end' ? command : {};
  const changes = changesBetween({ ...trip, fare: null, payment: null }, { ...trip, fare, payment });
  const { at, type: note } = command;
  const event = {
    type: 'offline_conflict',
    at,
    note,
    changes,
    driverId,
    driverName: work.actor.name,
  } as const;
  const bothSayDone = trip.state === 'completed' && trip.driverId === driverId;
  const agreed = bothSayDone && (fare === null || fare === trip.fare);
  await noteOnTimeline(work, trip, event, !agreed && (await openConflict(work, trip.id, driverId)));
}

/** Gives a refused tap the reason that only the server knows, and records a Start or End that crossed a change. */
export async function explainRefusal(work: Work, command: TripCommand, problem: Problem): Promise<Problem> {
  const { driverId } = work.actor;
  const { tripId, type } = command;
  const trip = await selectTrips(work).where('id', '=', tripId).executeTakeFirst();
  const own = await selectEvents(work)
    .where((is) => is.and({ tripId, driverId }))
    .execute();
  if (!trip || !driverId || (trip.driverId !== driverId && own.length === 0)) return notFound('trip').problem;

  const overruled = overruling(trip, driverId, own, command);
  if (!overruled) {
    return trip.state === 'completed'
      ? problemOf(409, 'trip_final', 'This trip has already ended.')
      : problem;
  }
  if (type === 'start' || type === 'end') await recordConflict(work, trip, driverId, command);
  return overruled;
}
