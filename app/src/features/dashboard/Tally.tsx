import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../store/member';
import { Press } from '../../ui/Press';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CORNER, makeStyles, type Tone } from '../../ui/theme';

type Props = { title: string; counts: { label: string; tone: Tone; count: number; onPress: () => void }[] };

/** Boxes of a printed tally sheet. Only a box with something in it takes its state's colour. */
export function Tally({ title, counts }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const format = useFormat();
  return (
    <Section title={title}>
      <View style={styles.sheet}>
        {counts.map(({ label, tone, count, onPress }) => (
          <Press
            key={label}
            aria-label={`${format.number(count)} ${label}`}
            onPress={onPress}
            style={[styles.box, { flexBasis: 104 * fontScale }]}
          >
            <Text variant="figure" size={30} tone={count > 0 ? tone : 'faint'}>
              {format.number(count)}
            </Text>
            <Text variant="label" tone={count > 0 ? tone : 'faint'}>
              {label}
            </Text>
          </Press>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The sheet shows through the gaps as its ruling, however the boxes wrap.
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    padding: 1,
    borderRadius: CORNER,
    backgroundColor: colors.rule,
  },
  box: {
    flexGrow: 1,
    paddingLeft: 12,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: colors.paper,
  },
}));
