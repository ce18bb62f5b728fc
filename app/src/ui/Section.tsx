import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Row, Rule, Stack } from './layout';
import { Text } from './Text';
import { webProps } from './web-props';

type Props = { title: string; action?: ReactNode; children?: ReactNode; style?: ViewProps['style'] };

/** A heading with its rule to the edge, and what stands under it. */
export function Section({ title, action, children, style }: Props): ReactNode {
  return (
    <Stack gap={8} style={style}>
      <Row>
        <Text variant="label" role="heading" {...webProps({ 'aria-level': 2 })} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        <Rule grow />
        {action}
      </Row>
      {children}
    </Stack>
  );
}
