import { alert as alertSchema } from '@cab/core/alerts/schema';
import * as System from 'expo-notifications';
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
  // Only what the app's own banner didn't show is handed to the system.
  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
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
