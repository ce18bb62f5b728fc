import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function TripFormScreen(): ReactNode {
  return <Screen title="Trip form" />;
}
