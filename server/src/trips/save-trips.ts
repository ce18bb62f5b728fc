import type { TripEvent } from '@cab/core/trips/events';
import type { Trip } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import { raising } from '../alerts/raise.ts';
import { inserting, type Write, writeTogether } from '../db/writes.ts';
import type { CompanyWork, Work } from '../live/work.ts';
import { giveWay } from './give-way.ts';
import { alertsAbout, type Happening } from './trip-alerts.ts';
import { concernsDriver } from './trip-queries.ts';
import { addingTrips, changingTrips, type Revision } from './trip-rows.ts';

/** A line for the timeline. It is now, by the actor and about the trip's driver, unless it says otherwise. */
export type NewEvent = Pick<TripEvent, 'type'> &
  Partial<Pick<TripEvent, 'at' | 'note' | 'changes' | 'driverId' | 'driverName'>>;

export type TripChange = Revision & { events: NewEvent[] };

// Past this, screens are told to fetch again instead.
const MOST_TRIPS_SENT = 10;

function announce({ publish }: CompanyWork, revisions: Revision[], driverIds: string[]): void {
  const fetchAgain = (to: 'office' | { driverId: string }): void =>
    publish(to, { type: 'changed', topics: ['trips'] });
  if (revisions.length > MOST_TRIPS_SENT) {
    fetchAgain('office');
    for (const driverId of driverIds) fetchAgain({ driverId });
    return;
  }
  for (const { before, after: trip } of revisions) {
    publish('office', { type: 'trip', trip });
    if (trip.driverId) publish({ driverId: trip.driverId }, { type: 'trip', trip });
    if (before?.driverId && before.driverId !== trip.driverId) fetchAgain({ driverId: before.driverId });
  }
}

function storing(work: CompanyWork, revisions: Revision[]): Write[] {
  const { companyId } = work;
  const named = revisions.flatMap(({ before, after }) =>
    [before?.driverId ?? [], after.driverId ?? []].flat(),
  );
  const driverIds = [...new Set(named)];
  announce(work, revisions, driverIds);
  const tellPhones = sql`update drivers set revision = revision + 1 where company_id = ${companyId} and id = any(${driverIds})`;
  return [
    addingTrips(revisions),
    changingTrips(companyId, revisions),
    named.length > 0 ? tellPhones : undefined,
  ];
}

/** Writes what nobody did, such as a delivery or a distance measured again: no event, no alert. */
export async function storeTrips(work: CompanyWork, revisions: Revision[]): Promise<void> {
  await writeTogether(work.tx, ...storing(work, revisions));
}

function happeningOf(
  { companyId, now, actor }: Work,
  { before, after }: Revision,
  event: NewEvent,
): Happening {
  // A driver who loses a trip learns nothing of what else the same edit changed.
  const trip = before && event.type === 'trip_unassigned' ? { ...before, driverId: null } : after;
  const { id: tripId, driverId, driverName } = trip;
  const by = { actorName: actor.name, byOffice: actor.driverId === null };
  const usual = { at: now, driverId, driverName, note: null, changes: [] };
  return { trip, event: { id: crypto.randomUUID(), companyId, tripId, ...by, ...usual, ...event } };
}

function recording(work: Work, happenings: Happening[], announced = true): Write {
  for (const { event, trip } of announced ? happenings : []) {
    const { driverId } = trip;
    work.publish('office', { type: 'event', event });
    if (driverId && concernsDriver(event, driverId)) work.publish({ driverId }, { type: 'event', event });
  }
  return inserting(
    'events',
    happenings.map(({ event }) => event),
  );
}

/** Adds a line to the timeline of a trip that stays as it is. It needs no lock, and alerts only if told to. */
export async function noteOnTimeline(work: Work, trip: Trip, event: NewEvent, alert = false): Promise<void> {
  const happenings = [happeningOf(work, { before: trip, after: trip }, event)];
  const alerts = alert ? await alertsAbout(work, happenings) : [];
  await writeTogether(work.tx, recording(work, happenings), raising(work, alerts));
}

function stamped({ actor, now }: Work, change: TripChange): TripChange {
  // A driver's tap never makes the office's edit stale.
  const version = (change.before?.version ?? 0) + (actor.driverId ? 0 : 1);
  return { ...change, after: { ...change.after, version, updatedAt: now } };
}

/**
 * How every change that somebody makes to trips is written: with its events, alerts and live messages, in the
 * caller's transaction and under its locks. Gives the trips as saved. A change with no event is none.
 */
export async function saveTrips<const Changes extends TripChange[]>(
  work: Work,
  changes: Changes,
): Promise<{ [Index in keyof Changes]: Trip }> {
  await giveWay(changes.length);
  const all = changes.map((change) => (change.events.length > 0 ? stamped(work, change) : change));
  const real = all.filter(({ events }) => events.length > 0);
  const happenings = real.flatMap((change) => change.events.map((event) => happeningOf(work, change, event)));
  await writeTogether(
    work.tx,
    ...storing(work, real),
    recording(work, happenings, real.length <= MOST_TRIPS_SENT),
    raising(work, await alertsAbout(work, happenings)),
  );
  return all.map(({ after }) => after) as { [Index in keyof Changes]: Trip };
}
