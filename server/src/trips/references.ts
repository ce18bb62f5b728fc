import { randomInt } from 'node:crypto';
import { anyOf } from '../db/any-of.ts';
import type { Scope } from '../db/database.ts';

// With no vowels, none spells a word or can be taken for a digit.
const LETTERS = 'BCDFGHJKLMNPQRSTVWXZ';

function drawReference(): string {
  const letters = Array.from({ length: 3 }, () => LETTERS[randomInt(LETTERS.length)]);
  return `${letters.join('')}${randomInt(1000, 10_000)}`;
}

/** Unused references such as KMT4827. They are drawn, because a counter would make each booking wait for an import. */
export async function newReferences({ tx, companyId }: Scope, count: number): Promise<string[]> {
  const free = new Set<string>();
  while (free.size < count) {
    const drawn = Array.from({ length: count - free.size }, drawReference);
    const taken = await tx
      .selectFrom('trips')
      .select('reference')
      .where('companyId', '=', companyId)
      .where('reference', '=', anyOf(drawn))
      .execute();
    for (const reference of drawn) free.add(reference);
    for (const { reference } of taken) free.delete(reference);
  }
  return [...free];
}
