import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../ui/states';

/** Screens whose code is fetched when the first of them opens. React's `lazy` would hold each back for 300 ms. */
export function onDemand<Part extends Record<string, ComponentType>>(
  load: () => Promise<Part>,
): (name: keyof Part) => ComponentType {
  let loaded: Part | undefined;
  const fetchPart = async (): Promise<Part> => (loaded ??= await load());

  return (name) =>
    function OnDemand(): ReactNode {
      const [part, setPart] = useState(loaded);
      const [failure, setFailure] = useState<Error>();
      useEffect(() => void fetchPart().then(setPart, setFailure), []);
      if (failure) throw failure;
      const Screen: ComponentType = part?.[name] ?? Loading;
      return <Screen />;
    };
}
