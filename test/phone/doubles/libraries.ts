// Stands in for each device library that the app imports, as its native source behaves.
import { vi } from 'vitest';
import { expoLocation, expoTaskManager } from './location.ts';
import { expoBackgroundTask, radio } from './radio.ts';
import { running, step } from './runtime.ts';
import { expoSecureStore, expoSqlite, requireNativeModule } from './storage.ts';

const doubles = {
  expo: { requireNativeModule },
  'expo-background-task': expoBackgroundTask,
  'expo-location': expoLocation,
  'expo-task-manager': expoTaskManager,
  'expo-sqlite': expoSqlite,
  'expo-secure-store': expoSecureStore,
  'expo-notifications': {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler() {},
    setNotificationChannelAsync: async (id) => step().channels.add(id),
    getPermissionsAsync: async () => ({ granted: step().notificationsAllowed }),
    dismissAllNotificationsAsync: async () => void step().notifications.splice(0),
    getLastNotificationResponse: () => step().lastResponse,
    clearLastNotificationResponse: () => (step().lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
    async scheduleNotificationAsync(request) {
      const { notifications, notificationsAllowed, system, channels } = step();
      if (notificationsAllowed && (system === 'ios' || channels.has(request.trigger?.channelId)))
        notifications.push(request);
    },
  },
  'expo-battery': {
    getBatteryLevelAsync: async () => step().batteryLevel,
    isBatteryOptimizationEnabledAsync: async () => step().batteryOptimised,
  },
  'expo-constants': {
    default: {
      get expoConfig() {
        return { extra: { serverUrl: step().serverUrl } };
      },
    },
  },
  'expo-crypto': { randomUUID: () => crypto.randomUUID() },
  '@react-native-community/netinfo': { default: { configure: (options) => (step().netInfo = options) } },
  'react-native': {
    Platform: {
      get OS() {
        return step().system;
      },
    },
    AppState: {
      get currentState() {
        return step().appState;
      },
      addEventListener: (_, listener) => running.getStore()!.appStateListeners.push(listener),
    },
  },
  'expo-clipboard': { setStringAsync: null },
  'expo-audio': {},
  'expo-document-picker': { getDocumentAsync: null },
  'expo-file-system': {},
  'expo-intent-launcher': { ActivityAction: {} },
  'expo-localization': {},
  'expo-print': { printAsync: null },
  'expo-sharing': { shareAsync: null },
  'expo/fetch': {},
};

for (const [library, double] of Object.entries(doubles)) vi.doMock(library, () => double);
vi.stubGlobal('fetch', radio);

export const { createServices } = await import('../../../app/src/platform/services.ts');
export const { createStore } = await import('../../../app/src/store/store.ts');
export const { prepareForOffline } = await import('../../../app/src/prepare-for-offline.ts');
