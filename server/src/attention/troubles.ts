import { limits } from '@cab/core/api/limits';
import type { Trouble } from '@cab/core/attention/rows';
import { MINUTE, toInstant } from '@cab/core/time/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Work } from '../live/work.ts';
import { tripsById } from '../trips/trip-queries.ts';

type Found = Omit<Trouble, 'trip'> & { tripId: string; total: number };

/** Each open trip that is due, under way or flagged by its driver, with the first rule that it breaks, if any. */
function judgeOpenTrips({ companyId, company, now }: Work): RawBuilder<unknown> {
  const ago = (minutes: number): string => toInstant(Date.parse(now) - minutes * MINUTE);
  const dueBy = ago(-company.dueSoonMinutes);
  const longAgo = ago(company.longTripMinutes);
  const trips = sql`select * from trips where company_id = ${companyId}`;
  return sql`
    select t.id as trip_id, t.driver_id, t.series_id, t.scheduled_at, heard_at, missed,
      state != 'started' and not missed and scheduled_at <= ${dueBy} as urgent,
      case
        when state = 'unassigned' then 'no_driver'
        when started_at < ${longAgo} then 'left_running'
        when declined_at is not null then 'declined'
        when no_show_at is not null then 'no_show'
        when missed then 'late'
        when status = 'not_available' then 'driver_off_duty'
        when heard_at < ${ago(company.silentAfterMinutes)} then 'driver_silent'
        when state = 'started' or arrived_at is not null then null
        when greatest(scheduled_at, assigned_at) < ${ago(company.lateAfterMinutes)} then 'late'
        when accepted_at is not null or assigned_at >= ${ago(company.acceptWithinMinutes)} then null
        when delivered_at is null then 'not_delivered'
        else 'not_accepted'
      end as kind
    from (
      ${trips} and state = 'started'
      union all ${trips} and state in ('unassigned', 'assigned') and scheduled_at <= ${dueBy}
      union all ${trips} and state = 'assigned' and coalesce(declined_at, no_show_at) is not null
        and scheduled_at > ${dueBy}
    ) t
    left join drivers d on d.company_id = ${companyId} and d.id = t.driver_id
    left join driver_positions p on p.company_id = ${companyId} and p.driver_id = t.driver_id,
    lateral (
      select coalesce(greatest(last_contact_at, last_fix_at), status_at) as heard_at,
        state != 'started' and scheduled_at < ${longAgo} as missed
    ) derived`;
}

async function findTroubles(work: Work): Promise<Found[]> {
  const { tx, companyId, now } = work;
  const { rows } = await sql<Found>`
    with troubles as (
      select * from (${judgeOpenTrips(work)}) judged where kind is not null
      union all
      select trip_id, c.driver_id, null, scheduled_at, null, false, false, 'offline_conflict'
      from conflicts c, lateral (
        select scheduled_at from trips where company_id = c.company_id and id = trip_id offset 0
      ) trip
      where c.company_id = ${companyId}
    ), folded as (
      select *, count(*) over same - 1 as alike, row_number() over (same order by distance) as place
      from troubles, lateral (select abs(extract(epoch from scheduled_at - ${now})) as distance) from_now
      window same as (partition by kind, driver_id, missed, urgent, coalesce(case when not urgent then series_id end, trip_id))
    )
    select trip_id, kind, urgent, missed, heard_at, alike, count(*) over () as total, (
      select json_build_object('id', id, 'name', name, 'phone', phone)
      from drivers where company_id = ${companyId} and id = driver_id
    ) as driver
    from folded where place = 1
    order by urgent desc, missed, case when urgent then scheduled_at end, distance, trip_id, kind
    limit ${limits.attentionRows}`.execute(tx);
  return rows;
}

/**
 * What needs the office now: first the pickups that are due, longest waiting first, then the rest by nearness in
 * time. Nothing of this is stored, so a row clears itself.
 */
export async function listTroubles(work: Work): Promise<{ troubles: Trouble[]; total: number }> {
  const found = await findTroubles(work);
  const trips = await tripsById(
    work,
    found.map(({ tripId }) => tripId),
  ).execute();
  const troubles = found.flatMap((trouble) =>
    trips.filter(({ id }) => id === trouble.tripId).map((trip) => ({ ...trouble, trip })),
  );
  return { troubles, total: found[0]?.total ?? 0 };
}
