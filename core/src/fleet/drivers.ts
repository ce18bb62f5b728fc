import { z } from 'zod';
import { directory } from '../api/directory.ts';
import { endpoint } from '../api/endpoint.ts';
import { byId, id, requiredText, storedId, storedInstant, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { typedPhone } from '../text/phone.ts';
import { lastSeen } from '../tracking/schema.ts';

export const driverStatus = z.enum(['available', 'on_trip', 'not_available']);
export type DriverStatus = z.infer<typeof driverStatus>;

export const statusNames: Record<DriverStatus, string> = {
  available: 'Available',
  on_trip: 'On Trip',
  not_available: 'Not Available',
};

export const driverFields = z.object({
  name: requiredText(limits.text.name, "Enter the driver's name."),
  phone: typedPhone,
  licenceNo: text(limits.text.short).optional(),
  carId: id.nullish(),
});
export type DriverFields = z.output<typeof driverFields>;

export const driver = z.object({
  id: storedId,
  companyId: storedId,
  name: z.string(),
  phone: z.string(),
  licenceNo: z.string(),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: storedInstant.nullable(),
  userId: storedId.nullable(),
  status: driverStatus,
  statusAt: storedInstant.nullable(),
  carId: storedId.nullable(),
  carPlate: z.string().nullable(),
  archived: z.boolean(),
  ...lastSeen.shape,
});
export type Driver = z.infer<typeof driver>;

export const drivers = directory({
  topic: 'drivers',
  alsoChanges: ['cars', 'trips'],
  record: driver,
  fields: driverFields,
  changes: driverFields.partial(),
});

const one = { access: 'office', params: byId, response: driver, topics: ['drivers'] } as const;

export const renewInvite = endpoint({
  ...one,
  method: 'POST',
  path: '/drivers/:id/invite',
  summary: 'Make a new invite code. Whoever had joined as this driver loses access, as after a lost phone',
});

export const clockOff = endpoint({
  ...one,
  method: 'POST',
  path: '/drivers/:id/clock-off',
  summary: 'Make a driver who forgot Not Available',
});

export const previewDriverRemoval = endpoint({
  ...one,
  method: 'GET',
  path: '/drivers/:id/removal',
  summary: 'What deleting this driver would do',
  response: z.object({
    archived: z.boolean(),
    assignedTrips: z.number(),
    startedTripId: storedId.nullable(),
  }),
  topics: ['trips'],
});
