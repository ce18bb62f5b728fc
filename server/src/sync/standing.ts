import type { DriverStatus } from '@cab/core/fleet/drivers';
import type { Fix } from '@cab/core/tracking/fix-rules';
import type { Marker } from '@cab/core/tracking/marker';
import type { DutyHistory } from '@cab/core/tracking/on-duty';
import type { toAlert } from '../alerts/unread.ts';
import { parameterTable } from '../db/parameter-table.ts';
import { byPosition, type Run, type Statement, toMs } from '../db/statement.ts';
import type { PhoneState } from '../tracking/store-reports.ts';

const ALERTS_PER_REPLY = 100;

export interface Question {
  companyId: string;
  driverId: string;
  sessionId: string;
  fixes: Fix[];
}

/** All that judging a driver's fixes and answering their phone takes, as of one moment. */
export interface Standing {
  /** Whether the session was still this driver's, and the one that tracks. */
  tracks: boolean;
  status: DriverStatus;
  /** Since when the driver has been on duty in this status, in milliseconds. Infinity while off duty. */
  onDutyFrom: number;
  revision: number;
  startedTripId: string | null;
  hasOpenTrips: boolean;
  alerts: Parameters<typeof toAlert>[0][] | null;
  /** Null unless a fix is older than `onDutyFrom`. */
  history: DutyHistory | null;
  /** Beside the started one, the trips that the fixes name and that were ever this driver's. */
  otherTrips: Record<string, { measured: boolean }> | null;
  position: StoredPosition;
}

/** The driver's row of `driver_positions`. Triggers give it a new version whenever the rest of the standing changes. */
interface StoredPosition {
  version: string;
  marker: Marker;
  phone: PhoneState;
}

function timeOf(pick: typeof Math.min): (question: Question) => number | null {
  return ({ fixes }) => (fixes.length > 0 ? pick(...fixes.map((fix) => fix.at)) : null);
}

const QUESTIONS = parameterTable<Question>({
  company: ['uuid', (question) => question.companyId],
  driver: ['uuid', (question) => question.driverId],
  session: ['uuid', (question) => question.sessionId],
  first: ['timestamptz', timeOf(Math.min)],
  last: ['timestamptz', timeOf(Math.max)],
  trips: ['text', ({ fixes }) => [...new Set(fixes.map((fix) => fix.tripId))].filter(Boolean).join()],
});
const OWN = 'company_id = q.company and driver_id = q.driver';

const HISTORY = `json_build_object(
  'statuses', array(
    select json_build_object('at', ${toMs('at')}, 'status', status) from driver_statuses
    where ${OWN} and at <= q.last and at >= (
      select coalesce(max(at), '-infinity') from driver_statuses where ${OWN} and at <= q.first
    )
    order by at desc, ordinal desc
  ),
  'refusedStarts', array(
    select json_build_object('at', ${toMs('at')}, 'endedAt', ${toMs('ended_at')}) from refused_starts
    where ${OWN} and at <= q.last and coalesce(ended_at, 'infinity') >= q.first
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

const TRACKS = `coalesce((
  select ${OWN} from members where user_id = (select user_id from sessions where id = q.session and tracked_until is null)
), false)`;

const POSITION = `json_build_object(
  'version', xmin,
  'marker', json_build_object(
    'lat', last_lat, 'lng', last_lng, 'speedKmh', last_speed_kmh, 'headingDeg', last_heading_deg,
    'fixAt', ${toMs('last_fix_at')}, 'place', last_place,
    'placeFoundAt', ${toMs('place_found_at')}, 'placeSoughtAt', ${toMs('place_sought_at')}
  ),
  'phone', json_build_object(
    'permission', permission, 'hindrances', hindrances, 'batteryPct', battery_pct, 'contactAt', ${toMs('last_contact_at')}
  )
)`;

// Each `case` spares the usual request a lookup. Each `limit` keeps a lookup by index, however few rows a table had
// when this was planned.
const READ: Statement = {
  name: 'read-standings',
  text: `
    select q.n, ${TRACKS} as tracks, d.status, ${toMs('d.on_duty_from')} as "onDutyFrom", d.revision,
      p.position, started.id as "startedTripId", ${ALERTS} as alerts,
      started.id is not null
        or (select true from trips where ${OWN} and state in ('assigned', 'started') limit 1) is not null as "hasOpenTrips",
      case when q.first < d.on_duty_from then ${HISTORY} end as history,
      case when q.trips <> '' and q.trips is distinct from started.id::text then ${OTHER_TRIPS} end as "otherTrips"
    from ${QUESTIONS.sql} q
    cross join lateral (
      select status, revision,
        case status when 'not_available' then 'infinity' else status_at end as on_duty_from
      from drivers where company_id = q.company and id = q.driver limit 1
    ) d
    cross join lateral (select ${POSITION} as position from driver_positions where ${OWN} limit 1) p
    left join lateral (select id from trips where ${OWN} and state = 'started' limit 1) started on true`,
};

/** Gives nothing for a driver who has been deleted. */
export async function readStandings(run: Run, questions: Question[]): Promise<(Standing | undefined)[]> {
  return byPosition(await run<Standing & { n: number }>(READ, QUESTIONS.values(questions)));
}

/** Whether a standing may serve the same session's next request too. */
export function isLasting({ tracks, alerts, history, otherTrips }: Standing): boolean {
  return tracks && !alerts && !history && !otherTrips;
}

/** Whether a lasting standing is all that judging this fix takes. */
export function sufficesFor({ onDutyFrom, startedTripId }: Standing, { at, tripId }: Fix): boolean {
  return at >= onDutyFrom && (!tripId || tripId === startedTripId);
}
