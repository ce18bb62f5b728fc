import type { ReactNode } from 'react';
import { Loading } from '../../ui/states';
import { LocationStep } from './setup/LocationStep';
import { useDriverView } from './tracking/hooks';
import { useRunningTracker } from './tracking/run';

/** Nothing is tracked, and no system prompt is raised, before the driver has read what is shared. */
export function DriverGate({ children }: { children: ReactNode }): ReactNode {
  useRunningTracker();
  const view = useDriverView();
  if (view === undefined) return <Loading />;
  return view ? children : <LocationStep />;
}
