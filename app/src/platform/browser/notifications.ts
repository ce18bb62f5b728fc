import type { Alert } from '@cab/core/alerts/schema';
import type { Notifications } from '../types';

export function createNotifications(): Notifications {
  const supported = 'Notification' in window;
  const allowed = async (): Promise<boolean> => supported && Notification.permission === 'granted';
  const shown = new Set<Notification>();
  const listeners = new Set<(alert: Alert) => void>();

  return {
    allowed,
    ask: async () => supported && (await Notification.requestPermission()) === 'granted',
    dismissAll: async () => shown.forEach((notification) => notification.close()),

    async show(alert) {
      if (!(await allowed())) return;
      const notification = new Notification(alert.title, { body: alert.body, tag: alert.id });
      shown.add(notification);
      notification.onclose = () => shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach((listener) => listener(alert));
      };
    },

    onTap(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
