import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { storedId } from '../api/fields.ts';
import { trip } from '../trips/schema.ts';

const attentionKind = z.enum([
  'declined',
  'no_show',
  'no_driver',
  'driver_off_duty',
  'driver_silent',
  'late',
  'not_delivered',
  'not_accepted',
  'left_running',
  'offline_conflict',
]);
export type AttentionKind = z.infer<typeof attentionKind>;

export const attentionNames: Record<AttentionKind, string> = {
  declined: 'Declined',
  no_show: 'No-show',
  no_driver: 'No driver',
  driver_off_duty: 'Off duty',
  driver_silent: 'Gone silent',
  late: 'Late',
  not_delivered: 'Not delivered',
  not_accepted: 'Not accepted',
  left_running: 'Left running',
  offline_conflict: 'Offline conflict',
};

const remedy = z.enum([
  'assign',
  'reassign',
  'call_driver',
  'call_customer',
  'cancel',
  'end',
  'record_done',
  'settle',
]);
export type Remedy = z.infer<typeof remedy>;

const attentionRow = z.object({
  /** The same for as long as this trouble lasts, so an unseen key is a new row. */
  key: z.string(),
  kind: attentionKind,
  /** A customer is waiting, or soon will be. */
  urgent: z.boolean(),
  sentence: z.string(),
  /** The likeliest first. */
  remedies: z.array(remedy),
  trip,
  /** Whom to call. In an offline conflict, the driver who tapped. */
  driver: z.object({ id: storedId, name: z.string(), phone: z.string() }).nullable(),
});
export type AttentionRow = z.infer<typeof attentionRow>;

export const listAttention = endpoint({
  method: 'GET',
  path: '/attention',
  summary: 'What needs the office, most urgent first. Time alone changes it, so ask again every 15 s or so',
  access: 'office',
  response: z.object({ items: z.array(attentionRow), total: z.number() }),
  topics: ['trips', 'drivers'],
});
