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

function lookupIn<Row extends { id: string; archived: boolean }>(rows: Row[], noun: string): Lookup<Row> {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return (id, keptId) => {
    const row = byId.get(id);
    if (!row) throw notFound(noun);
    if (!row.archived || id === keptId) return row;
    throw archivedRefusal(noun, id);
  };
}

/** Three queries at most, however many trips there are. Lock the drivers first, so that none is removed meanwhile. */
export async function loadNamedRecords({ tx, companyId }: Scope, trips: Naming[]): Promise<NamedRecords> {
  const named = (...keys: (keyof Naming)[]): string[] =>
    keys.flatMap((key) => trips.flatMap((trip) => trip[key] ?? []));
  const among = (ids: string[]) => sql<boolean>`company_id = ${companyId} and id = any(${[...new Set(ids)]})`;

  const customerIds = named('customerId', 'billToId');
  const allCustomers = tx.selectFrom('customers').select(['id', 'archived', 'name', 'phone']);
  const customers = customerIds.length > 0 ? await allCustomers.where(among(customerIds)).execute() : [];

  const driverIds = named('driverId');
  const allDrivers = tx.selectFrom('drivers').select(['id', 'archived', 'name', 'carId']);
  const drivers = driverIds.length > 0 ? await allDrivers.where(among(driverIds)).execute() : [];

  const carIds = [...named('carId'), ...drivers.flatMap((driver) => driver.carId ?? [])];
  const allCars = tx.selectFrom('cars').select(['id', 'archived', 'plate']);
  const cars = carIds.length > 0 ? await allCars.where(among(carIds)).execute() : [];

  return {
    customer: lookupIn(customers, 'customer'),
    driver: lookupIn(drivers, 'driver'),
    car: lookupIn(cars, 'car'),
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
