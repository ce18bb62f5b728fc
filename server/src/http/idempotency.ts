import { hash } from 'node:crypto';
import { invalid, type Problem, Refusal, refusal } from '@cab/core/api/problem';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Tx } from '../db/database.ts';
import type { Caller } from './find-caller.ts';

/** How a write ended. A refusal is returned, not thrown, so that its record is committed. */
export type Outcome = { refused: false; reply: unknown } | { refused: true; reply: Problem };

export function idempotencyKey(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key'];
  if (key === undefined || request.method === 'GET') return undefined;
  if (typeof key === 'string' && /^[!-~]{1,128}$/.test(key)) return key;
  throw invalid({ 'Idempotency-Key': 'The Idempotency-Key must be 1 to 128 visible ASCII characters.' });
}

async function attempt(tx: Tx, write: () => Promise<unknown>): Promise<Outcome> {
  await sql`savepoint attempt`.execute(tx);
  try {
    return { refused: false, reply: await write() };
  } catch (error) {
    if (!(error instanceof Refusal) || error.problem.status >= 429) throw error;
    await sql`rollback to attempt`.execute(tx);
    return { refused: true, reply: error.problem };
  }
}

/** Does a write once per key. A repeat waits for the first to commit, and gets its outcome. */
export async function writeOnce(
  tx: Tx,
  { request, caller, now }: { request: FastifyRequest; caller: Caller; now: string },
  write: () => Promise<unknown>,
): Promise<Outcome> {
  const key = idempotencyKey(request);
  if (!key) return { refused: false, reply: await write() };

  const { userId } = caller;
  const content = request.body instanceof Uint8Array ? request.body : JSON.stringify(request.body ?? null);
  const requestHash = hash('sha256', `${request.method} ${request.url} ${hash('sha256', content)}`, 'base64');
  const claimed = await tx
    .insertInto('writeOutcomes')
    .values({ userId, key, companyId: caller.company?.id, requestHash, refused: false, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await tx
      .selectFrom('writeOutcomes')
      .select(['requestHash', 'refused', 'reply'])
      .where((is) => is.and({ userId, key }))
      .forUpdate()
      .executeTakeFirst();
    if (first?.requestHash === requestHash) return first as Outcome;
    // A refused write changed nothing, so its key may carry the corrected one.
    if (!first?.refused) throw refusal(422, 'key_reused', 'This was already saved, with other details.');
  }

  const outcome = await attempt(tx, write);
  await tx
    .updateTable('writeOutcomes')
    .set({ requestHash, refused: outcome.refused, reply: JSON.stringify(outcome.reply ?? null) })
    .where((is) => is.and({ userId, key }))
    .execute();
  return outcome;
}
