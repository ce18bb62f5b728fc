import { alert as alertSchema } from '@cab/core/alerts/schema';
import * as System from 'expo-notifications';
import { AppState } from 'react-native';
import type { Notifications } from '../types';

const CHANNEL = 'alerts';
const SOUND = 'alert.wav';

/** Android shows neither its permission prompt nor a banner without one. Elsewhere this does nothing. */
async function makeChannel(): Promise<void> {
  await System.setNotificationChannelAsync(CHANNEL, {
    name: 'Trip alerts',
    importance: System.AndroidImportance.HIGH,
    sound: SOUND,
    vibrationPattern: [0, 250, 150, 250],
  });
}

export function createNotifications(): Notifications {
  // An app on screen has its own banner and sound, so there the alert only joins the tray.
  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: AppState.currentState !== 'active',
      shouldShowList: true,
      shouldPlaySound: AppState.currentState !== 'active',
      shouldSetBadge: false,
    }),
  });

  return {
    allowed: async () => (await System.getPermissionsAsync()).granted,
    dismissAll: System.dismissAllNotificationsAsync,

    async ask() {
      await makeChannel();
      return (await System.requestPermissionsAsync()).granted;
    },

    async show(alert) {
      await makeChannel();
      await System.scheduleNotificationAsync({
        // A repeat after a kill replaces the first.
        identifier: alert.id,
        content: { title: alert.title, body: alert.body, sound: SOUND, data: { alert } },
        trigger: { channelId: CHANNEL },
      });
    },

    onTap(listener) {
      const tapped = (response: System.NotificationResponse | null): void => {
        const alert = alertSchema.safeParse(response?.notification.request.content.data?.alert).data;
        if (!alert) return;
        System.clearLastNotificationResponse();
        listener(alert);
      };
      tapped(System.getLastNotificationResponse());
      const subscription = System.addNotificationResponseReceivedListener(tapped);
      return () => subscription.remove();
    },
  };
}
