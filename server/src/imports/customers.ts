import type { CustomerFields } from '@cab/core/customers/schema';
import type { ImportRecords } from '@cab/core/imports/schema';
import { requirePhone } from '@cab/core/text/phone';
import { sortKeyOf } from '@cab/core/text/words';
import type { TripFields } from '@cab/core/trips/schema';
import { selectCustomers } from '../customers/customer-queries.ts';
import { insertCustomers } from '../customers/customers.ts';
import type { Work } from '../live/work.ts';

export function personKey({ name, phone }: CustomerFields): string {
  return `${phone} ${sortKeyOf(name)}`;
}

/** Finds or adds the customers of many bookings, in three queries. */
export async function withCustomerIds(
  work: Work,
  typed: ImportRecords['trips'][],
): Promise<(TripFields & { id: string })[]> {
  const trips = typed.map(({ customer: { name, phone }, ...trip }) => ({
    trip,
    customer: { name, phone: requirePhone(phone, work.company.country, 'customer.phone') },
  }));
  const known = await selectCustomers(work)
    .where(
      'phone',
      'in',
      trips.map(({ customer }) => customer.phone),
    )
    .where('archived', '=', false)
    .execute();
  const ids = new Map(known.map((customer) => [personKey(customer), customer.id]));
  const fresh: ImportRecords['customers'][] = [];
  const bookings = trips.map(({ trip, customer }) => {
    const key = personKey(customer);
    const customerId = ids.get(key) ?? crypto.randomUUID();
    if (!ids.has(key)) fresh.push({ ...customer, id: customerId });
    ids.set(key, customerId);
    return { ...trip, customerId };
  });
  if (fresh.length > 0) await insertCustomers(work, fresh);
  return bookings;
}
