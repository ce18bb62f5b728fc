import type { Parsed } from '@cab/core/api/endpoint';
import { invalid, notFound, refusal } from '@cab/core/api/problem';
import type { Company, registerCompany, updateCompany } from '@cab/core/companies/schema';
import { requirePhone } from '@cab/core/text/phone';
import { fold } from '@cab/core/text/words';
import currencies, { type Countries } from 'country-to-currency';
import { sql } from 'kysely';
import type { Tx } from '../db/database.ts';
import { companyTables } from '../db/wall.ts';
import type { Work } from '../live/work.ts';

const COUNTRIES_IN_MILES = ['US', 'GB', 'GG', 'IM', 'JE', 'LR'];

/** Locks the user, so that of two requests to join or register only one gets through. Gives their address. */
export async function requireNoMembership(tx: Tx, userId: string): Promise<string> {
  const { email } = await tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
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

export async function eraseCompany({ tx, company, publish }: Work, typedName: string): Promise<void> {
  if (fold(typedName) !== fold(company.name)) throw invalid({ name: "Type the company's name to confirm." });
  // The replies to registering and joining quote the company, but were stored before their user had one.
  await tx
    .deleteFrom('writeOutcomes')
    .where('companyId', 'is', null)
    .where(sql`coalesce(reply -> 'company' ->> 'id', reply ->> 'id')`, '=', company.id)
    .execute();
  await tx.deleteFrom('companies').where('id', '=', company.id).execute();
  // Tables that are written too often to afford a foreign key are not reached by the cascade.
  for (const { name } of await companyTables(tx)) {
    await sql`delete from ${sql.table(name)} where company_id = ${company.id}`.execute(tx);
  }
  publish('everyone', { type: 'access_ended' });
}
