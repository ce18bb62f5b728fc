import { createCaller, type Call } from '@cab/client/api/caller';
import { toInstant } from '@cab/core/time/calendar';
import { openSession } from '@cab/server/auth/sessions';
import type { Database } from '@cab/server/db/database';

type SignIn = (email: string) => Promise<{ token: string; call: Call }>;

export interface Sessions {
  serverUrl: string;
  onPhone: SignIn;
  inBrowser: SignIn;
}

/** Signs the demo's people in without a mailed code, whose limit of five an hour a few restarts would reach. */
export function demoSessions(database: Database, serverUrl: string): Sessions {
  const opener =
    (onPhone: boolean): SignIn =>
    async (email) => {
      const token = await database.acrossCompanies
        .transaction()
        .execute((tx) => openSession(tx, email, onPhone, toInstant(Date.now())));
      return { token, call: createCaller({ serverUrl, token: () => token }) };
    };
  return { serverUrl, onPhone: opener(true), inBrowser: opener(false) };
}
