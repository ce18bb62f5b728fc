import type { Period } from '@cab/core/reports/schema';
import { endOfDay, startOfDay } from '@cab/core/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../live/work.ts';

/** For a query on `drivers`: the minutes that each was Available or On Trip on these days, up to now. */
export function dutyMinutes({ companyId, company, now }: Work, { from, to }: Period): RawBuilder<number> {
  const start = sql`${startOfDay(from, company.timezone)}::timestamptz`;
  const end = sql`greatest(${start}, least(${endOfDay(to, company.timezone)}::timestamptz, ${now}::timestamptz))`;
  const history = sql`driver_statuses h where h.company_id = ${companyId} and h.driver_id = drivers.id`;
  const standingAtStart = sql`select h.at from ${history} and h.at <= ${start} order by h.at desc limit 1`;
  return sql`(
    select coalesce(round(extract(epoch from sum(until - since)) / 60, 2), 0)
    from (
      select h.status, greatest(h.at, ${start}) as since,
        lead(h.at, 1, ${end}) over (order by h.at, h.ordinal rows current row) as until
      from ${history} and h.at >= coalesce((${standingAtStart}), ${start}) and h.at < ${end}
    ) spells
    where status <> 'not_available' and until > since)`;
}
