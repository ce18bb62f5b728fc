import { type Alert, type AlertType, type listAlerts, ROUTINE } from '@cab/core/alerts/schema';
import type { Parsed } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import type { Member } from '@cab/core/staff/schema';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../db/any-of.ts';
import { readCursor, toPage } from '../db/pages.ts';
import type { Alerts } from '../db/schema.ts';
import type { Work } from '../live/work.ts';

type AlertRow = Pick<Selectable<Alerts>, 'id' | 'title' | 'body' | 'tripId' | 'type' | 'createdAt'>;

const ordinalKey = z.tuple([z.int()]);

export function toAlert({ id, title, body, tripId, type, createdAt }: AlertRow): Alert {
  return { id, title, body, data: { tripId, type: type as AlertType }, createdAt };
}

function addressOf({
  companyId,
  id,
  driverId,
}: Member): Pick<Alerts, 'companyId' | 'recipientId' | 'forDriver'> {
  return { companyId, recipientId: driverId ?? id, forDriver: driverId !== null };
}

export async function listUnread(
  { tx, actor }: Work,
  { cursor, limit, routine }: Parsed<typeof listAlerts>['query'],
): Promise<Page<Alert>> {
  const [before] = readCursor(cursor, ordinalKey) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await tx
    .selectFrom('alerts')
    .selectAll()
    .where((is) => is.and(addressOf(actor)))
    .where('ordinal', '<', before)
    .$if(routine !== undefined, (all) => all.where('type', routine ? 'in' : 'not in', ROUTINE))
    .orderBy('ordinal', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (row) => [row.ordinal]);
  return { ...page, items: page.items.map(toAlert) };
}

/** A read alert is deleted: the trip's timeline is the record. */
export async function markRead({ tx, actor, publish }: Work, ids?: string[]): Promise<void> {
  const own = tx.deleteFrom('alerts').where((is) => is.and(addressOf(actor)));
  await (ids ? own.where('id', '=', anyOf(ids)) : own).execute();
  publish({ memberId: actor.id }, { type: 'changed', topics: ['alerts'] });
}
