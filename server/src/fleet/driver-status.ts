import { refusal } from '@cab/core/api/problem';
import type { Driver, DriverStatus } from '@cab/core/fleet/drivers';
import { sql } from 'kysely';
import { alertDriver } from '../alerts/raise.ts';
import type { Scope } from '../db/database.ts';
import type { CompanyWork, Work } from '../live/work.ts';
import { getDriver, lockDriver, publishDriver } from './driver-queries.ts';

async function recordStatus(
  work: CompanyWork,
  id: string,
  { status, at, assumed }: { status: DriverStatus; at?: string; assumed?: true },
): Promise<Driver> {
  const { tx, companyId, now } = work;
  const since = at ? sql<string>`${at}::timestamptz` : sql<string>`greatest(status_at, ${now})`;
  const current = await tx
    .updateTable('drivers')
    .set({
      status,
      statusAt: since,
      onDutySince: status === 'not_available' ? null : sql`coalesce(on_duty_since, ${since})`,
    })
    .where((is) => is.and({ companyId, id }))
    .where((is) => is('statusAt', 'is', null).or('statusAt', '<=', since))
    .returning('statusAt')
    .executeTakeFirst();
  await tx
    .insertInto('driverStatuses')
    .values({ companyId, driverId: id, status, assumed, at: current?.statusAt ?? at ?? now })
    .execute();
  return publishDriver(work, id);
}

/** Takes back what was assumed since this time, unless somebody has chosen a status since. */
async function withdrawAssumptions({ tx, companyId }: Scope, id: string, at: string): Promise<void> {
  const since = sql`driver_statuses where company_id = ${companyId} and driver_id = ${id} and at > ${at}`;
  await sql`
    with withdrawn as (delete from ${since} and not exists (select from ${since} and not assumed) returning at)
    update drivers set status_at = ${at}
    where company_id = ${companyId} and id = ${id} and exists (select from withdrawn)`.execute(tx);
}

/**
 * Adds a status to the driver's history. It becomes their status unless a newer one stands.
 * Without `at` it takes effect now, whatever a phone with a fast clock has reported.
 */
export async function setDriverStatus(
  work: CompanyWork,
  id: string,
  status: DriverStatus,
  at?: string,
): Promise<Driver> {
  if (at) await withdrawAssumptions(work, id, at);
  return recordStatus(work, id, { status, at });
}

/**
 * Makes a driver Available for want of their own word. A tap of theirs replaces this even if it is dated earlier, as
 * from a phone that was offline or whose clock is slow: nobody who went off duty is to be tracked.
 */
export function assumeAvailable(work: CompanyWork, id: string): Promise<Driver> {
  return recordStatus(work, id, { status: 'available', assumed: true });
}

export async function startedTripOf({ tx, companyId }: Scope, driverId: string): Promise<string | null> {
  const started = tx
    .selectFrom('trips')
    .select('id')
    .where((is) => is.and({ companyId, driverId, state: 'started' }));
  return (await started.executeTakeFirst())?.id ?? null;
}

/** Locks the driver, and refuses while they have a trip under way. */
export async function lockIdleDriver(scope: Scope, id: string): ReturnType<typeof lockDriver> {
  const driver = await lockDriver(scope, id);
  const recordId = await startedTripOf(scope, id);
  if (!recordId) return driver;
  throw refusal(409, 'trip_started', `${driver.name} has a started trip. End or cancel it first.`, {
    recordId,
  });
}

export async function clockDriverOff(work: Work, id: string): Promise<Driver> {
  const { status } = await lockIdleDriver(work, id);
  if (status === 'not_available') return getDriver(work, id);
  await alertDriver(work, id, {
    type: 'clocked_off',
    tripId: null,
    title: 'You are off duty',
    body: `${work.actor.name} set you to Not Available. Tracking has stopped.`,
  });
  return setDriverStatus(work, id, 'not_available');
}
