import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function StatusScreen(): ReactNode {
  return <Screen title="Status" />;
}
