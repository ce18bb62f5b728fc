import { anyOf } from '../db/any-of.ts';
import type { Database } from '../db/database.ts';
import { grouped } from '../db/grouped.ts';

/** What a socket was opened with. */
export interface Admission {
  sessionId: string;
  memberId: string;
}

/** Tells whether a session is still open, and still that same member's. */
export function admissionChecker(database: Database): (admission: Admission) => Promise<boolean> {
  return grouped(
    async (admissions: Admission[]) => {
      const rows = await database.acrossCompanies
        .selectFrom('sessions')
        .innerJoin('members', 'members.userId', 'sessions.userId')
        .select(['sessions.id as sessionId', 'members.id as memberId'])
        .where('sessions.id', '=', anyOf(admissions.map(({ sessionId }) => sessionId)))
        .execute();
      const memberOf = new Map(rows.map(({ sessionId, memberId }) => [sessionId, memberId]));
      return admissions.map(({ sessionId, memberId }) => memberOf.get(sessionId) === memberId);
    },
    { lanes: 1, fullAt: 500 },
  );
}
