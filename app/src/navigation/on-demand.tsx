import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useOffline } from '../store/hooks';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState, Loading } from '../ui/states';

/** Screens whose code is fetched when the first of them opens. React's `lazy` would hold each back for 300 ms. */
export function onDemand<Part extends Record<string, ComponentType>>(
  load: () => Promise<Part>,
): (name: keyof Part) => ComponentType {
  let loaded: Part | undefined;
  const fetchPart = async (): Promise<Part> => (loaded ??= await load());

  return (name) =>
    function OnDemand(): ReactNode {
      const [part, setPart] = useState(loaded);
      const [failed, setFailed] = useState(false);
      const offline = useOffline();
      useEffect(() => void fetchPart().then(setPart, () => setFailed(true)), [offline]);
      if (failed && !part) {
        // Online, the likely cause is an upgrade that replaced the file.
        return offline ? (
          <Screen title="Offline">
            <EmptyState
              drawing="unplugged"
              title="This screen needs a connection once"
              body="It opens as soon as you are back online."
            />
          </Screen>
        ) : (
          <Screen title="Update">
            <ErrorState
              message="The app may have been updated. Trying again loads it afresh."
              onRetry={() => reloadAppAsync()}
            />
          </Screen>
        );
      }
      const Shown: ComponentType = part?.[name] ?? Loading;
      return <Shown />;
    };
}
