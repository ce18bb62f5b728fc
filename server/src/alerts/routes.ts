import { listAlerts, markAlertsRead } from '@cab/core/alerts/schema';
import type { Api } from '../http/api.ts';
import { listUnread, markRead } from './unread.ts';

export function alertRoutes(api: Api): void {
  api.route(listAlerts, (work, { query }) => listUnread(work, query));
  api.route(markAlertsRead, (work, { body }) => markRead(work, body.ids));
}
