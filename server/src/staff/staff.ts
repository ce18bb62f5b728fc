import { limits } from '@cab/core/api/limits';
import { notFound, refusal } from '@cab/core/api/problem';
import type { Member, StaffMember } from '@cab/core/staff/schema';
import { newInvite } from '../fleet/invites.ts';
import type { CompanyWork } from '../live/work.ts';

const gone = (): Error => notFound('member of staff');

export function readStaff({ tx, companyId }: CompanyWork): Promise<StaffMember[]> {
  return tx
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'name', 'role', 'email', 'inviteCode', 'inviteExpiresAt'])
    .where('companyId', '=', companyId)
    .where('driverId', 'is', null)
    .$narrowType<{ name: string }>()
    .orderBy('name')
    .execute();
}

async function changed(work: CompanyWork, id: string): Promise<StaffMember> {
  const member = (await readStaff(work)).find((candidate) => candidate.id === id);
  if (!member) throw gone();
  work.publish('office', { type: 'changed', topics: ['staff', 'me'] });
  return member;
}

/** Makes a change to staff under the company's lock, and refuses it if no owner would be left. */
async function keepingAnOwner({ tx, companyId }: CompanyWork, change: () => Promise<unknown>): Promise<void> {
  const company = tx.selectFrom('companies').select('ownerUserId').where('id', '=', companyId);
  const { ownerUserId } = await company.forNoKeyUpdate().executeTakeFirstOrThrow(() => notFound('company'));
  await change();
  const owners = await tx
    .selectFrom('members')
    .select('userId')
    .where((is) => is.and({ companyId, role: 'owner' }))
    .execute();
  if (owners.some((owner) => owner.userId === ownerUserId)) return;
  const heir = owners.find((owner) => owner.userId)?.userId;
  if (!heir) {
    throw refusal(
      409,
      'last_owner',
      'A company needs an owner. First make someone else one, or delete the company.',
    );
  }
  await tx.updateTable('companies').set({ ownerUserId: heir }).where('id', '=', companyId).execute();
}

export async function inviteStaffMember(
  work: CompanyWork,
  fields: Pick<Member, 'id' | 'name' | 'role'>,
): Promise<StaffMember> {
  if ((await readStaff(work)).length >= limits.staff)
    throw refusal(
      409,
      'too_many_staff',
      `A company can have ${limits.staff} owners and dispatchers at most.`,
    );
  await work.tx
    .insertInto('members')
    .values({ companyId: work.companyId, ...fields, ...newInvite(work.now) })
    .execute();
  return changed(work, fields.id);
}

export async function renewStaffMemberInvite(work: CompanyWork, id: string): Promise<StaffMember> {
  const { tx, companyId, now } = work;
  await tx
    .updateTable('members')
    .set(newInvite(now))
    .where((is) => is.and({ companyId, id, userId: null }))
    .execute();
  const member = await changed(work, id);
  if (member.email) throw refusal(409, 'already_joined', `${member.name} has already joined.`);
  return member;
}

export async function changeStaffMember(
  work: CompanyWork,
  id: string,
  changes: Partial<Pick<Member, 'name' | 'role' | 'muteRoutineAlerts'>>,
): Promise<StaffMember> {
  const { tx, companyId } = work;
  await keepingAnOwner(work, () =>
    tx
      .updateTable('members')
      .set({ id, ...changes })
      .where((is) => is.and({ companyId, id, driverId: null }))
      .execute(),
  );
  return changed(work, id);
}

export async function removeStaffMember(work: CompanyWork, id: string): Promise<void> {
  const { tx, companyId } = work;
  await keepingAnOwner(work, () =>
    tx
      .deleteFrom('members')
      .where((is) => is.and({ companyId, id, driverId: null }))
      .returning('id')
      .executeTakeFirstOrThrow(gone),
  );
  await tx
    .deleteFrom('alerts')
    .where((is) => is.and({ companyId, recipientId: id, forDriver: false }))
    .execute();
  work.publish({ memberId: id }, { type: 'access_ended' });
  work.publish('office', { type: 'changed', topics: ['staff'] });
}
