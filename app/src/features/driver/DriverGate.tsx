import type { ReactNode } from 'react';

export function DriverGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
