import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function MapScreen(): ReactNode {
  return <Screen title="Map" />;
}
