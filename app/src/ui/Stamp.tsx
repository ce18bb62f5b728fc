import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme, wash, type Tone } from './theme';

type Props = { label: string; tone?: Tone; icon?: Glyph };

export const tripStamps = {
  unassigned: { label: 'Unassigned', tone: 'amber' },
  assigned: { label: 'Assigned', tone: 'ink' },
  started: { label: 'Started', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'red' },
} as const satisfies Record<string, Props>;

export const driverStamps = {
  available: { label: 'Available', tone: 'green' },
  on_trip: { label: 'On Trip', tone: 'blue' },
  not_available: { label: 'Not Available', tone: 'grey' },
} as const satisfies Record<string, Props>;

export const unsentStamp = { label: 'Not sent yet', tone: 'amber' } as const satisfies Props;

export function Stamp({ label, tone = 'ink', icon }: Props): ReactNode {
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
}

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
