import type { Me } from '@cab/core/auth/schema';
import { signedOut } from '@cab/core/api/problem';
import { lockUser } from '../companies/user-lock.ts';
import type { Tx } from '../db/database.ts';
import { getCar } from '../fleet/cars.ts';
import { endDriverAccess } from '../fleet/driver-access.ts';
import { getDriver, publishDriver } from '../fleet/driver-queries.ts';
import type { Caller } from '../http/find-caller.ts';
import { publishing } from '../live/work.ts';
import { removeStaffMember } from '../staff/staff.ts';

export async function readMe(tx: Tx, userId: string): Promise<Me> {
  const user = await tx
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  const member = await tx.selectFrom('members').selectAll().where('userId', '=', userId).executeTakeFirst();
  const company =
    member &&
    (await tx.selectFrom('companies').selectAll().where('id', '=', member.companyId).executeTakeFirst());
  if (!company) return { user, member: null, company: null, driver: null, car: null };

  const scope = { tx, companyId: company.id };
  const driver = member.driverId ? await getDriver(scope, member.driverId) : null;
  const car = driver?.carId ? await getCar(scope, driver.carId) : null;
  return {
    user,
    member: { ...member, userId, name: driver?.name ?? member.name ?? user.email },
    company,
    driver,
    car,
  };
}

/** The company keeps its trips and its record of the driver. The address and every session go. */
export async function deleteUser(tx: Tx, { userId, member }: Caller, now: string): Promise<void> {
  await lockUser(tx, userId);
  if (member) {
    await publishing({ tx, companyId: member.companyId, now }, async (work) => {
      if (!member.driverId) return removeStaffMember(work, member.id);
      await endDriverAccess(work, member.driverId);
      await publishDriver(work, member.driverId);
    });
  }
  await tx.deleteFrom('users').where('id', '=', userId).execute();
}
