import { useGo } from '../../navigation/go';
import { useMember } from '../../store/member';
import { useMarkRead } from './unread';

type Opened = { id: string; data: { tripId: string | null; type: string } };

/** Marks an alert as read, and goes to what it is about. */
export function useOpenAlert(): (alert: Opened) => void {
  const go = useGo();
  const driving = useMember().role === 'driver';
  const markRead = useMarkRead();
  return ({ id, data: { tripId } }) => {
    markRead([id]);
    if (tripId) go.to(driving ? 'DriverTrip' : 'Trip', { tripId });
    else if (driving) go.to('Status');
  };
}
