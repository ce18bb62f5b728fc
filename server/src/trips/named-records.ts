import { notFound } from '@cab/core/api/problem';
import type { TripFields } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import { findOrCreateCustomer } from '../customers/customers.ts';
import type { Scope } from '../db/database.ts';
import { archivedRefusal } from '../fleet/in-service.ts';
import type { Work } from '../live/work.ts';

/** Gives a record, or refuses. An archived one will do only for a trip that already names it, as `keptId`. */
type Lookup<Row> = (id: string, keptId?: string | null) => Row;

/** The customers, drivers and cars that some trips name. */
export interface NamedRecords {
  customer: Lookup<{ name: string; phone: string }>;
  driver: Lookup<{ name: string; carId: string | null }>;
  car: Lookup<{ plate: string }>;
}

type Naming = Pick<TripFields, 'customerId' | 'billToId' | 'driverId' | 'carId'>;

/** Any of the three, with only its own fields filled in. */
interface NamedRow {
  noun: keyof NamedRecords;
  id: string;
  archived: boolean;
  name: string;
  carId: string | null;
  phone: string;
  plate: string;
}

function lookupIn(rows: NamedRow[], noun: keyof NamedRecords): Lookup<NamedRow> {
  const byId = new Map(rows.filter((row) => row.noun === noun).map((row) => [row.id, row]));
  return (id, keptId) => {
    const row = byId.get(id);
    if (!row) throw notFound(noun);
    if (!row.archived || id === keptId) return row;
    throw archivedRefusal(noun, id);
  };
}

/** One query, however many trips there are. Lock the drivers first, so that none is removed meanwhile. */
export async function loadNamedRecords({ tx, companyId }: Scope, trips: Naming[]): Promise<NamedRecords> {
  const named = (...keys: (keyof Naming)[]): string[] => [
    ...new Set(keys.flatMap((key) => trips.flatMap((trip) => trip[key] ?? []))),
  ];
  const among = (ids: unknown) => sql`company_id = ${companyId} and id = any(${ids})`;
  const { rows } = await sql<NamedRow>`
    with crew as (select id, archived, name, car_id from drivers where ${among(named('driverId'))})
    select 'driver' as noun, *, null as phone, null as plate from crew
    union all select 'customer', id, archived, name, null, phone, null from customers
      where ${among(named('customerId', 'billToId'))}
    union all select 'car', id, archived, null, null, null, plate from cars
      where ${among(sql`${named('carId')}::uuid[] || array(select car_id from crew)`)}`.execute(tx);
  return {
    customer: lookupIn(rows, 'customer'),
    driver: lookupIn(rows, 'driver'),
    car: lookupIn(rows, 'car'),
  };
}

/** Turns a customer typed into a booking into a `customerId`. It takes a lock, so it comes before the drivers'. */
export async function withCustomerId<Fields extends Partial<TripFields>>(
  work: Work,
  fields: Fields,
): Promise<Fields> {
  if (fields.customerId || !fields.customer) return fields;
  return { ...fields, customerId: (await findOrCreateCustomer(work, fields.customer)).id };
}
