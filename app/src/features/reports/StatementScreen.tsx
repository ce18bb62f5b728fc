import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function StatementScreen(): ReactNode {
  return <Screen title="Statement" />;
}
