import type { AlertType } from '@cab/core/alerts/schema';
import type { Scope, Tx } from '../db/database.ts';
import { inserting, type Write, writeTogether } from '../db/writes.ts';
import type { CompanyWork } from '../live/work.ts';
import { toAlert } from './unread.ts';

export interface News {
  type: AlertType;
  tripId: string | null;
  title: string;
  body: string;
}

export type Addressed = News & { recipientId: string; forDriver: boolean };

export function forDriver(driverId: string, news: News): Addressed {
  return { ...news, recipientId: driverId, forDriver: true };
}

// A phone's backlog has news for the office in every other tap.
const staffSeenIn = new WeakMap<Tx, { id: string }[]>();

/** The news once for each owner and dispatcher. */
export async function forOffice({ tx, companyId }: Scope, news: News): Promise<Addressed[]> {
  const joined = tx
    .selectFrom('members')
    .select('id')
    .where((is) => is.and({ companyId, driverId: null }))
    .where('userId', 'is not', null);
  const staff = staffSeenIn.get(tx) ?? (await joined.execute());
  staffSeenIn.set(tx, staff);
  return staff.map(({ id }) => ({ ...news, recipientId: id, forDriver: false }));
}

/** Publishes alerts, and gives the write that stores them. */
export function raising({ companyId, now, publish }: CompanyWork, alerts: Addressed[]): Write {
  const rows = alerts.map((alert) => ({ ...alert, companyId, id: crypto.randomUUID(), createdAt: now }));
  for (const row of rows) {
    const to = row.forDriver ? { driverId: row.recipientId } : { memberId: row.recipientId };
    publish(to, { type: 'alert', alert: toAlert(row) });
  }
  return inserting('alerts', rows);
}

export function alertDriver(work: CompanyWork, driverId: string, news: News): Promise<void> {
  return writeTogether(work.tx, raising(work, [forDriver(driverId, news)]));
}
