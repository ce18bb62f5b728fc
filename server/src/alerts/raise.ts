import type { AlertType } from '@cab/core/alerts/schema';
import type { CompanyWork } from '../live/work.ts';
import { toAlert } from './unread.ts';

export interface News {
  type: AlertType;
  tripId: string | null;
  title: string;
  body: string;
}

async function raise(
  { tx, companyId, now, publish }: CompanyWork,
  recipientIds: string[],
  forDriver: boolean,
  news: News,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const rows = await tx
    .insertInto('alerts')
    .values(
      recipientIds.map((recipientId) => ({ companyId, recipientId, forDriver, createdAt: now, ...news })),
    )
    .returningAll()
    .execute();
  for (const row of rows) {
    publish(forDriver ? { driverId: row.recipientId } : { memberId: row.recipientId }, {
      type: 'alert',
      alert: toAlert(row),
    });
  }
}

export function alertDriver(work: CompanyWork, driverId: string, news: News): Promise<void> {
  return raise(work, [driverId], true, news);
}

/** Alerts each owner and dispatcher, but for the one who caused the news. */
export async function alertOffice(work: CompanyWork, news: News, exceptMemberId?: string): Promise<void> {
  const staff = await work.tx
    .selectFrom('members')
    .select('id')
    .where((is) => is.and({ companyId: work.companyId, driverId: null }))
    .where('userId', 'is not', null)
    .execute();
  await raise(
    work,
    staff.map(({ id }) => id).filter((id) => id !== exceptMemberId),
    false,
    news,
  );
}
