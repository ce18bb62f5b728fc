import type { Parsed } from '@cab/core/api/endpoint';
import { id, type Page } from '@cab/core/api/fields';
import type { PayerFigures, reportCustomers, Takings } from '@cab/core/reports/schema';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../db/pages.ts';
import { CHARGED, finishedTrips, TAKINGS, type ReportScope } from './trip-figures.ts';

const amountsAndId = z.tuple([z.number(), z.number(), id]);
const PAYER = sql<string>`coalesce(bill_to_id, customer_id)`;
const RANK = sql`(${TAKINGS.account}, ${TAKINGS.total}, ${PAYER})`;
const LARGEST_FIRST = sql`account desc, total desc, customer_id desc`;

/** By who pays: the "Bill to" customer if there is one, else the passenger. */
export async function figuresByCustomer(
  work: ReportScope,
  { cursor, limit, ...period }: Parsed<typeof reportCustomers>['query'],
): Promise<Page<PayerFigures>> {
  const after = readCursor(cursor, amountsAndId);
  // The planner expects few payers, and would hash tens of thousands of them to disk.
  await sql`set local enable_hashagg = off`.execute(work.tx);
  const payers = finishedTrips(work, period)
    .where(CHARGED)
    .select([PAYER.as('customerId'), sql<number>`count(*)`.as('trips')])
    .select(Object.entries(TAKINGS).map(([kind, sum]) => sum.as(kind as keyof Takings)))
    .groupBy(PAYER)
    .having(after ? sql<boolean>`${RANK} < (${sql.join(after)})` : sql<boolean>`true`)
    .orderBy(LARGEST_FIRST)
    .limit(limit + 1);
  const rows = await work.tx
    .selectFrom(payers.as('payers'))
    .innerJoin('customers', (on) => on.on('companyId', '=', work.companyId).onRef('id', '=', 'customerId'))
    .selectAll('payers')
    .select(['name', 'phone'])
    .orderBy(LARGEST_FIRST)
    .execute();
  const items = rows.map(({ customerId, name, phone, trips, ...takings }) => ({
    customerId,
    customerName: name,
    customerPhone: phone,
    trips,
    takings,
  }));
  return toPage(items, limit, ({ takings, customerId }) => [takings.account, takings.total, customerId]);
}
