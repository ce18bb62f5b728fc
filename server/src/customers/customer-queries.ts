import type { DirectoryQuery, Page } from '@cab/core/api/fields';
import { notFound } from '@cab/core/api/problem';
import type { Customer } from '@cab/core/customers/schema';
import { searchWords } from '@cab/core/text/words';
import type { SelectQueryBuilder } from 'kysely';
import { anyOf } from '../db/any-of.ts';
import type { Scope } from '../db/database.ts';
import { directoryPage, endOfPrefix } from '../db/directories.ts';
import type { DB } from '../db/schema.ts';

const FEW = 400;

export function selectCustomers({ tx, companyId }: Scope): SelectQueryBuilder<DB, 'customers', Customer> {
  return tx
    .selectFrom('customers')
    .select(['id', 'companyId', 'name', 'phone', 'archived'])
    .where('companyId', '=', companyId);
}

export function getCustomer(scope: Scope, id: string): Promise<Customer> {
  return selectCustomers(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('customer'));
}

/** The customers that a rare word of the search leads to. Without one, matches are dense and a scan in order is quicker. */
async function candidates({ tx, companyId }: Scope, search: string): Promise<string[] | undefined> {
  const longestFirst = searchWords(search).sort((a, b) => b.length - a.length);
  for (const word of longestFirst.slice(0, 3)) {
    const found = await tx
      .selectFrom('customerWords')
      .select('customerId')
      .where('companyId', '=', companyId)
      .where((is) => is.between('word', word, endOfPrefix(word)))
      .orderBy('word')
      .limit(FEW)
      .execute();
    if (found.length < FEW) return found.map((row) => row.customerId);
  }
  return undefined;
}

export async function listCustomers(scope: Scope, query: DirectoryQuery): Promise<Page<Customer>> {
  const ids = await candidates(scope, query.q ?? '');
  const all = selectCustomers(scope).select('sortKey');
  return directoryPage('customers', ids ? all.where('id', '=', anyOf(ids)) : all, query);
}
