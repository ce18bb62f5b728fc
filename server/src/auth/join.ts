import { refusal } from '@cab/core/api/problem';
import { requireNoMembership } from '../companies/user-lock.ts';
import type { Queries, Tx } from '../db/database.ts';
import { assumeAvailable, setDriverStatus, startedTripOf } from '../fleet/driver-status.ts';
import { NO_INVITE } from '../fleet/invites.ts';
import { publishing } from '../live/work.ts';

async function joinAsDriver(tx: Tx, userId: string, code: string, now: string): Promise<boolean> {
  const driver = await tx
    .updateTable('drivers')
    .set(NO_INVITE)
    .where('inviteCode', '=', code)
    .where('inviteExpiresAt', '>', now)
    .returning(['companyId', 'id as driverId'])
    .executeTakeFirst();
  if (!driver) return false;
  await tx
    .insertInto('members')
    .values({ ...driver, userId, role: 'driver' })
    .execute();
  await publishing({ tx, companyId: driver.companyId, now }, async (work) => {
    const started = await startedTripOf(work, driver.driverId);
    await (started
      ? setDriverStatus(work, driver.driverId, 'on_trip')
      : assumeAvailable(work, driver.driverId));
  });
  return true;
}

async function joinAsStaff(tx: Tx, userId: string, code: string, now: string): Promise<boolean> {
  const member = await tx
    .updateTable('members')
    .set({ ...NO_INVITE, userId })
    .where('inviteCode', '=', code)
    .where('inviteExpiresAt', '>', now)
    .returning('companyId')
    .executeTakeFirst();
  if (!member) return false;
  await publishing({ tx, ...member, now }, async (work) =>
    work.publish('office', { type: 'changed', topics: ['staff'] }),
  );
  return true;
}

export async function isInvite(queries: Queries, code: string): Promise<boolean> {
  const invited = queries.selectFrom('drivers').select('id').where('inviteCode', '=', code);
  return (await invited.executeTakeFirst()) !== undefined;
}

export async function joinCompany(tx: Tx, userId: string, code: string, now: string): Promise<void> {
  await requireNoMembership(tx, userId);
  if ((await joinAsDriver(tx, userId, code, now)) || (await joinAsStaff(tx, userId, code, now))) return;
  const unknown = 'This invite code is wrong, used or expired. Ask the office for a new one.';
  throw refusal(404, 'unknown_invite', unknown, { errors: { code: unknown } });
}
