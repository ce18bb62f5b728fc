import { refusal } from '@cab/core/api/problem';
import type { Driver } from '@cab/core/fleet/drivers';
import type { CompanyWork } from '../live/work.ts';
import { lockDriver, publishDriver } from './driver-queries.ts';
import { setDriverStatus } from './driver-status.ts';
import { newInvite } from './invites.ts';

/** Parts a driver's record from whoever joined as that driver: at once, open sockets too. */
export async function endDriverAccess(work: CompanyWork, driverId: string): Promise<void> {
  const { tx, companyId } = work;
  const { status } = await lockDriver(work, driverId);
  await tx
    .deleteFrom('members')
    .where((is) => is.and({ companyId, driverId }))
    .execute();
  work.publish({ driverId }, { type: 'access_ended' });
  if (status !== 'not_available') await setDriverStatus(work, driverId, 'not_available');
}

export async function renewDriverInvite(work: CompanyWork, id: string): Promise<Driver> {
  const { tx, companyId, now } = work;
  // A lost phone must stay out when its driver joins again with the same address.
  const joined = tx
    .selectFrom('members')
    .select('userId')
    .where((is) => is.and({ companyId, driverId: id }));
  await tx.deleteFrom('sessions').where('userId', 'in', joined).execute();
  const { archived, name } = await lockDriver(work, id);
  if (archived) throw refusal(409, 'archived', `${name} is archived. Restore the driver first.`);
  await endDriverAccess(work, id);
  await tx
    .updateTable('drivers')
    .set(newInvite(now))
    .where((is) => is.and({ companyId, id }))
    .execute();
  return publishDriver(work, id);
}
