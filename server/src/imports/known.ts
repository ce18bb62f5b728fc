import { plateKey } from '@cab/core/fleet/cars';
import type { ImportKind } from '@cab/core/imports/columns';
import type { ImportRecord, ImportRecords } from '@cab/core/imports/schema';
import { MINUTE, toInstant } from '@cab/core/time/calendar';
import type { Trip } from '@cab/core/trips/schema';
import { sql } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import type { Scope } from '../db/database.ts';
import { personKey } from './customers.ts';
import { type Journey, tripIdentity } from './drafts/trip-identity.ts';

/** What the company has already that bears on a record. */
interface Known {
  /** The record itself is there. */
  same: boolean;
  message: string;
}

type Findings = Map<string, Known>;

function there(archived: boolean): Known {
  return {
    same: true,
    message: archived ? 'Already there, archived. You can restore it.' : 'Already there.',
  };
}

/** The ids that an earlier import added, whatever has been changed on those records since. */
export async function importedBefore(
  { tx, companyId }: Scope,
  kind: ImportKind,
  records: ImportRecord[],
): Promise<string[]> {
  const ids = anyOf(records.map(({ id }) => id));
  const rows = await tx
    .selectFrom(kind)
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', ids)
    .execute();
  return rows.map(({ id }) => id);
}

/** A number alone is not a person: a hotel's guests share one. */
async function knownPeople(
  { tx, companyId }: Scope,
  table: 'drivers' | 'customers',
  people: ImportRecords['customers'][],
): Promise<Findings> {
  const rows = await tx
    .selectFrom(table)
    .select(['name', 'phone', 'archived'])
    .where('companyId', '=', companyId)
    .where('phone', '=', anyOf(people.map(({ phone }) => phone)))
    .orderBy('archived', 'desc')
    .execute();
  const byPerson = new Map(rows.map((row) => [personKey(row), row]));
  const byPhone = new Map(rows.map((row) => [row.phone, row]));
  const findings: Findings = new Map();
  for (const { id, name, phone } of people) {
    const [same, other] = [byPerson.get(personKey({ name, phone })), byPhone.get(phone)];
    if (same) findings.set(id, there(same.archived));
    else if (other) findings.set(id, { same: false, message: `${other.name} has this number too.` });
  }
  return findings;
}

async function knownCars({ tx, companyId }: Scope, cars: ImportRecords['cars'][]): Promise<Findings> {
  const ids = new Map(cars.map(({ id, plate }) => [plateKey(plate), id]));
  const rows = await tx
    .selectFrom('cars')
    .select(['sortKey', 'archived'])
    .where('companyId', '=', companyId)
    .where('sortKey', '=', anyOf([...ids.keys()]))
    .execute();
  return new Map(rows.map(({ sortKey, archived }) => [ids.get(sortKey) ?? '', there(archived)]));
}

/** Each trip that is there stands for one row, so that a second car for the same journey is still booked. */
async function knownTrips(
  { tx, companyId }: Scope,
  trips: ImportRecords['trips'][],
  claimed: Set<string>,
): Promise<Findings> {
  const minutes = [...new Set(trips.map(({ scheduledAt }) => scheduledAt))];
  const ends = minutes.map((minute) => toInstant(Date.parse(minute) + MINUTE));
  // "offset 0" keeps the planner from starting with all of the company's trips.
  const { rows } = await sql<Journey & Pick<Trip, 'id' | 'reference' | 'state'>>`
    select due.* from unnest(${minutes}::timestamptz[], ${ends}::timestamptz[]) minutes (since, until), lateral (
      select id, reference, state, customer_name, customer_phone, scheduled_at, pickup_text, drop_text from trips
      where company_id = ${companyId} and scheduled_at >= since and scheduled_at < until offset 0
    ) due
    where customer_phone = ${anyOf(trips.map(({ customer }) => customer.phone))}`.execute(tx);
  const booked = Map.groupBy(
    rows.filter(({ id }) => !claimed.has(id)),
    (row) => String(tripIdentity(row)),
  );
  const findings: Findings = new Map();
  for (const { id, customer, ...journey } of trips) {
    const twin = booked
      .get(String(tripIdentity({ ...journey, customerName: customer.name, customerPhone: customer.phone })))
      ?.pop();
    if (!twin) continue;
    claimed.add(twin.id);
    const since = twin.state === 'cancelled' ? ', and cancelled since' : '';
    findings.set(id, { same: true, message: `Already booked as ${twin.reference}${since}.` });
  }
  return findings;
}

/** By record id. `claimed` carries, from one batch to the next, the stored records that a row already stands for. */
export async function findKnown(
  scope: Scope,
  kind: ImportKind,
  records: ImportRecord[],
  claimed = new Set<string>(),
): Promise<Findings> {
  const before = await importedBefore(scope, kind, records);
  for (const id of before) claimed.add(id);
  const findings: Findings = new Map(before.map((id) => [id, { same: true, message: 'Imported before.' }]));
  const rest = kind === 'trips' ? records.filter(({ id }) => !findings.has(id)) : records;
  const alike =
    kind === 'trips'
      ? await knownTrips(scope, rest as ImportRecords['trips'][], claimed)
      : kind === 'cars'
        ? await knownCars(scope, rest as ImportRecords['cars'][])
        : await knownPeople(scope, kind, rest as ImportRecords['customers'][]);
  for (const [id, known] of alike) if (known.same || !findings.has(id)) findings.set(id, known);
  return findings;
}
