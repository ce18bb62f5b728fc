import type { AlertType } from '@cab/core/alerts/schema';
import type { Scope } from '../db/database.ts';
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

/** The news once for each owner and dispatcher. */
export async function forOffice({ tx, companyId }: Scope, news: News): Promise<Addressed[]> {
  const staff = await tx
    .selectFrom('members')
    .select('id')
    .where((is) => is.and({ companyId, driverId: null }))
    .where('userId', 'is not', null)
    .execute();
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
