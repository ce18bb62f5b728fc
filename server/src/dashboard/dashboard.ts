import type { Dashboard } from '@cab/core/dashboard/schema';
import { dayOf, endOfDay, startOfDay } from '@cab/core/time/calendar';
import { tripState } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import type { Scope } from '../db/database.ts';
import type { Work } from '../live/work.ts';
import { selectEvents } from '../trips/trip-queries.ts';

function lastStartsAndEnds(scope: Scope): Promise<Dashboard['events']> {
  return selectEvents(scope)
    .innerJoin('trips', (on) =>
      on.onRef('trips.companyId', '=', 'events.companyId').onRef('trips.id', '=', 'tripId'),
    )
    .select(['reference', 'customerName', 'pickupText', 'dropText'])
    .where('type', 'in', ['trip_started', 'trip_ended'])
    .orderBy('at', 'desc')
    .orderBy('ordinal', 'desc')
    .limit(10)
    .execute();
}

export async function readDashboard(work: Work): Promise<Dashboard> {
  const { tx, companyId, now } = work;
  const { timezone } = work.company;
  const today = dayOf(now, timezone);
  const inService = sql`where company_id = ${companyId} and not archived`;
  const counts = await tx
    .selectNoFrom([
      sql<Partial<Dashboard['drivers']> | null>`(
        select json_object_agg(status, count) from (select status, count(*) from drivers ${inService} group by status) each
      )`.as('drivers'),
      sql<Dashboard['trips']>`(
        select json_object_agg(wanted, (
          select count(*) from trips where company_id = ${companyId} and state = wanted
            and scheduled_at >= ${startOfDay(today, timezone)} and scheduled_at < ${endOfDay(today, timezone)}
        )) from unnest(${tripState.options}::text[]) wanted
      )`.as('trips'),
      sql<boolean>`exists (select from cars ${inService})`.as('hasCars'),
    ])
    .executeTakeFirstOrThrow();
  return {
    ...counts,
    today,
    drivers: { available: 0, on_trip: 0, not_available: 0, ...counts.drivers },
    hasDrivers: counts.drivers !== null,
    events: await lastStartsAndEnds(work),
  };
}
