import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { refreshSession } from './account';
import { useAppDispatch, useAppSelector, useOffline } from './hooks';
import { listen } from './live';

const PROBE_EVERY_MS = 4000;

function onAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** A phone in the background keeps no socket. A desk's hidden tab does, because its alerts must still ring. */
function isAwake(): boolean {
  return Platform.OS === 'web' || AppState.currentState !== 'background';
}

/** Launch, foreground and a regained network all catch up one way: a new socket, whose `ready` fetches again. */
export function useConnection(): void {
  const dispatch = useAppDispatch();
  const memberId = useAppSelector(({ session }) => session.me?.member?.id);
  const offline = useOffline();
  const awake = useSyncExternalStore(onAppState, isAwake);

  useEffect(() => {
    if (!awake) return;
    if (!offline) return memberId ? dispatch(listen()) : undefined;
    const timer = setInterval(() => void dispatch(refreshSession()), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, memberId, offline, awake]);
}
