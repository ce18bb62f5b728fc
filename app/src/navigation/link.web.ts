import type { Link } from './link';

/** The address bar keeps the link: signing in happens at whatever address was asked for. */
export function useLink(): Link {
  return { url: location.href, forget: () => history.replaceState(null, '', '/') };
}
