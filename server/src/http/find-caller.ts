import { hash } from 'node:crypto';
import type { Company } from '@cab/core/companies/schema';
import type { Member } from '@cab/core/staff/schema';
import { DAY, HOUR, toInstant } from '@cab/core/time/calendar';
import type { Services } from '../services.ts';

export const SESSION_LIFE_MS = 90 * DAY;

/** Who a session belongs to, as of this request. */
export interface Caller {
  sessionId: string;
  userId: string;
  lastUsedAt: string;
  /** Null on the session that tracks. */
  trackedUntil: string | null;
  member: Member | null;
  company: Company | null;
}

export interface MemberCaller extends Caller {
  member: Member;
  company: Company;
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

const FIND_CALLER = `
  select s.id as "sessionId", s.user_id as "userId", s.last_used_at as "lastUsedAt", s.tracked_until as "trackedUntil",
    case when m.id is not null then json_build_object(
      'id', m.id, 'companyId', m.company_id, 'userId', m.user_id, 'role', m.role, 'driverId', m.driver_id,
      'name', coalesce(m.name, d.name), 'muteRoutineAlerts', m.mute_routine_alerts) end as member,
    case when c.id is not null then json_build_object(
      'id', c.id, 'name', c.name, 'phone', c.phone, 'country', c.country, 'timezone', c.timezone,
      'ownerUserId', c.owner_user_id, 'createdAt', c.created_at, 'distanceUnit', c.distance_unit, 'currency', c.currency,
      'dueSoonMinutes', c.due_soon_minutes, 'acceptWithinMinutes', c.accept_within_minutes,
      'lateAfterMinutes', c.late_after_minutes, 'silentAfterMinutes', c.silent_after_minutes,
      'longTripMinutes', c.long_trip_minutes) end as company
  from sessions s
  left join members m on m.user_id = s.user_id
  left join companies c on c.id = m.company_id
  left join drivers d on d.company_id = m.company_id and d.id = m.driver_id
  where s.token_hash = $1 and s.last_used_at > $2`;

/** Looks up the session of a token, and extends its life. */
export function callerFinder({ database, clock }: Services): (token: string) => Promise<Caller | undefined> {
  return async (token) => {
    const now = clock();
    const values = [hashToken(token), toInstant(now - SESSION_LIFE_MS)];
    const [caller] = (
      await database.crossingPool.query<Caller>({ name: 'find-caller', text: FIND_CALLER, values })
    ).rows;
    if (caller && now - Date.parse(caller.lastUsedAt) > HOUR) {
      await database.acrossCompanies
        .updateTable('sessions')
        .set({ lastUsedAt: toInstant(now) })
        .where('id', '=', caller.sessionId)
        .execute();
    }
    return caller;
  };
}
