import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import Storage from 'expo-sqlite/kv-store';
import { Share } from 'react-native';
import { locale } from './locale';
import type { Services } from './types';

// The tracking task reads the token while the phone is locked.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// React Native's WebSocket takes headers as a third argument, which the DOM's types don't know.
const NativeSocket = WebSocket as unknown as new (
  url: string,
  protocols: undefined,
  options: object,
) => object;

export function createServices(): Services {
  return {
    serverUrl: String(Constants.expoConfig?.extra?.serverUrl),
    token: {
      read: () => SecureStore.getItemAsync('token', keychain),
      write: (token) =>
        token === null
          ? SecureStore.deleteItemAsync('token', keychain)
          : SecureStore.setItemAsync('token', token, keychain),
    },
    lastData: {
      read: () => Storage.getItem('lastData'),
      write: (text) => (text === null ? Storage.removeItem('lastData') : Storage.setItem('lastData', text)),
    },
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
