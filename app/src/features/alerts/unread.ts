import { listAlerts, markAlertsRead, type Alert } from '@cab/core/alerts/schema';
import { bannerClosed } from '../../store/alerts';
import { useAppDispatch } from '../../store/hooks';
import { useMember } from '../../store/member';
import { useRead } from '../../store/read';
import { useWrite } from '../../store/write';

/** What the bell counts. An office hears four times of each trip that goes to plan, which would drown the rest. */
export function useCountedAlerts(): Alert[] {
  const routine = useMember().role === 'driver' ? undefined : false;
  return useRead(listAlerts, { query: { limit: 100, routine } }).data?.items ?? [];
}

export function useMarkRead(): (ids: string[]) => void {
  const dispatch = useAppDispatch();
  const [send] = useWrite(markAlertsRead);
  return (ids) => {
    for (const id of ids) dispatch(bannerClosed(id));
    if (ids.length > 0) void send({ body: { ids } });
  };
}
