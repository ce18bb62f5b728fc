import { randomBytes } from 'node:crypto';
import { toInstant } from '@cab/core/time/calendar';
import { sql } from 'kysely';
import { lockUser } from '../companies/user-lock.ts';
import type { Tx } from '../db/database.ts';
import { lockDriver } from '../fleet/driver-queries.ts';
import { setDriverStatus, startedTripOf } from '../fleet/driver-status.ts';
import { type Caller, hashToken, SESSION_LIFE_MS } from '../http/find-caller.ts';
import { publishing } from '../live/work.ts';

/** The newest phone tracks; a browser only while no phone is signed in. */
async function chooseTracker(tx: Tx, userId: string, now: string): Promise<void> {
  await sql`
    update sessions set tracked_until = case when id = (
      select id from sessions
      where user_id = ${userId} and last_used_at > ${toInstant(Date.parse(now) - SESSION_LIFE_MS)}
      order by on_phone desc, ordinal desc limit 1
    ) then null else coalesce(tracked_until, ${now}) end
    where user_id = ${userId}`.execute(tx);
}

/** A driver who signed out during a trip is On Trip again on signing in, so that its route goes on. */
async function resumeStartedTrip(tx: Tx, userId: string, now: string): Promise<void> {
  const member = await tx
    .selectFrom('members')
    .select(['companyId', 'driverId'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!member?.driverId) return;
  const { companyId, driverId } = member;
  await publishing({ tx, companyId, now }, async (work) => {
    const { status } = await lockDriver(work, driverId);
    if (status !== 'on_trip' && (await startedTripOf(work, driverId)))
      await setDriverStatus(work, driverId, 'on_trip');
    work.publish({ driverId }, { type: 'changed', topics: ['me'] });
  });
}

/** Signs in the owner of an address, making their account on first use, and gives the session's token. */
export async function openSession(tx: Tx, email: string, onPhone: boolean, now: string): Promise<string> {
  const user = await tx
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ tokenHash: Buffer.from(hashToken(token), 'hex'), userId: user.id, onPhone, lastUsedAt: now })
    .execute();
  await chooseTracker(tx, user.id, now);
  await resumeStartedTrip(tx, user.id, now);
  return token;
}

export async function closeSession(
  tx: Tx,
  { sessionId, userId, member }: Caller,
  now: string,
): Promise<void> {
  await lockUser(tx, userId);
  const closed = await tx
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('trackedUntil')
    .executeTakeFirst();
  await chooseTracker(tx, userId, now);
  if (!member) return;
  await publishing({ tx, companyId: member.companyId, now }, async (work) => {
    work.publish({ sessionId }, { type: 'access_ended' });
    if (!member.driverId || closed?.trackedUntil !== null) return;
    // The driver, or the whole company, may be deleted while this waits for the lock.
    const driver = await tx
      .selectFrom('drivers')
      .select('id')
      .where('companyId', '=', member.companyId)
      .where('id', '=', member.driverId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (driver) await setDriverStatus(work, driver.id, 'not_available');
  });
}
