import { notFound, refusal } from '@cab/core/api/problem';
import type { Scope } from '../db/database.ts';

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
  if (archived)
    throw refusal(409, 'archived', `This ${noun} is archived. Restore it first.`, { recordId: id });
}
