import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

export type Link = {
  /** Undefined until the system has said. */
  url: string | null | undefined;
  forget: () => void;
};

/** The link that last opened the app. It is kept through sign-in, so that an invite still leads to Join. */
export function useLink(): Link {
  const [url, setUrl] = useState<string | null>();
  useEffect(() => {
    void Linking.getInitialURL().then((initial) => setUrl(initial ?? null));
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, []);
  return { url, forget: () => setUrl(null) };
}
