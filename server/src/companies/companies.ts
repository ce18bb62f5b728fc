import type { Parsed } from '@cab/core/api/endpoint';
import { notFound } from '@cab/core/api/problem';
import type { Company, registerCompany, updateCompany } from '@cab/core/companies/schema';
import { requirePhone } from '@cab/core/text/phone';
import currencies, { type Countries } from 'country-to-currency';
import type { Tx } from '../db/database.ts';
import type { Work } from '../live/work.ts';
import { requireNoMembership } from './user-lock.ts';

const COUNTRIES_IN_MILES = ['US', 'GB', 'GG', 'IM', 'JE', 'LR'];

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
