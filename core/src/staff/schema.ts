import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { byId, pageOf, requiredText, storedId, storedInstant } from '../api/fields.ts';
import { limits } from '../api/limits.ts';

export const role = z.enum(['owner', 'dispatcher', 'driver']);
export type Role = z.infer<typeof role>;

export const member = z.object({
  id: storedId,
  companyId: storedId,
  userId: storedId,
  role,
  driverId: storedId.nullable(),
  /** How the timeline names this person. */
  name: z.string(),
  /** Started, ended, accepted and arrived make no banner or sound. */
  muteRoutineAlerts: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const staffFields = z.object({
  name: requiredText(limits.text.name, 'Enter a name.'),
  role: role.exclude(['driver']),
});

/** An owner or dispatcher. Until they join, they have an invite code and no email. */
const staffMember = z.object({
  id: storedId,
  name: z.string(),
  role,
  email: z.string().nullable(),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: storedInstant.nullable(),
});
export type StaffMember = z.infer<typeof staffMember>;

const staff = { access: 'owner', topics: ['staff'] } as const;
const one = { access: 'owner', topics: ['staff', 'me'], path: '/staff/:id', params: byId } as const;

export const listStaff = endpoint({
  ...staff,
  method: 'GET',
  path: '/staff',
  summary: 'List owners and dispatchers',
  response: pageOf(staffMember),
});

export const inviteStaff = endpoint({
  ...staff,
  method: 'POST',
  path: '/staff',
  summary: 'Invite a dispatcher or another owner',
  body: staffFields.extend({ role: staffFields.shape.role.default('dispatcher') }),
  response: staffMember,
  status: 201,
});

export const renewStaffInvite = endpoint({
  ...one,
  method: 'POST',
  path: '/staff/:id/invite',
  summary: 'Replace the invite of someone who has not joined yet',
  response: staffMember,
});

export const updateStaff = endpoint({
  ...one,
  method: 'PATCH',
  summary: 'Change a name or role. The last owner stays one',
  body: staffFields.partial(),
  response: staffMember,
});

export const removeStaff = endpoint({
  ...one,
  method: 'DELETE',
  summary: 'End the access of a dispatcher or owner, other than the last owner',
});
