import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET } from '@cab/core/auth/schema';
import { DAY, toInstant } from '@cab/core/time/calendar';

export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

export function newInvite(now: string): { inviteCode: string; inviteExpiresAt: string } {
  return {
    inviteCode: Array.from({ length: 8 }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(''),
    inviteExpiresAt: toInstant(Date.parse(now) + 7 * DAY),
  };
}
