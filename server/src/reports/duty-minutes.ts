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
  const isOff = sql`h.status = 'not_available'`;
  const atStart = sql`select ${isOff} from ${history} and h.at < ${start} order by h.at desc, h.ordinal desc limit 1`;
  // Each status lasts until the next. Few are off duty, so those are picked from an array and taken from the whole.
  return sql`(
    select round(extract(epoch from ${end} - ${start} - coalesce(sum(times[off + 1] - times[off]), '0')) / 60, 2)
    from (
      select ${start} || array_agg(at) || ${end} as times, coalesce((${atStart}), true) || array_agg(is_off) as offs
      from (
        select h.at, ${isOff} as is_off from ${history} and h.at >= ${start} and h.at < ${end}
        order by h.at, h.ordinal
      ) changes
    ) spells, lateral (select unnest(array_positions(offs, true)) as off) picked)`;
}
