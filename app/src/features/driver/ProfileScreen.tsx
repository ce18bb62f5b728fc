import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export function ProfileScreen(): ReactNode {
  return <Screen title="Profile" />;
}
