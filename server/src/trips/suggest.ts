import type { DriverStatus } from '@cab/core/fleet/drivers';
import { eastScaleAt } from '@cab/core/geo/earth';
import { searchWords } from '@cab/core/text/words';
import { MINUTE, toInstant } from '@cab/core/time/calendar';
import { metresBetween } from '@cab/core/tracking/haversine';
import type { PlannedTrip, Suggestion } from '@cab/core/trips/suggestions';
import { sql } from 'kysely';
import { hasWord } from '../db/directories.ts';
import type { Work } from '../live/work.ts';
import { formatOf } from './company-format.ts';
import { clashingTrips, type Crew, warningsFor } from './warnings.ts';

type Wanted = PlannedTrip & { q?: string; limit: number };
type Candidate = Required<Crew> & { lat: number | null; lng: number | null; lastTripAt: string | null };

const BEST_FIRST: DriverStatus[] = ['available', 'on_trip', 'not_available'];
/** More than were asked for, as some of the nearest will turn out to have a clash. */
const SPARE_CANDIDATES = 16;

/** The database narrows a large fleet by status, seats and flat distance, and looks up trips for those few alone. */
async function candidatesFor({ tx, companyId, company, now }: Work, wanted: Wanted): Promise<Candidate[]> {
  const { pickupLat = null, pickupLng = null, passengers = 1, q = '' } = wanted;
  const freshSince = toInstant(Date.parse(now) - company.silentAfterMinutes * MINUTE);
  const eastScale = eastScaleAt(pickupLat ?? 0);
  const pickupEast = pickupLng === null ? null : (pickupLng + 180) * eastScale;
  const named = searchWords(q).map((word) => sql`and ${hasWord('d.words', word)}`);
  const eligible = sql`d.company_id = ${companyId} and not d.archived ${sql.join(named, sql` `)}`;
  const { rows } = await sql<Candidate>`
    select near.*, car.*, (
      select ended_at from trips
      where company_id = ${companyId} and driver_id = near.driver_id and finished_at is not null and ended_at is not null
      order by finished_at desc limit 1
    ) as last_trip_at
    from (
      select d.id as driver_id, d.name, d.status, d.car_id, p.last_lat as lat, p.last_lng as lng
      from drivers d
      left join driver_positions p
        on p.company_id = ${companyId} and p.driver_id = d.id and p.last_fix_at > ${freshSince}
      where ${eligible} and (d.status = 'available' or not exists (
        select from drivers d where ${eligible} and d.status = 'available' offset ${wanted.limit}
      ))
      order by array_position(${BEST_FIRST}::text[], d.status),
        (${passengers > 1} and d.car_id in (select id from cars where company_id = ${companyId} and seats < ${passengers})) is true,
        point(p.last_lat, (p.last_lng + 180) * ${eastScale}) <-> point(${pickupLat}, ${pickupEast}),
        d.status_at, d.sort_key
      limit ${wanted.limit + SPARE_CANDIDATES}
    ) near
    left join lateral (
      select plate as car_plate, seats from cars where company_id = ${companyId} and id = near.car_id limit 1
    ) car on true`.execute(tx);
  return rows;
}

function kmAway({ lat, lng }: Candidate, { pickupLat, pickupLng }: Wanted): number | null {
  if (lat === null || lng === null || pickupLat === undefined || pickupLng === undefined) return null;
  return metresBetween({ lat, lng }, { lat: pickupLat, lng: pickupLng }) / 1000;
}

function reasonFor({ company, now }: Work, { lastTripAt, seats }: Candidate, km: number | null): string {
  const format = formatOf(company);
  const reason = [
    ...(km === null ? [] : [`${format.distance(km)} away`]),
    lastTripAt ? `last trip ${format.ago(lastTripAt, Date.parse(now))}` : 'no trip yet',
    seats ? format.count(seats, 'seat') : 'no car',
  ].join(' · ');
  return reason.charAt(0).toUpperCase() + reason.slice(1);
}

export async function suggest(work: Work, wanted: Wanted): Promise<Suggestion[]> {
  const candidates = await candidatesFor(work, wanted);
  const clashing = await clashingTrips(work, wanted, candidates);
  return candidates
    .map((each) => ({
      ...each,
      km: kmAway(each, wanted),
      warnings: warningsFor(work, wanted, each, clashing),
    }))
    .sort(
      (a, b) =>
        BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status) ||
        a.warnings.length - b.warnings.length ||
        (a.km ?? Number.MAX_VALUE) - (b.km ?? Number.MAX_VALUE) ||
        (a.lastTripAt ?? '').localeCompare(b.lastTripAt ?? ''),
    )
    .slice(0, wanted.limit)
    .map((each) => ({ ...each, reason: reasonFor(work, each, each.km) }));
}
