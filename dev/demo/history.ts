import type { Call } from '@cab/client/api/caller';
import type { Company } from '@cab/core/companies/schema';
import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import type { Database, Scope } from '@cab/server/db/database';
import { newReferences } from '@cab/server/trips/references';
import { sql } from 'kysely';
import type { Area } from './area.ts';
import { OWNER } from './company.ts';
import { eventRows, pointRows, statusRows, tripRow } from './past-rows.ts';
import { imagineShifts } from './shifts.ts';

/** One statement for any number of rows, which all have the first one's fields. */
async function insertAll({ tx, companyId }: Scope, table: string, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0]!).map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const records = rows.map((row) =>
    Object.fromEntries(Object.values(row).map((value, index) => [columns[index], value])),
  );
  const names = sql.raw(columns.join(', '));
  await sql`
    insert into ${sql.raw(table)} (company_id, ${names})
    select ${companyId}, ${names} from json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(records)})`.execute(
    tx,
  );
}

/** Written straight to the tables: through the API, a month of trips would hold up the first start for minutes. */
export async function writeHistory(
  database: Database,
  company: Company,
  owner: Call,
  area: Area,
): Promise<void> {
  const now = Date.parse(company.createdAt);
  const [staff, callers] = await Promise.all([owner(drivers.list, {}), owner(customers.list, {})]);
  const shifts = imagineShifts(area, staff.items, callers.items, company.timezone, now);
  const trips = shifts.flatMap((shift) => shift.trips);
  await database.inCompany(company.id, async (tx) => {
    const scope = { tx, companyId: company.id };
    const references = await newReferences(scope, trips.length);
    const tables = {
      trips: trips.map((trip, index) => tripRow(trip, references[index]!)),
      events: trips.flatMap((trip) => eventRows(trip, OWNER.name)),
      driver_statuses: shifts.flatMap(statusRows),
      location_points: shifts.flatMap((shift) => pointRows(shift, now)),
    };
    for (const [table, rows] of Object.entries(tables)) await insertAll(scope, table, rows);
    await sql`analyze trips, search_queue, events, location_points`.execute(tx);
  });
}
