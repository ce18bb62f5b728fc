import type { ReactNode } from 'react';

export function AttentionList(): ReactNode {
  return null;
}
