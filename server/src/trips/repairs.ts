import type { Parsed } from '@cab/core/api/endpoint';
import { invalid } from '@cab/core/api/problem';
import { notAfter, notBefore } from '@cab/core/duty/duty';
import { MINUTE } from '@cab/core/time/calendar';
import { stopErrors } from '@cab/core/trips/booking';
import type { endForDriver, rebookTrip, recordAsDone } from '@cab/core/trips/repairs';
import type { Trip } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import type { Work } from '../live/work.ts';
import { asBooked, blankTrip, refuseErrors } from './book.ts';
import { cancelling } from './cancel.ts';
import { loadNamedRecords } from './named-records.ts';
import { newReferences } from './references.ts';
import { releaseDriver } from './release-driver.ts';
import { measured } from './remeasure.ts';
import { eventsOfEdit, revise } from './revise.ts';
import { type NewEvent, noteOnTimeline, saveTrips } from './save-trips.ts';
import { lockTrip, requireState } from './trip-locks.ts';

async function save(work: Work, before: Trip, after: Trip, events: NewEvent[]): Promise<Trip> {
  await releaseDriver(work, before);
  const [saved] = await saveTrips(work, [{ before, after: await measured(work, after), events }]);
  return saved;
}

/** The office types whole minutes on a clock of its own, so an End within a minute or two of its bounds is moved. */
function endBetween(typed: string, startedAt: string, now: string): string {
  if (Date.parse(typed) <= Date.parse(startedAt) - MINUTE) {
    throw invalid({ endedAt: "A trip can't end before it started." });
  }
  if (Date.parse(typed) > Date.parse(now) + 2 * MINUTE) {
    throw invalid({ endedAt: 'This time has not come yet.' });
  }
  return notBefore(notAfter(typed, now), startedAt);
}

export async function endFor(
  work: Work,
  id: string,
  how: Parsed<typeof endForDriver>['body'],
): Promise<Trip> {
  const { trip } = await lockTrip(work, id);
  requireState(trip, 'end');
  const { fare = trip.fare, payment = trip.payment } = how;
  const endedAt = endBetween(how.endedAt ?? work.now, trip.startedAt ?? work.now, work.now);
  const after: Trip = { ...trip, state: 'completed', endedAt, fare, payment };
  return save(work, trip, after, [{ type: 'trip_ended', at: endedAt, changes: changesBetween(trip, after) }]);
}

export async function recordDone(
  work: Work,
  id: string,
  how: Parsed<typeof recordAsDone>['body'],
): Promise<Trip> {
  const { trip } = await lockTrip(work, id, how);
  requireState(trip, 'record_done');
  const driven = revise(trip, how, await loadNamedRecords(work, [how, trip]), work.now);
  if (!driven.driverId) throw invalid({ driverId: 'Choose who drove this trip.' });
  const startedAt = notAfter(how.startedAt, work.now);
  const endedAt = endBetween(how.endedAt, startedAt, work.now);
  return save(
    work,
    trip,
    { ...driven, state: 'completed', startedAt, endedAt, declinedAt: null, noShowAt: null },
    [
      ...eventsOfEdit(trip, driven),
      { type: 'trip_started', at: startedAt },
      { type: 'trip_ended', at: endedAt },
    ],
  );
}

export async function takeBackStart(work: Work, id: string): Promise<Trip> {
  const { trip } = await lockTrip(work, id);
  requireState(trip, 'undo_start');
  return save(work, trip, { ...trip, state: 'assigned', startedAt: null }, [{ type: 'start_undone' }]);
}

const KEPT_IN_REBOOKING = [
  ...(['customerId', 'customerName', 'customerPhone', 'billToId', 'billToName'] as const),
  ...(['pickupText', 'pickupLat', 'pickupLng', 'dropText', 'dropLat', 'dropLng'] as const),
  ...(['notes', 'passengers', 'flightNumber', 'fare', 'payment'] as const),
];

export async function rebook(
  work: Work,
  id: string,
  copyId: string,
  how: Parsed<typeof rebookTrip>['body'],
): Promise<Trip> {
  refuseErrors(stopErrors(how));
  const { trip } = await lockTrip(work, id, how);
  const [reference] = await newReferences(work, 1);
  const blank = blankTrip(work, {
    ...Object.fromEntries(KEPT_IN_REBOOKING.map((field) => [field, trip[field]])),
    id: copyId,
    reference,
    scheduledAt: notBefore(trip.scheduledAt, work.now),
  });
  const copy = revise(blank, how, await loadNamedRecords(work, [how]), work.now);
  const reason = [how.reason, `Rebooked as ${copy.reference}`].filter(Boolean).join(' · ');
  const [saved] = await saveTrips(work, [
    asBooked(copy, `In place of ${trip.reference}`),
    await cancelling(work, trip, { reason }),
  ]);
  return saved;
}

export async function settle(work: Work, id: string, reason?: string): Promise<Trip> {
  const { trip } = await lockTrip(work, id);
  const settled = await work.tx
    .deleteFrom('conflicts')
    .where((is) => is.and({ companyId: work.companyId, tripId: id }))
    .returning('driverId')
    .executeTakeFirst();
  if (!settled) return trip;
  const event: NewEvent = { type: 'conflict_settled', note: reason || null, driverName: null, ...settled };
  await noteOnTimeline(work, trip, event);
  return trip;
}
