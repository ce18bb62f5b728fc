import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Row } from '../../../ui/layout';

/** Fields side by side, for as long as each has the width that its `share` asks for. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start" gap={10}>
      {children}
    </Row>
  );
}

export function share(width: number): ViewStyle {
  return { flexBasis: width, flexGrow: width, flexShrink: 1 };
}
