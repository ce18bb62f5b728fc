import { z } from 'zod';
import { id, instant, text } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { driverStatus } from '../fleet/drivers.ts';
import { fare, payment } from '../trips/schema.ts';

const tap = z.object({ clientId: id, at: instant });
const onTrip = tap.extend({ tripId: id });

export const endDetails = z.object({ fare: fare.optional(), payment: payment.optional() });
export const declineDetails = z.object({ reason: text(limits.text.name).optional() });

/** What a driver can tap. */
export const driverCommand = z.discriminatedUnion('type', [
  tap.extend({ type: z.literal('status'), status: driverStatus }),
  onTrip.extend({ type: z.literal('start') }),
  onTrip.extend({ type: z.literal('end'), ...endDetails.shape }),
  onTrip.extend({ type: z.literal('accept') }),
  onTrip.extend({ type: z.literal('decline'), ...declineDetails.shape }),
  onTrip.extend({ type: z.literal('arrived') }),
  onTrip.extend({ type: z.literal('no_show') }),
]);
export type DriverCommand = z.infer<typeof driverCommand>;
export type StatusCommand = Extract<DriverCommand, { type: 'status' }>;
export type TripCommand = Exclude<DriverCommand, StatusCommand>;
