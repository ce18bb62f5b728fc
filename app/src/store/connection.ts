import { useEffect } from 'react';
import { useAwake } from '../platform/awake';
import { finishSignOut, openSession, refreshSession } from './account';
import { useAppDispatch, useAppSelector, useOffline, useServices } from './hooks';
import { listen } from './live';
import { officeOutbox, runOutbox } from './outbox';

const PROBE_EVERY_MS = 3000;

/** Launch, foreground and a regained network all catch up one way: a new socket, whose `ready` fetches again. */
export function useConnection(): void {
  const dispatch = useAppDispatch();
  const { onNetwork } = useServices();
  const memberId = useAppSelector(({ session }) => session.me?.member?.id);
  const offline = useOffline();
  const awake = useAwake();

  // Not as the bundle loads: Android loads it with no screen for each fix in the background.
  useEffect(() => void dispatch(openSession()), [dispatch]);

  useEffect(() => (memberId && awake ? dispatch(runOutbox()) : undefined), [dispatch, memberId, awake]);

  // A phone tells of its network as soon as it is asked, so this also runs at each launch and foreground.
  useEffect(
    () => (awake ? onNetwork((online) => void (online && dispatch(finishSignOut()))) : undefined),
    [dispatch, onNetwork, awake],
  );

  // The device's word is only a hint. A network may have no internet, and a server may need none.
  useEffect(
    () => onNetwork((online) => void (awake && online === offline && dispatch(refreshSession()))),
    [dispatch, onNetwork, offline, awake],
  );

  useEffect(() => {
    if (!awake) return;
    if (offline) {
      const timer = setInterval(() => void dispatch(refreshSession()), PROBE_EVERY_MS);
      return () => clearInterval(timer);
    }
    void dispatch(officeOutbox())?.drainNow();
    return memberId ? dispatch(listen()) : undefined;
  }, [dispatch, memberId, offline, awake]);
}
