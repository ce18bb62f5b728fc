import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';
import { directionsLink } from './directions';
import { locale } from './locale';
import { openDatabase, slotIn } from './phone/database';
import { createFiles } from './phone/files';
import { createGps } from './phone/gps';
import { networkOf } from './phone/network';
import { createNotifications } from './phone/notifications';
import { sqliteOutbox } from './phone/outbox-storage';
import './phone/polyfills';
import { phoneSetup } from './phone/setup';
import { createSound } from './phone/sound';
import type { Services, Slot } from './types';

// The tracking task reads the token while the phone is locked.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// React Native's WebSocket takes headers as a third argument, which the DOM's types don't know.
const NativeSocket = WebSocket as unknown as new (
  url: string,
  protocols: undefined,
  options: object,
) => object;

function secretSlot(name: string): Slot {
  return {
    read: () => SecureStore.getItemAsync(name, keychain),
    write: (secret) =>
      secret === null
        ? SecureStore.deleteItemAsync(name, keychain)
        : SecureStore.setItemAsync(name, secret, keychain),
  };
}

export function createServices(): Services {
  const { serverUrl, mapTilerKey } = Constants.expoConfig?.extra as {
    serverUrl?: string;
    mapTilerKey?: string;
  };
  if (!serverUrl) throw new Error('This app was built without an https:// PUBLIC_URL. See docs/phones.md.');
  const database = openDatabase();
  const notifications = createNotifications();
  const token = secretSlot('token');
  return {
    serverUrl,
    mapTilerKey: mapTilerKey ?? null,
    token,
    tokenToEnd: secretSlot('token-to-end'),
    lastData: slotIn(database, 'lastData'),
    outbox: sqliteOutbox(database),
    navigateTo: (destination) => Linking.openURL(directionsLink(Platform.OS, destination)),
    onNetwork: networkOf(serverUrl),
    playSound: createSound(),
    notifications,
    gps: createGps(),
    setup: phoneSetup(notifications),
    files: createFiles(serverUrl, token),
    now: Date.now,
    newId: randomUUID,
    locale,
    copyText: setStringAsync,
    shareText: (message) => Share.share({ message }),
    socketClass: (token) =>
      class extends NativeSocket {
        constructor(url: string) {
          super(url, undefined, { headers: { authorization: `Bearer ${token()}` } });
        }
      },
  };
}
