import { z } from 'zod';
import { alert } from '../alerts/schema.ts';
import { endpoint } from '../api/endpoint.ts';
import { id, instant, latitude, longitude, storedId, storedInstant } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { problem } from '../api/problem.ts';
import { driverCommand } from '../duty/commands.ts';
import { driverStatus } from '../fleet/drivers.ts';
import { hindrance, NO_HEADING, permission } from '../tracking/schema.ts';
import { trip } from '../trips/schema.ts';

const fixItem = z.object({
  clientId: id,
  at: instant,
  type: z.literal('fix'),
  tripId: id.nullable().default(null),
  lat: latitude,
  lng: longitude,
  speedKmh: z.number().default(0),
  headingDeg: z.number().default(NO_HEADING),
  accuracyM: z.number().default(0),
});
export type FixItem = z.infer<typeof fixItem>;

export const syncItem = z.discriminatedUnion('type', [fixItem, ...driverCommand.options]);
export type SyncItem = z.infer<typeof syncItem>;

const verdict = z.object({
  /** Null for an item too malformed to have one. Verdicts come in the items' order. */
  clientId: z.string().nullable(),
  outcome: z.enum(['applied', 'duplicate', 'refused']),
  problem: problem.optional(),
});
export type Verdict = z.infer<typeof verdict>;

const driverState = z.object({
  status: driverStatus,
  startedTripId: storedId.nullable(),
  /** False once a newer phone has signed in. */
  tracks: z.boolean(),
  /** Rises with each change to this driver's trips. */
  revision: z.number(),
  /** Assigned and started trips by time. Left out when the request's `revision` is current. */
  trips: z.array(trip).optional(),
});

const syncReply = z.object({
  results: z.array(verdict),
  serverTime: storedInstant,
  driver: driverState,
  /** Unread alerts, until a request names them in `deliveredAlertIds`. */
  alerts: z.array(alert),
});
export type SyncReply = z.infer<typeof syncReply>;

export const sync = endpoint({
  method: 'POST',
  path: '/sync',
  summary: "Upload a driver's fixes and taps in order, and collect their trips and alerts",
  access: 'driver',
  body: z.object({
    permission,
    hindrances: z.array(hindrance).max(hindrance.options.length).optional(),
    batteryPct: z.int().min(0).max(100).nullish(),
    revision: z.int().min(0).optional(),
    deliveredAlertIds: z.array(id).max(limits.syncItems).optional(),
    // Checked one by one against `syncItem`, so that a malformed item blocks no other.
    items: z.array(z.unknown()).max(limits.syncItems, `Send ${limits.syncItems} items at most.`).default([]),
  }),
  response: syncReply,
});
