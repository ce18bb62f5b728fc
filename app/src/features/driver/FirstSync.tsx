import type { ReactNode } from 'react';
import { ErrorState, Loading } from '../../ui/states';
import { useDriverView, useTracker } from './tracking/hooks';

/** Stands in for a screen's content until the server has answered once since signing in. */
export function FirstSync(): ReactNode {
  const tracker = useTracker();
  if (!useDriverView()?.failing) return <Loading />;
  return (
    <ErrorState message="Your trips and status come as soon as you are online." onRetry={tracker.syncNow} />
  );
}
