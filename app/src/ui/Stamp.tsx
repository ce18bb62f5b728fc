import { statusNames } from '@cab/core/fleet/drivers';
import { stateNames } from '@cab/core/trips/schema';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme, wash, type Tone } from './theme';

type Props = { label: string; tone?: Tone; icon?: Glyph };

export const tripStamps = {
  unassigned: { label: stateNames.unassigned, tone: 'amber' },
  assigned: { label: stateNames.assigned, tone: 'ink' },
  started: { label: stateNames.started, tone: 'blue' },
  completed: { label: stateNames.completed, tone: 'green' },
  cancelled: { label: stateNames.cancelled, tone: 'red' },
} as const satisfies Record<string, Props>;

export const driverStamps = {
  available: { label: statusNames.available, tone: 'green' },
  on_trip: { label: statusNames.on_trip, tone: 'blue' },
  not_available: { label: statusNames.not_available, tone: 'grey' },
} as const satisfies Record<string, Props>;

export const unsentStamp = { label: 'Not sent yet', tone: 'amber' } as const satisfies Props;

export const Stamp = memo(function Stamp({ label, tone = 'ink', icon }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.frame, { borderColor: colors[tone], backgroundColor: wash(colors, tone) }]}>
        {icon && <Icon icon={icon} tone={tone} size={12} />}
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const useStyles = makeStyles(() => ({
  hug: { flexDirection: 'row' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderWidth: 1.5,
    borderRadius: CORNER,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
