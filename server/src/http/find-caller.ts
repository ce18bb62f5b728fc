import { hash } from 'node:crypto';
import type { Company } from '@cab/core/companies/schema';
import type { Member } from '@cab/core/staff/schema';
import { DAY, HOUR, toInstant } from '@cab/core/time/calendar';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database.ts';
import { grouped } from '../db/grouped.ts';
import { parameterTable } from '../db/parameter-table.ts';
import { byPosition, runPrepared, type Statement, toMs } from '../db/statement.ts';
import type { Services } from '../services.ts';

export const SESSION_LIFE_MS = 90 * DAY;
const COMPANIES_KEPT = 10_000;

/** Who a session belongs to, as of this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  /** Null on the session that tracks. */
  trackedUntil: string | null;
  /** The first lookup after this time, in milliseconds, extends the session's life. */
  extendAt: number;
  member: Member | null;
  company: Company | null;
}

export interface MemberCaller extends Caller {
  member: Member;
  company: Company;
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}

type SessionRow = Omit<Member, 'id'> & {
  n: number;
  sessionId: string;
  lastUsedAt: number;
  trackedUntil: string | null;
  /** The member's. Null, like all that follows, for a user who is none. */
  id: string | null;
  companyVersion: string;
};

const HASHES = parameterTable<string>({ hash: ['text', String] });
const FIND_SESSIONS: Statement = {
  name: 'find-sessions',
  text: `
    select q.n, s.id as "sessionId", s.user_id as "userId", ${toMs('s.last_used_at')} as "lastUsedAt",
      s.tracked_until as "trackedUntil", m.id, m.company_id as "companyId", m.role, m.driver_id as "driverId",
      coalesce(m.name, (select name from drivers where company_id = m.company_id and id = m.driver_id)) as name,
      m.mute_routine_alerts as "muteRoutineAlerts", (select xmin from companies where id = m.company_id) as "companyVersion"
    from ${HASHES.sql} q
    cross join lateral (select * from sessions where token_hash = decode(q.hash, 'hex') limit 1) s
    left join lateral (select * from members where user_id = s.user_id limit 1) m on true`,
};

/** A company is read once per version of its row, which each session lookup gives, so none is ever stale. */
function companyReader({ acrossCompanies }: Database): (session: SessionRow) => Promise<Company | undefined> {
  const companies = new LRUCache<string, Company, string>({
    max: COMPANIES_KEPT,
    fetchMethod: (_key, _stale, { context: id }) =>
      acrossCompanies.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst(),
  });
  return ({ companyId, companyVersion }) =>
    companies.fetch(companyId + companyVersion, { context: companyId });
}

/** Looks up the session of a token's hash, and extends its life. Requests that arrive together share the query. */
export function callerFinder({
  database,
  clock,
}: Services): (tokenHash: string) => Promise<Caller | undefined> {
  const run = runPrepared(database.crossingPool);
  const companyOf = companyReader(database);
  const findSession = grouped(
    async (hashes: string[]) => byPosition(await run<SessionRow>(FIND_SESSIONS, HASHES.values(hashes))),
    { lanes: 1, fullAt: 500 },
  );

  return async (tokenHash) => {
    const now = clock();
    const session = await findSession(tokenHash);
    if (!session || now - session.lastUsedAt >= SESSION_LIFE_MS) return undefined;
    const {
      sessionId,
      userId,
      lastUsedAt,
      trackedUntil,
      id,
      companyId,
      role,
      driverId,
      name,
      muteRoutineAlerts,
    } = session;
    let extendAt = lastUsedAt + HOUR;
    if (now > extendAt) {
      extendAt = now + HOUR;
      await database.acrossCompanies
        .updateTable('sessions')
        .set({ lastUsedAt: toInstant(now) })
        .where('id', '=', sessionId)
        .execute();
    }
    const company = (id && (await companyOf(session))) || null;
    const member = id && company ? { id, companyId, userId, role, driverId, name, muteRoutineAlerts } : null;
    return { sessionId, userId, trackedUntil, extendAt, member, company };
  };
}
