import { z } from 'zod';
import { storedId, storedInstant } from '../api/fields.ts';

export const NO_HEADING = -1;

export const permission = z.enum(['always', 'while_open', 'approximate', 'denied']);
export type Permission = z.infer<typeof permission>;

/** What, beside the permission, would stop tracking or alerts on a phone. */
export const hindrance = z.enum(['location_services_off', 'battery_optimised', 'notifications_off']);
export type Hindrance = z.infer<typeof hindrance>;

/** The newest that the office knows of a driver's phone. */
export const lastSeen = z.object({
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastSpeedKmh: z.number().nullable(),
  lastHeadingDeg: z.number().nullable(),
  lastPlace: z.string().nullable(),
  lastFixAt: storedInstant.nullable(),
  lastContactAt: storedInstant.nullable(),
  permission: permission.nullable(),
  hindrances: z.array(hindrance),
  batteryPct: z.number().nullable(),
});
export type LastSeen = z.infer<typeof lastSeen>;
export type Position = LastSeen & { driverId: string };

export const locationPoint = z.object({
  id: storedId,
  companyId: storedId,
  driverId: storedId,
  tripId: storedId.nullable(),
  lat: z.number(),
  lng: z.number(),
  speedKmh: z.number(),
  /** −1 when the device gave none. */
  headingDeg: z.number(),
  accuracyM: z.number(),
  place: z.string().nullable(),
  recordedAt: storedInstant,
  clientId: storedId,
  /** Part of the trace and the distance: no jump, no parked jitter. */
  counted: z.boolean(),
});
export type LocationPoint = z.infer<typeof locationPoint>;
