// What the lists of drivers, cars, customers and saved places have in common.
import { type DirectoryQuery, id, type Page, text } from '@cab/core/api/fields';
import { searchWords } from '@cab/core/text/words';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Scope } from './database.ts';
import { readCursor, toPage } from './pages.ts';

const sortKeyAndId = z.tuple([text(2000), id]);

/** The value of a `words` column. */
export function wordsColumn(words: string[]): string {
  return words.map((word) => ` ${word}`).join('');
}

/** Whether a `words` column has a word that begins with this. */
export function hasWord(column: string, prefix: string): Expression<SqlBool> {
  return sql`strpos(${sql.ref(column)}, ${` ${prefix}`}) > 0`;
}

/** Every word that begins with the prefix sorts between it and this. */
export function endOfPrefix(prefix: string): string {
  return `${prefix}\u{10ffff}`;
}

interface Sorted {
  id: string;
  sortKey: string;
}

/** One page of the rows that meet the conditions, in alphabetical order. */
export async function alphabeticalPage<Tables, From extends keyof Tables, Row extends Sorted>(
  table: string,
  all: SelectQueryBuilder<Tables, From, Row>,
  conditions: Expression<SqlBool>[],
  { cursor, limit }: Pick<DirectoryQuery, 'cursor' | 'limit'>,
): Promise<Page<Row>> {
  const order = sql`${sql.ref(`${table}.sortKey`)}, ${sql.ref(`${table}.id`)}`;
  const after = readCursor(cursor, sortKeyAndId);
  const pastCursor = after ? [sql<SqlBool>`(${order}) > (${after[0]}, ${after[1]}::uuid)`] : [];
  const rows = await all
    .where((is) => is.and([...conditions, ...pastCursor]))
    .orderBy(order)
    .limit(limit + 1)
    .execute();
  return toPage(rows as Row[], limit, (row) => [row.sortKey, row.id]);
}

/** One page of those in service or of the archived ones, narrowed by a search. */
export function directoryPage<Tables, From extends keyof Tables, Row extends Sorted>(
  table: 'drivers' | 'cars' | 'customers',
  all: SelectQueryBuilder<Tables, From, Row>,
  { q = '', archived, ...page }: DirectoryQuery,
): Promise<Page<Row>> {
  const conditions = searchWords(q).map((word) => hasWord(`${table}.words`, word));
  conditions.push(sql`${sql.ref(`${table}.archived`)} = ${archived}`);
  return alphabeticalPage(table, all, conditions, page);
}

/** Whether any trip names this record, in which case it is archived and not deleted. */
export async function hasTrips(
  { tx, companyId }: Scope,
  column: 'driverId' | 'carId' | 'customerId' | 'billToId',
  recordId: string,
): Promise<boolean> {
  const trips = tx
    .selectFrom('trips')
    .select(column)
    .where('companyId', '=', companyId)
    .where(column, '=', recordId);
  return (await trips.limit(1).executeTakeFirst()) !== undefined;
}
