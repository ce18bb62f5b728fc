import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has the browser ask before a reload or a closed tab takes the typing with it. */
export function useUnloadGuard(dirty: boolean): void {
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);
}
