import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Figures under their labels, side by side, like the dials of a car. */
export function Readings({ values }: { values: Record<string, string | null> }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {Object.entries(values).map(([label, value]) => (
        <Stack
          key={label}
          gap={2}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'unknown'}`}
          style={{ flexGrow: 1 }}
        >
          <Text variant="label">{label}</Text>
          <Text variant="figure">{value ?? '—'}</Text>
        </Stack>
      ))}
    </Row>
  );
}
