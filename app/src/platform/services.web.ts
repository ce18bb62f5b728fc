import { openDB } from 'idb';
import { locale } from './locale';
import type { Services } from './types';

export function createServices(): Services {
  const database = openDB('last-data', 1, { upgrade: (created) => created.createObjectStore('slots') });
  return {
    serverUrl: location.origin,
    token: null,
    lastData: {
      read: async () => ((await (await database).get('slots', 'lastData')) as string | undefined) ?? null,
      write: async (text) => void (await (await database).put('slots', text, 'lastData')),
    },
    newId: () => crypto.randomUUID(),
    locale,
    copyText: (text) => navigator.clipboard.writeText(text),
    // Closing the share sheet rejects, and is no failure.
    shareText: 'share' in navigator ? (text) => navigator.share({ text }).catch(() => undefined) : null,
    socketClass: () => WebSocket,
  };
}
