import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';

type Props = { label: string; figure?: boolean; children: ReactNode };

/** A printed label and what was filled in beside it. With nothing filled in, it is left out. */
export function Fact({ label, figure, children }: Props): ReactNode {
  if (!children && children !== 0) return null;
  const written = typeof children === 'string' || typeof children === 'number';
  return (
    <Row wrap gap={4} align={written ? 'baseline' : 'center'}>
      <Text variant="label" style={{ minWidth: 108 }}>
        {label}
      </Text>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
        {written ? (
          <Text selectable variant={figure ? 'figure' : 'body'}>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
    </Row>
  );
}
