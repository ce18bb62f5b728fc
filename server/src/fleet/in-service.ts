import { notFound, refusal } from '@cab/core/api/problem';
import { lockByName } from '../db/company-lock.ts';
import type { Scope } from '../db/database.ts';

/**
 * Drivers and cars name each other, so a change to who has which writes both, from either end. Such changes go one
 * at a time, under this lock, which comes before any driver's or car's.
 */
export function lockFleet(scope: Scope): Promise<void> {
  return lockByName(scope, 'fleet');
}

export function archivedRefusal(noun: string, recordId: string): Error {
  return refusal(409, 'archived', `This ${noun} is archived. Restore it first.`, { recordId });
}

/** Refuses a reference to a driver or car that is unknown, another company's, or archived. */
export async function requireInService(
  { tx, companyId }: Scope,
  table: 'drivers' | 'cars',
  id?: string | null,
): Promise<void> {
  if (!id) return;
  const noun = table.slice(0, -1);
  const { archived } = await tx
    .selectFrom(table)
    .select('archived')
    .where((is) => is.and({ companyId, id }))
    .executeTakeFirstOrThrow(() => notFound(noun));
  if (archived) throw archivedRefusal(noun, id);
}
