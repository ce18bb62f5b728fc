import type { DriverStatus } from '@cab/core/fleet/drivers';
import type { Fix } from '@cab/core/tracking/fix-rules';
import type { Marker } from '@cab/core/tracking/marker';
import type { DutyHistory } from '@cab/core/tracking/on-duty';
import type { toAlert } from '../alerts/unread.ts';
import { byPosition, column, fromMs, type Run, type Statement, toMs, unnested } from '../db/statement.ts';
import type { PhoneState } from '../tracking/store-reports.ts';

const ALERTS_PER_REPLY = 100;

export interface Question {
  companyId: string;
  driverId: string;
  /** Of the trips that the phone has. */
  revision?: number;
  fixes: Fix[];
}

/** All that judging a driver's fixes and answering their phone takes, as of one moment. */
export interface Standing extends Marker, PhoneState {
  version: string;
  status: DriverStatus;
  revision: number;
  startedTripId: string | null;
  /** Whether the driver has open trips; null if the phone's are current. */
  hasTrips: boolean | null;
  alerts: Parameters<typeof toAlert>[0][] | null;
  /** Null if the driver has been on duty since before the fixes. */
  history: DutyHistory | null;
  /** Beside the started one, the trips that the fixes name and that were ever this driver's. */
  otherTrips: Record<string, { measured: boolean }> | null;
}

const QUESTIONS = {
  company: 'uuid',
  driver: 'uuid',
  revision: 'int8',
  first: 'int8',
  last: 'int8',
  trips: 'text',
};
const OWN = 'company_id = q.company and driver_id = q.driver';
const [FIRST, LAST] = [fromMs('q.first'), fromMs('q.last')];

const HISTORY = `json_build_object(
  'statuses', array(
    select json_build_object('at', ${toMs('at')}, 'status', status) from driver_statuses
    where ${OWN} and at <= (select ${LAST}) and at >= (
      select coalesce(max(at), '-infinity') from driver_statuses where ${OWN} and at <= (select ${FIRST})
    )
    order by at desc, ordinal desc
  ),
  'refusedStarts', array(
    select json_build_object('at', ${toMs('at')}, 'endedAt', ${toMs('ended_at')}) from refused_starts
    where ${OWN} and at <= ${LAST} and coalesce(ended_at, 'infinity') >= ${FIRST}
  )
)`;

const OTHER_TRIPS = `(
  select json_object_agg(t.id, json_build_object('measured', t.driver_id is not distinct from q.driver and t.finished_at is not null))
  from unnest(string_to_array(q.trips, ',')::uuid[]) named,
    lateral (select id, driver_id, finished_at from trips where company_id = q.company and id = named limit 1) t
  where t.driver_id = q.driver
    or (select true from events where ${OWN} and trip_id = t.id and type = 'trip_unassigned' limit 1)
)`;

const ALERTS = `(
  select json_agg(pending) from (
    select id, title, body, trip_id as "tripId", type, created_at as "createdAt" from alerts
    where company_id = q.company and recipient_id = q.driver and for_driver and not delivered
    order by ordinal limit ${ALERTS_PER_REPLY}
  ) pending
)`;

// Each `case` spares the usual request a lookup. Each `limit` keeps a lookup by index, however few rows a table had
// when this was planned.
const READ: Statement = {
  name: 'read-standings',
  text: `
    select q.n, p.*, d.status, d.revision, started.id as "startedTripId", ${ALERTS} as alerts,
      case when q.revision is distinct from d.revision then
        (select true from trips where ${OWN} and state in ('assigned', 'started') limit 1) is not null
      end as "hasTrips",
      case when d.status = 'not_available' or d.status_at > ${FIRST} then ${HISTORY} end as history,
      case when q.trips <> '' and q.trips is distinct from started.id::text then ${OTHER_TRIPS} end as "otherTrips"
    from ${unnested('q', QUESTIONS)}
    cross join lateral (
      select status, status_at, revision from drivers where company_id = q.company and id = q.driver limit 1
    ) d
    cross join lateral (
      select xmin as version, last_lat as lat, last_lng as lng, last_speed_kmh as "speedKmh",
        last_heading_deg as "headingDeg", ${toMs('last_fix_at')} as "fixAt", last_place as place,
        ${toMs('place_found_at')} as "placeFoundAt", ${toMs('place_sought_at')} as "placeSoughtAt",
        ${toMs('last_contact_at')} as "contactAt", permission, hindrances, battery_pct as "batteryPct"
      from driver_positions where ${OWN} limit 1
    ) p
    left join lateral (select id from trips where ${OWN} and state = 'started' limit 1) started on true`,
};

function tripsNamed({ fixes }: Question): string {
  return [...new Set(fixes.map((fix) => fix.tripId))].filter(Boolean).join();
}

/** Gives nothing for a driver who has been deleted. */
export async function readStandings(run: Run, questions: Question[]): Promise<(Standing | undefined)[]> {
  const time = (pick: typeof Math.min): string =>
    column(questions, ({ fixes }) => (fixes.length > 0 ? pick(...fixes.map((fix) => fix.at)) : null));
  const rows = await run<Standing & { n: number }>(READ, [
    column(questions, (question) => question.companyId),
    column(questions, (question) => question.driverId),
    column(questions, (question) => question.revision),
    time(Math.min),
    time(Math.max),
    column(questions, tripsNamed),
  ]);
  return byPosition(rows);
}
