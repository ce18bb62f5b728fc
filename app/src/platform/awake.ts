import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function onAppState(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** False while a phone has the app in the background. A hidden tab stays awake, because its alerts must still ring. */
export function useAwake(): boolean {
  return useSyncExternalStore(
    onAppState,
    () => Platform.OS === 'web' || AppState.currentState !== 'background',
  );
}
