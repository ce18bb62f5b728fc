import type { Mail, Mailer } from '@cab/server/auth/mailer';

const KEPT = 20;

export interface Inbox extends Mailer {
  /** Newest first. */
  mails(): Mail[];
}

/** Keeps sign-in mail for the demo's page in place of sending it. */
export function createInbox(): Inbox {
  let mails: Mail[] = [];
  return {
    mails: () => mails,
    send: async (mail) => {
      mails = [mail, ...mails].slice(0, KEPT);
    },
  };
}
