import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { CanvasProps } from './canvas-contract';

type Loaded = { BrowserCanvas: (props: CanvasProps) => ReactNode };

/** The map's code is as large as the rest of the app, so it is fetched when a map is first shown. */
export function Canvas(props: CanvasProps): ReactNode {
  const [loaded, setLoaded] = useState<Loaded>();
  const fail = useEffectEvent(props.onFail);
  useEffect(() => {
    import('./BrowserCanvas').then(setLoaded, () => fail());
  }, []);
  return loaded && <loaded.BrowserCanvas {...props} />;
}
