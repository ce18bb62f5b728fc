import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openDB } from 'idb';
import chime from '../../assets/alert.wav';
import { files } from './browser/files';
import { createGps } from './browser/gps';
import { createNotifications } from './browser/notifications';
import { indexedDbOutbox } from './browser/outbox-storage';
import { directionsLink } from './directions';
import { locale } from './locale';
import type { Services } from './types';

function onNetwork(listener: (online: boolean) => void): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: listening.signal });
  }
  return () => listening.abort();
}

export function createServices(): Services {
  const database = openDB('last-data', 1, { upgrade: (created) => created.createObjectStore('slots') });
  return {
    serverUrl: location.origin,
    mapTilerKey: (Constants.expoConfig?.extra?.mapTilerKey as string | undefined) ?? null,
    token: null,
    lastData: {
      read: async () => ((await (await database).get('slots', 'lastData')) as string | undefined) ?? null,
      write: async (text) => void (await (await database).put('slots', text, 'lastData')),
    },
    outbox: indexedDbOutbox(),
    now: Date.now,
    newId: randomUUID,
    locale,
    copyText: (text) => navigator.clipboard.writeText(text),
    // Closing the share sheet rejects, and is no failure.
    shareText: 'share' in navigator ? (text) => navigator.share({ text }).catch(() => undefined) : null,
    navigateTo: async (destination) =>
      void window.open(directionsLink(navigator.userAgent, destination), '_blank', 'noreferrer'),
    socketClass: () => WebSocket,
    onNetwork,
    // A browser keeps quiet until the page has been touched. The banner still shows.
    playSound: () => void new Audio(chime).play().catch(() => undefined),
    notifications: createNotifications(),
    gps: createGps(),
    setup: { checks: {}, batteryPct: async () => null, openSettings: null },
    files,
  };
}
