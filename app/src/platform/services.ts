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

const storedToken: Slot = {
  read: () => SecureStore.getItemAsync('token', keychain),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync('token', keychain)
      : SecureStore.setItemAsync('token', token, keychain),
};

export function createServices(): Services {
  const { serverUrl, mapTilerKey } = Constants.expoConfig?.extra as {
    serverUrl?: string;
    mapTilerKey?: string;
  };
  if (!serverUrl) throw new Error('This app was built without an https:// PUBLIC_URL. See docs/phones.md.');
  const database = openDatabase();
  const notifications = createNotifications();
  return {
    serverUrl,
    mapTilerKey: mapTilerKey ?? null,
    token: storedToken,
    lastData: slotIn(database, 'lastData'),
    outbox: sqliteOutbox(database),
    navigateTo: (destination) => Linking.openURL(directionsLink(Platform.OS, destination)),
    onNetwork: networkOf(serverUrl),
    playSound: createSound(),
    notifications,
    gps: createGps(),
    setup: phoneSetup(notifications),
    files: createFiles(serverUrl, storedToken),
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
