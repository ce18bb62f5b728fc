import { toInstant } from '@cab/core/time/calendar';
import type { Fix } from '@cab/core/tracking/fix-rules';
import type { Marker } from '@cab/core/tracking/marker';
import type { LastSeen, Position } from '@cab/core/tracking/schema';
import { parameterTable } from '../db/parameter-table.ts';
import type { Run, Statement } from '../db/statement.ts';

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

const REPORTS = parameterTable<Report>({
  company_id: ['uuid', (report) => report.companyId],
  driver_id: ['uuid', (report) => report.driverId],
  version: ['xid', (report) => report.version],
  received_at: ['timestamptz', (report) => report.receivedAt],
  lat: ['float8', ({ marker }) => marker.lat],
  lng: ['float8', ({ marker }) => marker.lng],
  speed_kmh: ['float8', ({ marker }) => marker.speedKmh],
  heading_deg: ['float8', ({ marker }) => marker.headingDeg],
  fix_at: ['timestamptz', ({ marker }) => marker.fixAt],
  place: ['text', ({ marker }) => marker.place],
  place_found_at: ['timestamptz', ({ marker }) => marker.placeFoundAt],
  place_sought_at: ['timestamptz', ({ marker }) => marker.placeSoughtAt],
  contact_at: ['timestamptz', ({ phone }) => phone.contactAt],
  permission: ['text', ({ phone }) => phone.permission],
  hindrances: ['text', ({ phone }) => phone.hindrances.join()],
  battery_pct: ['int4', ({ phone }) => phone.batteryPct],
});
const FIXES = parameterTable<{ report: number; fix: Fix }>(
  {
    report: ['int4', ({ report }) => report],
    client_id: ['uuid', ({ fix }) => fix.clientId],
    trip_id: ['uuid', ({ fix }) => fix.tripId],
    at: ['timestamptz', ({ fix }) => fix.at],
    lat: ['float8', ({ fix }) => fix.lat],
    lng: ['float8', ({ fix }) => fix.lng],
    speed_kmh: ['float8', ({ fix }) => fix.speedKmh],
    heading_deg: ['float8', ({ fix }) => fix.headingDeg],
    accuracy_m: ['float8', ({ fix }) => fix.accuracyM],
    place: ['text', ({ fix }) => fix.place],
  },
  REPORTS.next,
);

// It skips a locked position, so that no driver's transaction can hold up, or deadlock with, everyone's write.
const STORE: Statement = {
  name: 'store-reports',
  text: `
    with moved as (
      update driver_positions p set
        last_lat = r.lat, last_lng = r.lng, last_speed_kmh = r.speed_kmh, last_heading_deg = r.heading_deg,
        last_fix_at = r.fix_at, last_place = r.place, last_contact_at = r.contact_at,
        place_found_at = r.place_found_at, place_sought_at = r.place_sought_at,
        permission = r.permission, hindrances = string_to_array(r.hindrances, ','), battery_pct = r.battery_pct
      from ${REPORTS.sql} r, lateral (
        select ctid from driver_positions
        where company_id = r.company_id and driver_id = r.driver_id and xmin = r.version
        for no key update skip locked
      ) unchanged
      where p.ctid = unchanged.ctid
      returning r.n, r.company_id, r.driver_id, r.received_at, p.xmin
    ), added as (
      insert into location_points (
        company_id, driver_id, client_id, trip_id, recorded_at, received_at,
        lat, lng, speed_kmh, heading_deg, accuracy_m, place
      )
      select company_id, driver_id, client_id, trip_id, at, case when received_at < at then received_at end,
        lat, lng, speed_kmh, heading_deg, accuracy_m, place
      from ${FIXES.sql} f join moved on moved.n = f.report
      on conflict do nothing
      returning company_id, driver_id, client_id
    )
    select (select json_agg(n) from moved) as stored, (select xmin from moved limit 1) as version,
      case when (select count(*) from added) < $${FIXES.next}
        then to_json(array(select concat(company_id, driver_id, client_id) from added)) end as "onlyAdded"`,
};

interface StoreRow {
  stored: number[] | null;
  version: string;
  onlyAdded: string[] | null;
}

export interface Stored {
  /** The position's new version. */
  version: string;
  /** The fixes that were there already. */
  duplicates: Fix[];
}

/**
 * Stores reports in one statement. Gives null for one of which nothing was stored, because its driver's position is
 * locked or has a newer version.
 */
export async function storeReports(run: Run, reports: Report[]): Promise<(Stored | null)[]> {
  const fixes = reports.flatMap(({ fixes }, report) => fixes.map((fix) => ({ report, fix })));
  const [row] = await run<StoreRow>(STORE, [
    ...REPORTS.values(reports),
    ...FIXES.values(fixes),
    fixes.length,
  ]);
  const stored = new Set(row?.stored);
  const added = row?.onlyAdded && new Set(row.onlyAdded);
  return reports.map(({ companyId, driverId, fixes }, index) => {
    if (!row || !stored.has(index)) return null;
    const duplicates = added ? fixes.filter((fix) => !added.delete(companyId + driverId + fix.clientId)) : [];
    return { version: row.version, duplicates };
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
