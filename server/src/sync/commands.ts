import { isDeepStrictEqual } from 'node:util';
import { notFound } from '@cab/core/api/problem';
import type { DriverCommand, TripCommand } from '@cab/core/duty/commands';
import { applyToDuty, type Duty, type DutyOutcome, notBefore } from '@cab/core/duty/duty';
import type { EventType } from '@cab/core/trips/events';
import type { Trip } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import { sql } from 'kysely';
import { lockDriver } from '../fleet/driver-queries.ts';
import { recordTappedStatus } from '../fleet/driver-status.ts';
import type { Work } from '../live/work.ts';
import { measured } from '../trips/remeasure.ts';
import { saveTrips, storeTrips } from '../trips/save-trips.ts';
import { IS_HELD, selectTrips } from '../trips/trip-queries.ts';
import { explainRefusal } from './conflicts.ts';

const eventTypes: Record<TripCommand['type'], EventType> = {
  accept: 'trip_accepted',
  decline: 'trip_declined',
  arrived: 'driver_arrived',
  no_show: 'no_show',
  start: 'trip_started',
  end: 'trip_ended',
};

function driverIdOf({ actor }: Work): string {
  if (!actor.driverId) throw notFound('driver');
  return actor.driverId;
}

/** Of a driver's trips only the started one and the tapped ones matter to these commands. */
export async function readDuty(work: Work, commands: DriverCommand[]): Promise<Duty> {
  const { id, status, statusAt } = await lockDriver(work, driverIdOf(work));
  const tapped = commands.flatMap((command) => (command.type === 'status' ? [] : command.tripId));
  const trips = await selectTrips(work)
    .where('driverId', '=', id)
    .where(IS_HELD)
    .where(sql<boolean>`(state = 'started' or id = any(${tapped}))`)
    .execute();
  return { status, statusAt, trips };
}

async function withStatus(work: Work, duty: Duty, status: Duty['status'], at: string): Promise<Duty> {
  return { ...duty, ...(await recordTappedStatus(work, driverIdOf(work), { status, at }, duty.statusAt)) };
}

/** What the driver or the office chose after this time, other than On Trip. */
async function statusChosenAfter(work: Work, at: string): Promise<Duty['status'] | undefined> {
  const latest = await work.tx
    .selectFrom('driverStatuses')
    .select('status')
    .where((is) => is.and({ companyId: work.companyId, driverId: driverIdOf(work) }))
    .where('at', '>', at)
    .where('status', '!=', 'on_trip')
    .orderBy('at', 'desc')
    .orderBy('ordinal', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.status;
}

/**
 * A Start or End joins the status history at its own time. If it arrives after a newer status, the driver is On Trip
 * all the same while the trip runs, and that newer status stands again at an End that came before it.
 */
async function followTrip(work: Work, duty: Duty, trip: Trip, at: string): Promise<Duty> {
  const status = trip.state === 'started' ? 'on_trip' : 'available';
  const recorded = await withStatus(work, duty, status, at);
  const latest = notBefore(at, recorded.statusAt);
  if (latest === at) return recorded;
  const newer = status === 'available' ? await statusChosenAfter(work, at) : undefined;
  return withStatus(work, recorded, newer ?? status, latest);
}

async function saveTap(work: Work, duty: Duty, command: TripCommand, tapped?: Trip): Promise<Duty> {
  const before = duty.trips.find(({ id }) => id === command.tripId);
  if (!before || !tapped || isDeepStrictEqual(before, tapped)) return duty;
  const after = tapped.endedAt ? await measured(work, tapped) : tapped;
  const at = after.endedAt ?? command.at;
  const note = (command.type === 'decline' && command.reason) || null;
  const event = { type: eventTypes[command.type], at, note, changes: changesBetween(before, after) };
  const [saved] = await saveTrips(work, [{ before, after, events: [event] }]);
  const others = duty.trips.filter((trip) => trip !== before);
  const next = { ...duty, trips: saved.endedAt ? others : [saved, ...others] };
  return saved.state === before.state ? next : followTrip(work, next, saved, at);
}

/**
 * Does what was tapped and gives the duty as it is then stored, or gives the reason why not. The caller holds the
 * driver's lock, which also guards the driver's trips.
 */
export async function carryOut(work: Work, duty: Duty, command: DriverCommand): Promise<DutyOutcome> {
  const outcome = applyToDuty(duty, command);
  if (command.type === 'status') {
    return outcome.refused
      ? outcome
      : { ...outcome, duty: await withStatus(work, duty, command.status, command.at) };
  }
  if (outcome.refused) return { ...outcome, problem: await explainRefusal(work, command, outcome.problem) };
  return { ...outcome, duty: await saveTap(work, duty, command, outcome.trip) };
}

/**
 * The driver's phone has confirmed alerts. Each assignment whose own alert is no longer pending has been delivered:
 * one alert stands for all the trips that were sent at its instant.
 */
export async function markDelivered(work: Work): Promise<void> {
  const { id: driverId } = await lockDriver(work, driverIdOf(work));
  const sent = await selectTrips(work)
    .where((is) => is.and({ driverId, state: 'assigned', deliveredAt: null }))
    .where(
      sql<boolean>`not exists (
      select from alerts
      where alerts.company_id = trips.company_id and recipient_id = ${driverId} and for_driver and not delivered
        and alerts.created_at = trips.assigned_at
    )`,
    )
    .execute();
  const delivery = { deliveredAt: work.now, updatedAt: work.now };
  await storeTrips(
    work,
    sent.map((before) => ({ before, after: { ...before, ...delivery } })),
  );
}
