import { notFound, refusal } from '@cab/core/api/problem';
import type { Tx } from '../db/database.ts';

/** Whatever changes a user's sessions or membership takes this lock first, and the driver's second. */
export function lockUser(tx: Tx, userId: string): Promise<{ email: string }> {
  return tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
}

/** Locks the user, so that of two requests to join or register only one gets through. Gives their address. */
export async function requireNoMembership(tx: Tx, userId: string): Promise<string> {
  const { email } = await lockUser(tx, userId);
  if (await tx.selectFrom('members').select('id').where('userId', '=', userId).executeTakeFirst()) {
    throw refusal(
      409,
      'already_member',
      'You already belong to a company, and can belong to only one at a time.',
    );
  }
  return email;
}
