import { refusal } from '@cab/core/api/problem';
import { type Duty, notBefore } from '@cab/core/duty/duty';
import type { Driver, DriverStatus } from '@cab/core/fleet/drivers';
import { sql } from 'kysely';
import { alertDriver } from '../alerts/raise.ts';
import type { Scope } from '../db/database.ts';
import type { CompanyWork, Work } from '../live/work.ts';
import { getDriver, lockDriver, publishDriver } from './driver-queries.ts';

type StatusNow = Pick<Duty, 'status' | 'statusAt'>;

/** Adds a status to the history and, unless a newer one stands, makes it the driver's and gives it. */
async function recordStatus(
  { tx, companyId, now }: CompanyWork,
  id: string,
  { status, at, assumed = false }: { status: DriverStatus; at?: string; assumed?: boolean },
): Promise<StatusNow | undefined> {
  const since = at ? sql`${at}::timestamptz` : sql`greatest(status_at, ${now})`;
  const onDutySince = status === 'not_available' ? null : sql`coalesce(on_duty_since, ${since})`;
  const { rows } = await sql<StatusNow>`
    with current as (
      update drivers set status = ${status}, status_at = ${since}, on_duty_since = ${onDutySince}
      where company_id = ${companyId} and id = ${id} and (status_at is null or status_at <= ${since})
      returning status, status_at
    ), history as (
      insert into driver_statuses (company_id, driver_id, status, assumed, at)
      values (${companyId}, ${id}, ${status}, ${assumed}, coalesce((select status_at from current), ${at ?? now}))
    )
    select * from current`.execute(tx);
  return rows[0];
}

/** Takes back what was assumed since this time, unless somebody has chosen a status since. */
async function withdrawAssumptions({ tx, companyId }: Scope, id: string, at: string): Promise<void> {
  const since = sql`driver_statuses where company_id = ${companyId} and driver_id = ${id} and at > ${at}`;
  await sql`
    with withdrawn as (delete from ${since} and not exists (select from ${since} and not assumed) returning at)
    update drivers set status_at = ${at}
    where company_id = ${companyId} and id = ${id} and exists (select from withdrawn)`.execute(tx);
}

/** Records a status at the time of a driver's tap, and gives it unless a newer one stands. The caller publishes it. */
export async function recordTappedStatus(
  work: CompanyWork,
  id: string,
  tap: { status: DriverStatus; at: string },
  statusAt: Duty['statusAt'],
): Promise<StatusNow | undefined> {
  if (notBefore(tap.at, statusAt) !== tap.at) await withdrawAssumptions(work, id, tap.at);
  return recordStatus(work, id, tap);
}

/** Takes effect now, whatever a phone with a fast clock has reported. */
export async function setDriverStatus(work: CompanyWork, id: string, status: DriverStatus): Promise<Driver> {
  await recordStatus(work, id, { status });
  return publishDriver(work, id);
}

/**
 * Makes a driver Available for want of their own word. A tap of theirs replaces this even if it is dated earlier, as
 * from a phone that was offline or whose clock is slow: nobody who went off duty is to be tracked.
 */
export async function assumeAvailable(work: CompanyWork, id: string): Promise<Driver> {
  await recordStatus(work, id, { status: 'available', assumed: true });
  return publishDriver(work, id);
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
