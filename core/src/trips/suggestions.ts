import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, itemsOf, latitude, longitude, searchText, storedId } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { driverStatus } from '../fleet/drivers.ts';

const number = z.coerce.number<number>();

/** As much of a trip as the form has so far. */
const plannedTrip = z.object({
  scheduledAt: instant.optional().describe('Now, if left out'),
  pickupLat: number.pipe(latitude).optional(),
  pickupLng: number.pipe(longitude).optional(),
  dropLat: number.pipe(latitude).optional(),
  dropLng: number.pipe(longitude).optional(),
  passengers: number.int().min(1).max(limits.seats).optional(),
  tripId: id.optional().describe('The trip being edited, which does not clash with itself'),
});
export type PlannedTrip = z.output<typeof plannedTrip>;

const warning = z.object({
  kind: z.enum(['driver_clash', 'car_clash', 'off_duty', 'too_few_seats']),
  message: z.string(),
  /** The trip that clashes. */
  tripId: storedId.nullable(),
});
export type Warning = z.infer<typeof warning>;

const suggestion = z.object({
  driverId: storedId,
  name: z.string(),
  status: driverStatus,
  carId: storedId.nullable(),
  carPlate: z.string().nullable(),
  /** Such as "1.2 km away · last trip 25 min ago · 4 seats". */
  reason: z.string(),
  warnings: z.array(warning),
});
export type Suggestion = z.infer<typeof suggestion>;

const advice = { method: 'GET', access: 'office', topics: ['trips', 'drivers'] } as const;

export const suggestDrivers = endpoint({
  ...advice,
  path: '/assignment/drivers',
  summary:
    'Drivers for a trip, best first: Available, then free of warnings, then nearest, then longest idle',
  query: plannedTrip.extend({ q: searchText.optional(), limit: number.int().min(1).max(50).default(8) }),
  response: itemsOf(suggestion),
});

export const checkAssignment = endpoint({
  ...advice,
  path: '/assignment/warnings',
  summary: 'What speaks against giving a trip this driver and car. No warning stops a booking',
  query: plannedTrip.extend({ driverId: id.optional(), carId: id.optional() }),
  response: itemsOf(warning),
});
