import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Section } from '../../ui/Section';
import { makeStyles } from '../../ui/theme';

type Props = { title: string; action?: ReactNode; style?: ViewProps['style']; children: ReactNode };

/** One part of the board. It keeps its size whatever it holds, so that no update moves its neighbours. */
export function Pane({ title, action, style, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={style}>
      <Section title={title} action={action} style={styles.heading} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  body: { flex: 1 },
}));
