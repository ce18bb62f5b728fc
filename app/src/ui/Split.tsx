import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from './theme';

type Props = { list: ReactNode; detail: ReactNode; listWidth?: number };

/** A list with its detail beside it. A phone has room for the list alone, and opens the detail as a screen. */
export function Split({ list, detail, listWidth = 460 }: Props): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  return (
    <View style={styles.split}>
      <View style={desk ? [styles.list, { width: listWidth }] : styles.fill}>{list}</View>
      {desk && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: { maxWidth: '55%', borderRightWidth: 1, borderRightColor: colors.rule },
  fill: { flex: 1 },
}));
