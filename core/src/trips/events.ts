import { z } from 'zod';
import { storedId, storedInstant } from '../api/fields.ts';

export const eventType = z.enum([
  'trip_booked',
  'trip_assigned',
  'trip_unassigned',
  'trip_updated',
  'trip_cancelled',
  'trip_started',
  'trip_ended',
  'trip_accepted',
  'trip_declined',
  'driver_arrived',
  'no_show',
  'start_undone',
  'offline_conflict',
  'conflict_settled',
]);
export type EventType = z.infer<typeof eventType>;

const value = z.union([z.string(), z.number(), z.null()]);

/** One line of a trip's timeline. */
export const tripEvent = z.object({
  id: storedId,
  companyId: storedId,
  type: eventType,
  tripId: storedId,
  driverId: storedId.nullable(),
  driverName: z.string().nullable(),
  at: storedInstant,
  /** Who caused it. */
  actorName: z.string(),
  byOffice: z.boolean(),
  /** A reason that was given, or for an offline conflict the tap: `start` or `end`. */
  note: z.string().nullable(),
  changes: z.array(z.object({ field: z.string(), from: value, to: value })),
});
export type TripEvent = z.infer<typeof tripEvent>;
export type FieldChange = TripEvent['changes'][number];
