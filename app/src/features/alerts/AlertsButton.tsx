import { listAlerts } from '@cab/core/alerts/schema';
import Bell from 'lucide-react-native/icons/bell';
import BellDot from 'lucide-react-native/icons/bell-dot';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useMember } from '../../store/member';
import { useRead } from '../../store/read';
import { IconButton } from '../../ui/Button';
import { useCountedAlerts } from './unread';

export function AlertsButton(): ReactNode {
  const go = useGo();
  const count = useCountedAlerts().length;
  const { role, muteRoutineAlerts } = useMember();
  const hearsRoutine = role !== 'driver' && !muteRoutineAlerts;
  const routine = useRead(listAlerts, hearsRoutine ? { query: { limit: 1, routine: true } } : null);
  const dotted = count === 0 && !!routine.data?.items.length;
  return (
    <IconButton
      icon={dotted ? BellDot : Bell}
      label={count > 0 ? `Alerts, ${count} unread` : dotted ? 'Alerts, only routine ones unread' : 'Alerts'}
      count={count}
      onPress={() => go.to('Alerts')}
    />
  );
}
