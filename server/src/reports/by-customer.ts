import type { Parsed } from '@cab/core/api/endpoint';
import { id, type Page } from '@cab/core/api/fields';
import type { PayerFigures, reportCustomers } from '@cab/core/reports/schema';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../db/pages.ts';
import type { Work } from '../live/work.ts';
import { CHARGED, finishedTrips, TAKINGS, takingsWhere } from './trip-figures.ts';

const amountsAndId = z.tuple([z.number(), z.number(), id]);
const PAYER = sql<string>`coalesce(bill_to_id, customer_id)`;
const ON_ACCOUNT = takingsWhere(sql`payment = 'account'`);
const TOTAL = takingsWhere(sql`true`);

/** By who pays: the "Bill to" customer if there is one, else the passenger. */
export async function figuresByCustomer(
  work: Work,
  { cursor, limit, ...period }: Parsed<typeof reportCustomers>['query'],
): Promise<Page<PayerFigures>> {
  const after = readCursor(cursor, amountsAndId);
  const payers = finishedTrips(work, period)
    .where(CHARGED)
    .select([PAYER.as('payerId'), sql<number>`count(*)`.as('trips'), TAKINGS])
    .select([ON_ACCOUNT.as('onAccount'), TOTAL.as('total')])
    .groupBy(PAYER)
    .having(
      after
        ? sql<boolean>`(${ON_ACCOUNT}, ${TOTAL}, ${PAYER}) < (${after[0]}::numeric, ${after[1]}::numeric, ${after[2]}::uuid)`
        : sql<boolean>`true`,
    )
    .orderBy(sql`on_account desc, total desc, payer_id desc`)
    .limit(limit + 1);
  const rows = await work.tx
    .selectFrom(payers.as('payers'))
    .innerJoin('customers', (on) => on.on('companyId', '=', work.companyId).onRef('id', '=', 'payerId'))
    .select(['id as customerId', 'name as customerName', 'phone as customerPhone', 'trips', 'takings'])
    .orderBy(sql`on_account desc, total desc, payer_id desc`)
    .execute();
  return toPage(rows, limit, ({ takings, customerId }) => [takings.account, takings.total, customerId]);
}
