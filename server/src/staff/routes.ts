import { updateMe } from '@cab/core/auth/schema';
import { inviteStaff, listStaff, removeStaff, renewStaffInvite, updateStaff } from '@cab/core/staff/schema';
import type { Api } from '../http/api.ts';
import {
  changeStaffMember,
  inviteStaffMember,
  readStaff,
  removeStaffMember,
  renewStaffMemberInvite,
} from './staff.ts';

export function staffRoutes(api: Api): void {
  api.route(listStaff, async (work) => ({ items: await readStaff(work), nextCursor: null }));
  api.route(inviteStaff, (work, { body, newId }) => inviteStaffMember(work, { id: newId(), ...body }));
  api.route(renewStaffInvite, (work, { params }) => renewStaffMemberInvite(work, params.id));
  api.route(updateStaff, (work, { params, body }) => changeStaffMember(work, params.id, body));
  api.route(removeStaff, (work, { params }) => removeStaffMember(work, params.id));
  api.route(updateMe, async (work, { body }) => void (await changeStaffMember(work, work.actor.id, body)));
}
