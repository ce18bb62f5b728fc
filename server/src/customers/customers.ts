import type { Removal } from '@cab/core/api/fields';
import { notFound } from '@cab/core/api/problem';
import type { Customer, CustomerFields } from '@cab/core/customers/schema';
import { phoneWords, requirePhone } from '@cab/core/text/phone';
import { sortKeyOf, wordsOf } from '@cab/core/text/words';
import { sql } from 'kysely';
import { lockByName } from '../db/company-lock.ts';
import type { Scope } from '../db/database.ts';
import { hasTrips, wordsColumn } from '../db/directories.ts';
import type { Work } from '../live/work.ts';
import { getCustomer, selectCustomers } from './customer-queries.ts';

function columnsOf(
  { name, phone: typed }: CustomerFields,
  country: string,
): CustomerFields & { sortKey: string; words: string } {
  const phone = requirePhone(typed, country);
  return {
    name,
    phone,
    sortKey: sortKeyOf(name),
    words: wordsColumn([...wordsOf(name), ...phoneWords(phone)]),
  };
}

async function indexWords({ tx, companyId }: Scope, ids: string[]): Promise<void> {
  await sql`
    insert into customer_words (company_id, word, customer_id)
    select distinct company_id, word, id from customers, string_to_table(ltrim(words), ' ') word
    where company_id = ${companyId} and id = any(${ids})`.execute(tx);
}

/** Locks a customer and takes their words out of the index. */
async function unindex(scope: Scope, id: string): Promise<Customer> {
  const { tx, companyId } = scope;
  const customer = await selectCustomers(scope)
    .select('words')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('customer'));
  await tx
    .deleteFrom('customerWords')
    .where((is) => is.and({ companyId, customerId: id }))
    .where('word', 'in', customer.words.split(' '))
    .execute();
  return customer;
}

function changed(work: Work, id: string): Promise<Customer> {
  work.publish('office', { type: 'changed', topics: ['customers'] });
  return getCustomer(work, id);
}

/** Adds customers and tells no one. Takes a thousand at a time. */
export async function insertCustomers(
  work: Work,
  customers: (CustomerFields & { id: string })[],
): Promise<void> {
  const { tx, companyId, company } = work;
  const rows = customers.map((customer) => ({
    companyId,
    id: customer.id,
    ...columnsOf(customer, company.country),
  }));
  await tx.insertInto('customers').values(rows).execute();
  await indexWords(
    work,
    rows.map((row) => row.id),
  );
}

export async function createCustomer(work: Work, id: string, fields: CustomerFields): Promise<Customer> {
  await insertCustomers(work, [{ id, ...fields }]);
  return changed(work, id);
}

/** For a customer typed into a booking. A number alone is not a person: a hotel's guests share one. */
export async function findOrCreateCustomer(
  work: Work,
  { name, phone: typed }: CustomerFields,
): Promise<Customer> {
  const phone = requirePhone(typed, work.company.country, 'customer.phone');
  await lockByName(work, phone);
  const known = await selectCustomers(work)
    .where((is) => is.and({ phone, sortKey: sortKeyOf(name), archived: false }))
    .executeTakeFirst();
  return known ?? createCustomer(work, crypto.randomUUID(), { name, phone });
}

export async function changeCustomer(
  work: Work,
  id: string,
  changes: Partial<CustomerFields>,
): Promise<Customer> {
  const { tx, companyId, company } = work;
  const columns = columnsOf({ ...(await unindex(work, id)), ...changes }, company.country);
  await tx
    .updateTable('customers')
    .set(columns)
    .where((is) => is.and({ companyId, id }))
    .execute();
  await indexWords(work, [id]);
  return changed(work, id);
}

export async function setCustomerArchived(work: Work, id: string, archived: boolean): Promise<Customer> {
  const { tx, companyId } = work;
  await tx
    .updateTable('customers')
    .set({ archived })
    .where((is) => is.and({ companyId, id }))
    .execute();
  return changed(work, id);
}

export async function removeCustomer(work: Work, id: string): Promise<Removal> {
  const { tx, companyId } = work;
  await setCustomerArchived(work, id, true);
  if ((await hasTrips(work, 'customerId', id)) || (await hasTrips(work, 'billToId', id)))
    return { archived: true };
  await unindex(work, id);
  await tx
    .deleteFrom('customers')
    .where((is) => is.and({ companyId, id }))
    .execute();
  return { archived: false };
}
