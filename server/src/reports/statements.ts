import { limits } from '@cab/core/api/limits';
import { notFound, refusal } from '@cab/core/api/problem';
import type { Period, Statement, StatementLine, Takings } from '@cab/core/reports/schema';
import { sql } from 'kysely';
import { getCustomer } from '../customers/customer-queries.ts';
import { dutyMinutes } from './duty-minutes.ts';
import { CHARGED, figuresOf, finishedTrips, NO_TRIPS, type ReportScope } from './trip-figures.ts';

/** From the lines themselves, so that a statement adds up even if a fare is corrected while it is read. */
function takingsOf(lines: StatementLine[]): Takings {
  const takings = { ...NO_TRIPS.takings };
  for (const { fare, payment } of lines) {
    for (const kind of [payment ?? 'unspecified', 'total'] as const) {
      takings[kind] = Math.round(1000 * (takings[kind] + (fare ?? 0))) / 1000;
    }
  }
  return takings;
}

async function linesAndTotals(
  work: ReportScope,
  trips: ReturnType<typeof finishedTrips>,
): Promise<Pick<Statement, 'items' | 'totals'>> {
  const items = await trips
    .where(CHARGED)
    .select(['id', 'reference', 'state', 'scheduledAt', 'finishedAt', 'customerName', 'billToName'])
    .select(['driverName', 'pickupText', 'dropText', 'cancelReason', 'distanceKm', 'fare', 'payment'])
    .$narrowType<{ finishedAt: string }>()
    .orderBy('scheduledAt')
    .orderBy('reference')
    .limit(limits.statementLines + 1)
    .execute();
  if (items.length > limits.statementLines) {
    const most = limits.statementLines.toLocaleString('en');
    throw refusal(422, 'too_many_trips', `A statement holds ${most} trips at most. Choose a shorter period.`);
  }
  const figures = await figuresOf(work, trips).executeTakeFirstOrThrow();
  return { items, totals: { ...figures, takings: takingsOf(items) } };
}

export async function driverStatement(work: ReportScope, id: string, period: Period): Promise<Statement> {
  const { name, phone, onDutyMinutes } = await work.tx
    .selectFrom('drivers')
    .select(['name', 'phone', dutyMinutes(work, period).as('onDutyMinutes')])
    .where((is) => is.and({ companyId: work.companyId, id }))
    .executeTakeFirstOrThrow(() => notFound('driver'));
  const { items, totals } = await linesAndTotals(
    work,
    finishedTrips(work, period).where('driverId', '=', id),
  );
  return { name, phone, items, totals: { ...totals, onDutyMinutes } };
}

export async function customerStatement(work: ReportScope, id: string, period: Period): Promise<Statement> {
  const { name, phone } = await getCustomer(work, id);
  const paidFor = sql<boolean>`(bill_to_id = ${id} or bill_to_id is null and customer_id = ${id})`;
  return { name, phone, ...(await linesAndTotals(work, finishedTrips(work, period).where(paidFor))) };
}
