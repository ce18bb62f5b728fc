import type { Hindrance } from '@cab/core/tracking/schema';
import { getBatteryLevelAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { hasServicesEnabledAsync } from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { Notifications, Setup } from '../types';

export function phoneSetup(notifications: Notifications): Setup {
  const android = Platform.OS === 'android';
  const pages: Partial<Record<Hindrance, ActivityAction>> = {
    location_services_off: ActivityAction.LOCATION_SOURCE_SETTINGS,
    battery_optimised: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
  };
  return {
    checks: {
      location_services_off: async () => !(await hasServicesEnabledAsync()),
      ...(android && { battery_optimised: isBatteryOptimizationEnabledAsync }),
      notifications_off: async () => !(await notifications.allowed()),
    },
    async batteryPct() {
      const level = await getBatteryLevelAsync();
      return level >= 0 && level <= 1 ? Math.round(level * 100) : null;
    },
    async openSettings(hindrance) {
      const page = android && hindrance && pages[hindrance];
      // Some makers remove these pages. The app's own page is always there, and is the only one on iOS.
      await (page ? startActivityAsync(page).catch(() => Linking.openSettings()) : Linking.openSettings());
    },
  };
}
