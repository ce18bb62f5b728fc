import { toInstant } from '@cab/core/time/calendar';
import type { Fix } from '@cab/core/tracking/fix-rules';
import type { Marker } from '@cab/core/tracking/marker';
import type { LastSeen, Position } from '@cab/core/tracking/schema';
import { column, fromMs, type Run, type Statement, unnested } from '../db/statement.ts';

/** What a driver's tracking phone last said of itself, and when, in milliseconds. */
export interface PhoneState extends Pick<LastSeen, 'permission' | 'hindrances' | 'batteryPct'> {
  contactAt: number | null;
}

/** What one request adds to the tracking of one driver. */
export interface Report {
  companyId: string;
  driverId: string;
  /** The version of the driver's position that this was worked out from. */
  version: string;
  receivedAt: number;
  fixes: Fix[];
  marker: Marker;
  phone: PhoneState;
}

const REPORTS = {
  company_id: 'uuid',
  driver_id: 'uuid',
  version: 'xid',
  received_at: 'int8',
  lat: 'float8',
  lng: 'float8',
  speed_kmh: 'real',
  heading_deg: 'real',
  fix_at: 'int8',
  place: 'text',
  place_found_at: 'int8',
  place_sought_at: 'int8',
  contact_at: 'int8',
  permission: 'text',
  hindrances: 'text',
  battery_pct: 'int2',
};
const FIXES = {
  report: 'int8',
  client_id: 'uuid',
  trip_id: 'uuid',
  at: 'int8',
  lat: 'float8',
  lng: 'float8',
  speed_kmh: 'real',
  heading_deg: 'real',
  accuracy_m: 'real',
  place: 'text',
};

// It skips a locked position, so that no driver's transaction can hold up, or deadlock with, everyone's write.
const STORE: Statement = {
  name: 'store-reports',
  text: `
    with moved as (
      update driver_positions p set
        last_lat = r.lat, last_lng = r.lng, last_speed_kmh = r.speed_kmh, last_heading_deg = r.heading_deg,
        last_fix_at = ${fromMs('r.fix_at')}, last_place = r.place, last_contact_at = ${fromMs('r.contact_at')},
        place_found_at = ${fromMs('r.place_found_at')}, place_sought_at = ${fromMs('r.place_sought_at')},
        permission = r.permission, hindrances = string_to_array(r.hindrances, ','), battery_pct = r.battery_pct
      from ${unnested('r', REPORTS)}, lateral (
        select ctid from driver_positions
        where company_id = r.company_id and driver_id = r.driver_id and xmin = r.version
        for no key update skip locked
      ) unchanged
      where p.ctid = unchanged.ctid
      returning r.n, r.company_id, r.driver_id, r.received_at
    ), added as (
      insert into location_points (
        company_id, driver_id, client_id, trip_id, recorded_at, received_at,
        lat, lng, speed_kmh, heading_deg, accuracy_m, place
      )
      select company_id, driver_id, client_id, trip_id, ${fromMs('at')},
        case when received_at < at then ${fromMs('received_at')} end,
        lat, lng, speed_kmh, heading_deg, accuracy_m, place
      from ${unnested('f', FIXES, Object.keys(REPORTS).length + 2)} join moved on moved.n = f.report
      on conflict do nothing
      returning company_id, driver_id, client_id
    )
    select (select json_agg(n) from moved) as stored,
      case when (select count(*) from added) < $${Object.keys(REPORTS).length + 1}
        then to_json(array(select concat(company_id, driver_id, client_id) from added)) end as "onlyAdded"`,
};

function valuesOf(reports: Report[]): unknown[] {
  const fixes = reports.flatMap((report) => report.fixes);
  const reportNumbers = reports.flatMap((report, index) => report.fixes.map(() => index + 1));
  return [
    column(reports, (report) => report.companyId),
    column(reports, (report) => report.driverId),
    column(reports, (report) => report.version),
    column(reports, (report) => report.receivedAt),
    column(reports, ({ marker }) => marker.lat),
    column(reports, ({ marker }) => marker.lng),
    column(reports, ({ marker }) => marker.speedKmh),
    column(reports, ({ marker }) => marker.headingDeg),
    column(reports, ({ marker }) => marker.fixAt),
    column(reports, ({ marker }) => marker.place),
    column(reports, ({ marker }) => marker.placeFoundAt),
    column(reports, ({ marker }) => marker.placeSoughtAt),
    column(reports, ({ phone }) => phone.contactAt),
    column(reports, ({ phone }) => phone.permission),
    column(reports, ({ phone }) => phone.hindrances.join()),
    column(reports, ({ phone }) => phone.batteryPct),
    fixes.length,
    column(reportNumbers, Number),
    column(fixes, (fix) => fix.clientId),
    column(fixes, (fix) => fix.tripId),
    column(fixes, (fix) => fix.at),
    column(fixes, (fix) => fix.lat),
    column(fixes, (fix) => fix.lng),
    column(fixes, (fix) => fix.speedKmh),
    column(fixes, (fix) => fix.headingDeg),
    column(fixes, (fix) => fix.accuracyM),
    column(fixes, (fix) => fix.place),
  ];
}

/**
 * Stores reports in one statement. Gives for each the fixes that were there already, or null if nothing of it was
 * stored, because its driver's position is locked or has changed since it was read.
 */
export async function storeReports(run: Run, reports: Report[]): Promise<(Fix[] | null)[]> {
  const [row] = await run<{ stored: number[] | null; onlyAdded: string[] | null }>(STORE, valuesOf(reports));
  const stored = new Set(row?.stored);
  const added = row?.onlyAdded && new Set(row.onlyAdded);
  return reports.map(({ companyId, driverId, fixes }, index) => {
    if (!stored.has(index + 1)) return null;
    return added ? fixes.filter((fix) => !added.delete(companyId + driverId + fix.clientId)) : [];
  });
}

/** A report as the office hears of it. */
export function toPosition({ driverId, marker, phone }: Report): Position {
  return {
    driverId,
    lastLat: marker.lat,
    lastLng: marker.lng,
    lastSpeedKmh: marker.speedKmh,
    lastHeadingDeg: marker.headingDeg,
    lastPlace: marker.place,
    lastFixAt: marker.fixAt ? toInstant(marker.fixAt) : null,
    lastContactAt: phone.contactAt ? toInstant(phone.contactAt) : null,
    permission: phone.permission,
    hindrances: phone.hindrances,
    batteryPct: phone.batteryPct,
  };
}
