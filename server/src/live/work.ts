import type { Company } from '@cab/core/companies/schema';
import type { LiveMessage } from '@cab/core/live/messages';
import type { Member } from '@cab/core/staff/schema';
import type { Scope } from '../db/database.ts';
import { runWithin } from '../db/statement.ts';
import { type Audience, type Envelope, notify } from './notify.ts';

/** One transaction on one company's data. */
export interface CompanyWork extends Scope {
  now: string;
  /** Sockets hear this after the commit, and only then. */
  publish(to: Audience, message: LiveMessage): void;
}

/** The same, done by a member. */
export interface Work extends CompanyWork {
  company: Company;
  actor: Member;
}

/** Runs a job in an open transaction, and sends all that it published with the commit. */
export async function publishing<Scope extends Omit<CompanyWork, 'publish'>, T>(
  scope: Scope,
  job: (work: Scope & CompanyWork) => Promise<T>,
): Promise<T> {
  const envelopes: Envelope[] = [];
  const result = await job({
    ...scope,
    publish: (to: Audience, message: LiveMessage) =>
      envelopes.push({ companyId: scope.companyId, to, message }),
  });
  await notify(runWithin(scope.tx), envelopes);
  return result;
}
