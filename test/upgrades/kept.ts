import { join } from 'node:path';
import { createCaller } from '@cab/client/api/caller';
import { openOfficeOutbox } from '@cab/client/outbox/office';

export const RELEASES = join(import.meta.dirname, 'releases');
export const PHONE_FILE = 'cab-fleet.db';
/** A queue belongs to one server. In a kept file this stands for its address, which differs in each run. */
export const SERVER_URL = 'https://dispatch.example.com';

export async function readAs(site: { url: string }, token: string, path: string) {
  return (await fetch(`${site.url}/api/v1${path}`, { headers: { authorization: `Bearer ${token}` } })).json();
}

export function officeOutboxOn({ serverUrl, outbox, now }, memberId: string, token: string) {
  const call = createCaller({ serverUrl, token: () => token });
  return openOfficeOutbox({ serverUrl, memberId, storage: outbox, call, now }, () => {});
}
