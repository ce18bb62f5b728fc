import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { flag, id, pageOf, pageQuery, storedId, storedInstant } from '../api/fields.ts';
import { limits } from '../api/limits.ts';
import { eventType } from '../trips/events.ts';

const alertType = z.enum([...eventType.options, 'clocked_off', 'long_shift']);
export type AlertType = z.infer<typeof alertType>;

export const alert = z.object({
  id: storedId,
  title: z.string(),
  body: z.string(),
  data: z.object({ tripId: storedId.nullable(), type: alertType }),
  createdAt: storedInstant,
});
export type Alert = z.infer<typeof alert>;

export const ROUTINE: AlertType[] = ['trip_started', 'trip_ended', 'trip_accepted', 'driver_arrived'];

/** News that all goes to plan, which the office may mute. */
export function isRoutine({ data }: Alert): boolean {
  return ROUTINE.includes(data.type);
}

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: 'Your unread alerts, newest first',
  access: 'member',
  query: pageQuery.extend({
    routine: flag.optional().describe('Only news that all goes to plan, or only the rest'),
  }),
  response: pageOf(alert),
  topics: ['alerts'],
});

export const markAlertsRead = endpoint({
  method: 'POST',
  path: '/alerts/read',
  summary: 'Mark these alerts as read or, without `ids`, all of yours',
  access: 'member',
  body: z.object({ ids: z.array(id).max(limits.page.most).optional() }),
  topics: ['alerts'],
});
