import { randomInt } from 'node:crypto';
import { limits } from '@cab/core/api/limits';
import { refusal } from '@cab/core/api/problem';
import { CODE_LIFE_MINUTES } from '@cab/core/auth/schema';
import { DAY, HOUR, MINUTE, toInstant } from '@cab/core/time/calendar';
import { sql } from 'kysely';
import { spend } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import type { Mail } from './mailer.ts';
import { keyedHash, sharedLimit } from './shared-limits.ts';

const { attempts: ATTEMPTS, perMinute, perHour, perAddressDaily, perClientHourly } = limits.signInCodes;
// A phone may change network between asking and typing, so other clients get tries too, but never the last ones.
const ATTEMPTS_FROM_ELSEWHERE = 2;
// Against a client's limit. A code that is used was no unwanted mail, and counts 1.
const UNUSED_CODE = 10;
const TOO_SOON = 'A code was sent not long ago.';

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
      `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFE_MINUTES} minutes.\n` +
      'If you did not ask for it, you can ignore this email.\n',
  };
}

export function signInCodes(services: Services): SignInCodes {
  const { mailer, clock, log } = services;
  const queries = services.database.acrossCompanies;
  const minutely = sharedLimit(services, 'code-minute', perMinute, MINUTE);
  const hourly = sharedLimit(services, 'code-hour', perHour, HOUR);
  const byClient = sharedLimit(services, 'code-client', perClientHourly * UNUSED_CODE, HOUR);
  const byAddress = sharedLimit(services, 'code-address', perAddressDaily, DAY);

  return {
    async send(email, client) {
      const addressHash = keyedHash(services, email);
      const clientHash = keyedHash(services, client);
      const asker = { addressHash, clientHash };
      await spend(minutely, addressHash + clientHash, TOO_SOON);
      await spend(hourly, addressHash + clientHash, TOO_SOON);
      await spend(byClient, clientHash, TOO_SOON, UNUSED_CODE);
      await spend(byAddress, addressHash, TOO_SOON);

      const code = String(randomInt(1e8)).padStart(8, '0');
      const codeHash = keyedHash(services, email, code);
      const expiresAt = toInstant(clock() + CODE_LIFE_MINUTES * MINUTE);
      // Stored first, since a program can have the mail and use it before the mail server has answered.
      await queries
        .insertInto('signInCodes')
        .values({ ...asker, codeHash, attempts: 0, expiresAt })
        .execute();
      const withdraw = queries.deleteFrom('signInCodes').where((is) => is.and(asker));
      try {
        await mailer.send(mailWith(code, email));
      } catch (err) {
        log.warn({ err }, 'A sign-in code could not be mailed');
        const unsent = await withdraw
          .where('codeHash', '=', codeHash)
          .returning('attempts')
          .executeTakeFirst();
        // The client's own count stands, and all do if the code was tried, so a failing mail server gives no free guesses.
        if (!unsent?.attempts) {
          await minutely.reward(addressHash + clientHash);
          await hourly.reward(addressHash + clientHash);
          await byAddress.reward(addressHash);
        }
        throw refusal(503, 'mail_unavailable', 'Sign-in unavailable, retry');
      }
      await withdraw.where('codeHash', '!=', codeHash).execute();
    },

    async redeem(email, client, code) {
      const codeHash = keyedHash(services, email, code);
      const clientHash = keyedHash(services, client);
      // One statement counts and checks, so parallel guesses get no more tries than serial ones.
      const { rows } = await sql<{ correct: boolean; asker: string }>`
        update sign_in_codes
        set attempts = case when code_hash = ${codeHash} then ${ATTEMPTS} else attempts + 1 end
        where address_hash = ${keyedHash(services, email)} and expires_at > ${toInstant(clock())}
          and attempts < ${ATTEMPTS}
          and (client_hash = ${clientHash} or attempts < ${ATTEMPTS_FROM_ELSEWHERE})
        returning code_hash = ${codeHash} as correct, client_hash as asker`.execute(queries);
      const used = rows.find((row) => row.correct);
      if (used) return void (await byClient.reward(used.asker, UNUSED_CODE - 1));
      const wrong = 'This code is wrong or has expired. Check it, or ask for a new one.';
      throw refusal(401, 'wrong_code', wrong, { errors: { code: wrong } });
    },
  };
}
