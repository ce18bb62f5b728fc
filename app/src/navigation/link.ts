import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

export type Link = { url: string | null; forget: () => void };

/** The link that last opened the app. It is kept through sign-in, so that an invite still leads to Join. */
export function useLink(): Link {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    void Linking.getInitialURL().then((initial) => setUrl(initial ?? null));
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);
  return { url, forget: () => setUrl(null) };
}
