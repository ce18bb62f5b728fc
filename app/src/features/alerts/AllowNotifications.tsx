import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/toast';

/** Shown until the device allows notifications. */
export function AllowNotifications(): ReactNode {
  const { notifications } = useServices();
  const toast = useToast();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => void notifications.allowed().then(setAllowed), [notifications]);

  const ask = async (): Promise<void> => {
    if (await notifications.ask()) setAllowed(true);
    else
      toast('Notifications are blocked. Allow them in this device’s or browser’s settings.', {
        tone: 'amber',
      });
  };
  return !allowed && <Button label="Allow notifications" kind="outline" icon={BellRing} onPress={ask} />;
}
