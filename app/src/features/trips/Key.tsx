import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { CORNER, makeStyles } from '../../ui/theme';

/** A key of the keyboard, as a hint. */
export function Key({ name }: { name: string }): ReactNode {
  return (
    <Text variant="label" tone="ink" align="center" style={useStyles().key}>
      {name}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  key: {
    minWidth: 20,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: CORNER,
  },
}));
