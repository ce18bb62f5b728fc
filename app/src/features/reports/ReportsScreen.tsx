import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ReportsScreen(): ReactNode {
  return <Screen title="Reports" />;
}
