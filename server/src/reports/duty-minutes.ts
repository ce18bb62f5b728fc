import type { Period } from '@cab/core/reports/schema';
import { endOfDay, startOfDay } from '@cab/core/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { ReportScope } from './trip-figures.ts';

/** For a query on `drivers`: the minutes that each was Available or On Trip on these days, up to now. */
export function dutyMinutes(
  { companyId, company, now }: ReportScope,
  { from, to }: Period,
): RawBuilder<number> {
  const opens = startOfDay(from, company.timezone);
  const nowWithinPeriod = [opens, now, endOfDay(to, company.timezone)].sort()[1];
  const [start, end] = [opens, nowWithinPeriod].map((instant) => sql`${instant}::timestamptz`);
  const history = sql`driver_statuses h where h.company_id = ${companyId} and h.driver_id = drivers.id`;
  const onDuty = sql`h.status <> 'not_available'`;
  const atStart = sql`select ${onDuty} from ${history} and h.at < ${start} order by h.at desc, h.ordinal desc limit 1`;
  // Each status lasts until the next. Pairing them through arrays is a third quicker than by a window function.
  return sql`(
    select coalesce(round(extract(epoch from sum(until - since) filter (where on_duty)) / 60, 2), 0)
    from (
      select unnest(${start} || array_agg(at)) as since, unnest(array_agg(at) || ${end}) as until,
        unnest((${atStart}) || array_agg(on_duty)) as on_duty
      from (
        select h.at, ${onDuty} as on_duty from ${history} and h.at >= ${start} and h.at < ${end}
        order by h.at, h.ordinal
      ) changes
    ) spells)`;
}
