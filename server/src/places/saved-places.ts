import type { DirectoryQuery, Page } from '@cab/core/api/fields';
import { notFound } from '@cab/core/api/problem';
import type { SavedPlace, SavedPlaceFields } from '@cab/core/places/schema';
import { sortKeyOf } from '@cab/core/text/words';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope } from '../db/database.ts';
import { alphabeticalPage, hasWord, wordsColumn } from '../db/directories.ts';
import type { DB } from '../db/schema.ts';
import { spelledWords } from '../geo/language/spellings.ts';
import { plainWords } from '../geo/language/words.ts';
import type { Work } from '../live/work.ts';

export function selectSavedPlaces({
  tx,
  companyId,
}: Scope): SelectQueryBuilder<DB, 'savedPlaces', SavedPlace> {
  return tx
    .selectFrom('savedPlaces')
    .select(['id', 'companyId', 'name', 'address', 'lat', 'lng'])
    .where('companyId', '=', companyId);
}

export function getSavedPlace(scope: Scope, id: string): Promise<SavedPlace> {
  return selectSavedPlaces(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('place'));
}

export function listSavedPlaces(
  scope: Scope,
  { q = '', ...page }: Omit<DirectoryQuery, 'archived'>,
): Promise<Page<SavedPlace>> {
  const conditions = plainWords(q).map((word) => hasWord('words', word));
  return alphabeticalPage('savedPlaces', selectSavedPlaces(scope).select('sortKey'), conditions, page);
}

function columnsOf({
  name,
  address,
  lat,
  lng,
}: SavedPlaceFields): SavedPlaceFields & { sortKey: string; words: string } {
  return {
    name,
    address,
    lat,
    lng,
    sortKey: sortKeyOf(name),
    words: wordsColumn(spelledWords(`${name} ${address}`)),
  };
}

function announce(work: Work): void {
  work.publish('office', { type: 'changed', topics: ['places'] });
}

export async function createSavedPlace(
  work: Work,
  id: string,
  fields: SavedPlaceFields,
): Promise<SavedPlace> {
  const { tx, companyId } = work;
  await tx
    .insertInto('savedPlaces')
    .values({ companyId, id, ...columnsOf(fields) })
    .execute();
  announce(work);
  return { id, companyId, ...fields };
}

export async function changeSavedPlace(
  work: Work,
  id: string,
  changes: Partial<SavedPlaceFields>,
): Promise<SavedPlace> {
  const { tx, companyId } = work;
  const before = await selectSavedPlaces(work)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('place'));
  const after = { ...before, ...changes };
  await tx
    .updateTable('savedPlaces')
    .set(columnsOf(after))
    .where((is) => is.and({ companyId, id }))
    .execute();
  announce(work);
  return after;
}

export async function removeSavedPlace(work: Work, id: string): Promise<void> {
  const { tx, companyId } = work;
  await tx
    .deleteFrom('savedPlaces')
    .where((is) => is.and({ companyId, id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('place'));
  announce(work);
}
