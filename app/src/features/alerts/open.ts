import { markAlertsRead } from '@cab/core/alerts/schema';
import { useGo } from '../../navigation/go';
import { bannerClosed } from '../../store/alerts';
import { useAppDispatch } from '../../store/hooks';
import { useMember } from '../../store/member';
import { useWrite } from '../../store/write';

type Opened = { id: string; data: { tripId: string | null; type: string } };

/** Marks an alert as read, and goes to what it is about. */
export function useOpenAlert(): (alert: Opened) => void {
  const go = useGo();
  const dispatch = useAppDispatch();
  const driving = useMember().role === 'driver';
  const [markRead] = useWrite(markAlertsRead);
  return ({ id, data: { tripId } }) => {
    dispatch(bannerClosed(id));
    void markRead({ body: { ids: [id] } });
    if (tripId) go.to(driving ? 'DriverTrip' : 'Trip', { tripId });
    else if (driving) go.to('Status');
  };
}
