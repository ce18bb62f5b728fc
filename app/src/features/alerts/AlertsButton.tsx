import { listAlerts } from '@cab/core/alerts/schema';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useRead } from '../../store/read';
import { IconButton } from '../../ui/Button';

export function AlertsButton(): ReactNode {
  const go = useGo();
  const unread = useRead(listAlerts, { query: { limit: 100 } }).data?.items.length ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
      count={unread}
      onPress={() => go.to('Alerts')}
    />
  );
}
