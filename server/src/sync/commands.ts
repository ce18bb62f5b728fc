import { isDeepStrictEqual } from 'node:util';
import { notFound, type Problem } from '@cab/core/api/problem';
import type { DriverCommand, TripCommand } from '@cab/core/duty/commands';
import { applyToDuty, type Duty, notAfter, notBefore } from '@cab/core/duty/duty';
import type { Verdict } from '@cab/core/sync/schema';
import type { EventType } from '@cab/core/trips/events';
import type { Trip } from '@cab/core/trips/schema';
import { changesBetween } from '@cab/core/trips/timeline';
import { sql } from 'kysely';
import { lockDriver } from '../fleet/driver-queries.ts';
import { setDriverStatus } from '../fleet/driver-status.ts';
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

/** Of a driver's trips only the started one and the tapped one matter to a command. */
async function readDuty(work: Work, command: DriverCommand): Promise<Duty> {
  const { id, status, statusAt } = await lockDriver(work, driverIdOf(work));
  const tapped = command.type === 'status' ? null : command.tripId;
  const trips = await selectTrips(work)
    .where('driverId', '=', id)
    .where(IS_HELD)
    .where(sql<boolean>`(state = 'started' or id = ${tapped})`)
    .execute();
  return { status, statusAt, trips };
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
async function followTrip(work: Work, trip: Trip, at: string): Promise<void> {
  const driverId = driverIdOf(work);
  const status = trip.state === 'started' ? 'on_trip' : 'available';
  const { statusAt } = await setDriverStatus(work, driverId, status, at);
  const latest = notBefore(at, statusAt);
  if (latest === at) return;
  const newer = status === 'available' ? await statusChosenAfter(work, at) : undefined;
  await setDriverStatus(work, driverId, newer ?? status, latest);
}

async function saveTap(work: Work, duty: Duty, command: TripCommand, tapped: Trip): Promise<void> {
  const before = duty.trips.find(({ id }) => id === tapped.id);
  if (!before || isDeepStrictEqual(before, tapped)) return;
  const after = tapped.endedAt ? await measured(work, tapped) : tapped;
  const at = after.endedAt ?? command.at;
  const note = (command.type === 'decline' && command.reason) || null;
  const event = { type: eventTypes[command.type], at, note, changes: changesBetween(before, after) };
  await saveTrips(work, [{ before, after, events: [event] }]);
  if (after.state !== before.state) await followTrip(work, after, at);
}

/** Does what was tapped, or gives the reason why not. */
async function carryOut(work: Work, command: DriverCommand): Promise<Problem | undefined> {
  const duty = await readDuty(work, command);
  const outcome = applyToDuty(duty, command);
  if (outcome.refused) {
    return command.type === 'status' ? outcome.problem : explainRefusal(work, command, outcome.problem);
  }
  if (command.type === 'status') await setDriverStatus(work, driverIdOf(work), command.status, command.at);
  else if (outcome.trip) await saveTap(work, duty, command, outcome.trip);
  return undefined;
}

/** Judges one of a driver's taps, once. The caller holds the driver's lock, which also guards the driver's trips. */
export async function applyCommand(work: Work, command: DriverCommand): Promise<Verdict> {
  const { tx, companyId, now } = work;
  const { clientId } = command;
  const key = { companyId, driverId: driverIdOf(work), clientId };
  const earlier = await tx
    .selectFrom('commandVerdicts')
    .select('problem')
    .where((is) => is.and(key))
    .executeTakeFirst();
  if (earlier?.problem) return { clientId, outcome: 'refused', problem: earlier.problem as Problem };
  if (earlier) return { clientId, outcome: 'duplicate' };

  const problem = await carryOut(work, { ...command, at: notAfter(command.at, now) });
  await tx
    .insertInto('commandVerdicts')
    .values({ ...key, problem: problem && JSON.stringify(problem) })
    .execute();
  return problem ? { clientId, outcome: 'refused', problem } : { clientId, outcome: 'applied' };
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
