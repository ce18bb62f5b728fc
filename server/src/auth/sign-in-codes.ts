import { randomInt } from 'node:crypto';
import { limits } from '@cab/core/api/limits';
import { refusal } from '@cab/core/api/problem';
import { DAY, HOUR, MINUTE, toInstant } from '@cab/core/time/calendar';
import { sql } from 'kysely';
import { spend } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import type { Mail } from './mailer.ts';
import { keyedHash, sharedLimit } from './shared-limits.ts';

const LIFE_MINUTES = 10;
const { attempts: ATTEMPTS, perMinute, perHour, perAddressDaily, perClientHourly } = limits.signInCodes;
// A phone may change network between asking and typing, so other clients get tries too, but never the last ones.
const ATTEMPTS_FROM_ELSEWHERE = 2;

interface SignInCodes {
  send(email: string, client: string): Promise<void>;
  /** Uses the code up, or refuses. */
  redeem(email: string, client: string, code: string): Promise<void>;
}

function mailWith(code: string, to: string): Mail {
  return {
    to,
    subject: 'Your Cab Fleet Dispatch sign-in code',
    text:
      `Your sign-in code is ${code}\n\nIt works once, for ${LIFE_MINUTES} minutes.\n` +
      'If you did not ask for it, you can ignore this email.\n',
  };
}

export function signInCodes(services: Services): SignInCodes {
  const { database, mailer, clock, log } = services;
  const minutely = sharedLimit(services, 'code-minute', perMinute, MINUTE);
  const hourly = sharedLimit(services, 'code-hour', perHour, HOUR);
  const byClient = sharedLimit(services, 'code-client', perClientHourly, HOUR);
  const byAddress = sharedLimit(services, 'code-address', perAddressDaily, DAY);

  return {
    async send(email, client) {
      const addressHash = keyedHash(services, email);
      const clientHash = keyedHash(services, client);
      const counts = [
        [minutely, addressHash + clientHash],
        [hourly, addressHash + clientHash],
        [byClient, clientHash],
        [byAddress, addressHash],
      ] as const;
      for (const [limit, key] of counts) await spend(limit, key, 'A code was sent not long ago.');

      const code = String(randomInt(1e8)).padStart(8, '0');
      const fresh = {
        codeHash: keyedHash(services, email, code),
        attempts: 0,
        expiresAt: toInstant(clock() + LIFE_MINUTES * MINUTE),
      };
      try {
        await mailer.send(mailWith(code, email));
      } catch (err) {
        log.warn({ err }, 'A sign-in code could not be mailed');
        // The client's own count stands, so that it can't use a failing mail server without limit.
        await Promise.all(
          counts.filter(([limit]) => limit !== byClient).map(([limit, key]) => limit.reward(key)),
        );
        throw refusal(503, 'mail_unavailable', 'Sign-in unavailable, retry');
      }
      await database.acrossCompanies
        .insertInto('signInCodes')
        .values({ addressHash, clientHash, ...fresh })
        .onConflict((conflict) => conflict.columns(['addressHash', 'clientHash']).doUpdateSet(fresh))
        .execute();
    },

    async redeem(email, client, code) {
      const codeHash = keyedHash(services, email, code);
      // One statement counts and checks, so parallel guesses get no more tries than serial ones.
      const { rows } = await sql<{ correct: boolean }>`
        update sign_in_codes
        set attempts = case when code_hash = ${codeHash} then ${ATTEMPTS} else attempts + 1 end
        where address_hash = ${keyedHash(services, email)} and expires_at > ${toInstant(clock())}
          and attempts < ${ATTEMPTS}
          and (client_hash = ${keyedHash(services, client)} or attempts < ${ATTEMPTS_FROM_ELSEWHERE})
        returning code_hash = ${codeHash} as correct`.execute(database.acrossCompanies);
      if (rows.some((row) => row.correct)) return;
      const wrong = 'This code is wrong or has expired. Check it, or ask for a new one.';
      throw refusal(401, 'wrong_code', wrong, { errors: { code: wrong } });
    },
  };
}
