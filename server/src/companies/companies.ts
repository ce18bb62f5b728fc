import type { Parsed } from '@cab/core/api/endpoint';
import { notFound, refusal } from '@cab/core/api/problem';
import type { Company, registerCompany, updateCompany } from '@cab/core/companies/schema';
import { requirePhone } from '@cab/core/text/phone';
import currencies, { type Countries } from 'country-to-currency';
import type { Tx } from '../db/database.ts';
import type { Work } from '../live/work.ts';

const COUNTRIES_IN_MILES = ['US', 'GB', 'GG', 'IM', 'JE', 'LR'];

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

export async function createCompany(
  tx: Tx,
  userId: string,
  fields: Parsed<typeof registerCompany>['body'],
  now: string,
): Promise<Company> {
  const email = await requireNoMembership(tx, userId);
  const company = await tx
    .insertInto('companies')
    .values({
      distanceUnit: COUNTRIES_IN_MILES.includes(fields.country) ? 'mi' : 'km',
      currency: currencies[fields.country as Countries] ?? 'USD',
      ...fields,
      phone: requirePhone(fields.phone, fields.country),
      ownerUserId: userId,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const name = email.slice(0, email.indexOf('@'));
  await tx.insertInto('members').values({ companyId: company.id, userId, role: 'owner', name }).execute();
  return company;
}

export function changeCompany(work: Work, changes: Parsed<typeof updateCompany>['body']): Promise<Company> {
  const { phone, country } = { ...work.company, ...changes };
  work.publish('everyone', { type: 'changed', topics: ['me', 'trips'] });
  return work.tx
    .updateTable('companies')
    .set({ ...changes, phone: requirePhone(phone, country) })
    .where('id', '=', work.companyId)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('company'));
}
