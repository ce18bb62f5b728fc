import type { TripFigures } from '@cab/core/reports/schema';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useFormat } from '../../store/member';
import { Button } from '../../ui/Button';
import { Row, Rule, Stack } from '../../ui/layout';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { takingsFigures, unpricedWarning, type Figure } from './measures';

/** Boxes as on a printed form. They wrap, and each draws only its upper and left edge. */
export function FigureBoxes({ figures }: { figures: Figure[] }): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  return (
    <Slip ruled style={styles.clip}>
      <Row wrap gap={0} align="stretch" style={styles.boxes}>
        {figures.map(({ label, value }, index) => (
          <Stack
            key={label}
            role="group"
            aria-label={label}
            gap={2}
            style={[styles.box, index > 2 && styles.wideBox]}
          >
            <Text variant="label">{label}</Text>
            <Text variant="figure" size={desk ? 20 : 18}>
              {value}
            </Text>
          </Stack>
        ))}
      </Row>
    </Slip>
  );
}

/** Takings by payment kind, summed as on a till roll. */
export function TakingsSlip({
  totals,
  onUnpriced,
  style,
}: {
  totals: TripFigures;
  /** Opens the trips that have no fare, where they are not listed already. */
  onUnpriced?: () => void;
  style?: ViewProps['style'];
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const warning = unpricedWarning(totals, format);
  return (
    <Slip style={[styles.roll, style]}>
      <Stack gap={8}>
        {takingsFigures(totals.takings, format).map(({ label, value }) => (
          <Row key={label} role="group" aria-label={label} wrap>
            <Text>{label}</Text>
            <Rule grow />
            <Text variant="figure">{value}</Text>
          </Row>
        ))}
        {!!warning && (
          <Text variant="small" tone="amber">
            {warning}
          </Text>
        )}
        {!!warning && onUnpriced && (
          <Button label="Show trips with no fare" kind="outline" size="small" onPress={onUnpriced} />
        )}
      </Stack>
      <Row role="group" aria-label="Total" wrap justify="space-between" style={styles.sum}>
        <Text variant="strong">Total</Text>
        <Text variant="figure" size={26}>
          {format.money(totals.takings.total)}
        </Text>
      </Row>
    </Slip>
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  clip: { overflow: 'hidden' },
  boxes: { marginTop: -1, marginLeft: -1 },
  box: {
    flexGrow: 1,
    minWidth: desk ? 104 : '33%',
    paddingHorizontal: desk ? 16 : 12,
    paddingVertical: desk ? 12 : 10,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  wideBox: { minWidth: desk ? 104 : '50%' },
  roll: { justifyContent: 'space-between' },
  sum: { borderTopWidth: 1.5, borderColor: colors.ink, paddingTop: 8 },
}));
