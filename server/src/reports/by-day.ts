import type { Page } from '@cab/core/api/fields';
import { type DayFigures, daysIn, type Period } from '@cab/core/reports/schema';
import { addDays, startOfDay } from '@cab/core/time/calendar';
import { sql } from 'kysely';
import { allowMemory, figuresOf, finishedTrips, NO_TRIPS, type ReportScope } from './trip-figures.ts';

/** Every day of the period, those with no trips too. */
export async function figuresByDay(work: ReportScope, period: Period): Promise<Page<DayFigures>> {
  const dates = Array.from({ length: daysIn(period) }, (_, index) => addDays(period.from, index));
  // The days' bounds come from here, since PostgreSQL's time zone data may differ from Node's.
  const starts = dates.map((date) => startOfDay(date, work.company.timezone));
  const day = sql`width_bucket(finished_at, ${starts}::timestamptz[]) - 1`;
  await allowMemory(work);
  const groups = await figuresOf(work, finishedTrips(work, period), day)
    .select(sql<number>`key`.as('index'))
    .groupBy('index')
    .execute();
  const byIndex = new Map(groups.map(({ index, ...figures }) => [index, figures]));
  return {
    items: dates.map((date, index) => ({ date, ...(byIndex.get(index) ?? NO_TRIPS) })),
    nextCursor: null,
  };
}
