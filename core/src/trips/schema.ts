import { z } from 'zod';
import {
  id,
  instant,
  latitude,
  longitude,
  requiredText,
  storedId,
  storedInstant,
  text,
} from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { customerFields } from '../customers/schema.ts';

export const tripState = z.enum(['unassigned', 'assigned', 'started', 'completed', 'cancelled']);
export type TripState = z.infer<typeof tripState>;

export const stateNames: Record<TripState, string> = {
  unassigned: 'Unassigned',
  assigned: 'Assigned',
  started: 'Started',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const OPEN_STATES: TripState[] = ['unassigned', 'assigned', 'started'];
export const FINAL_STATES: TripState[] = ['completed', 'cancelled'];

export const payment = z.enum(['cash', 'card', 'account'], 'Choose cash, card or account.');
export type Payment = z.infer<typeof payment>;

export const paymentNames: Record<Payment, string> = { cash: 'Cash', card: 'Card', account: 'Account' };

/** In whole units of the company's currency, such as 48.5. */
export const fare = z
  .number('Enter an amount.')
  .min(0, "A fare can't be negative.")
  .max(1e9, 'This amount is too large.')
  // No currency has more than three decimals, and neither has the column.
  .overwrite((amount) => Math.round(amount * 1000) / 1000);

const PASSENGERS = `Enter 1 to ${limits.seats} passengers.`;

export const tripFields = z.object({
  customerId: id.optional(),
  customer: customerFields.optional(),
  pickupText: requiredText(limits.text.address, 'Enter the pickup address.'),
  pickupLat: latitude.nullish(),
  pickupLng: longitude.nullish(),
  dropText: requiredText(limits.text.address, 'Enter the drop address.'),
  dropLat: latitude.nullish(),
  dropLng: longitude.nullish(),
  scheduledAt: instant,
  driverId: id.nullish(),
  carId: id.nullish(),
  notes: text(limits.text.notes).optional(),
  passengers: z.int(PASSENGERS).min(1, PASSENGERS).max(limits.seats, PASSENGERS).nullish(),
  flightNumber: text(limits.text.short).nullish(),
  fare: fare.nullish(),
  payment: payment.nullish(),
  billToId: id.nullish(),
});
export type TripFields = z.output<typeof tripFields>;

const when = storedInstant.nullable();

export const trip = z.object({
  id: storedId,
  companyId: storedId,
  /** Short enough to say on the phone. */
  reference: z.string(),
  customerId: storedId,
  customerName: z.string(),
  customerPhone: z.string(),
  pickupText: z.string(),
  pickupLat: z.number().nullable(),
  pickupLng: z.number().nullable(),
  dropText: z.string(),
  dropLat: z.number().nullable(),
  dropLng: z.number().nullable(),
  scheduledAt: storedInstant,
  driverId: storedId.nullable(),
  driverName: z.string().nullable(),
  carId: storedId.nullable(),
  carPlate: z.string().nullable(),
  state: tripState,
  assignedAt: when,
  deliveredAt: when,
  acceptedAt: when,
  declinedAt: when,
  arrivedAt: when,
  noShowAt: when,
  startedAt: when,
  endedAt: when,
  cancelledAt: when,
  cancelReason: z.string().nullable(),
  distanceKm: z.number(),
  notes: z.string(),
  passengers: z.number().nullable(),
  flightNumber: z.string().nullable(),
  /** On a cancelled trip, the fee that was charged. */
  fare: z.number().nullable(),
  payment: payment.nullable(),
  billToId: storedId.nullable(),
  billToName: z.string().nullable(),
  seriesId: storedId.nullable(),
  /** Counts the office's edits, and none of the driver's taps. */
  version: z.number(),
  createdAt: storedInstant,
  updatedAt: storedInstant,
});
export type Trip = z.infer<typeof trip>;
