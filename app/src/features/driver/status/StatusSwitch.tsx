import { driverStatus, type DriverStatus } from '@cab/core/fleet/drivers';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Power from 'lucide-react-native/icons/power';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Stack } from '../../../ui/layout';
import { Press } from '../../../ui/Press';
import { Slip } from '../../../ui/Slip';
import { driverStamps } from '../../../ui/Stamp';
import { Text } from '../../../ui/Text';
import { makeStyles, useTheme } from '../../../ui/theme';
import { useTap } from '../tracking/hooks';

const meanings: Record<DriverStatus, { icon: Glyph; detail: string }> = {
  available: { icon: CarTaxiFront, detail: 'On duty and ready for a trip' },
  on_trip: { icon: Route, detail: 'On a booked trip or a street hail' },
  not_available: { icon: Power, detail: 'Off duty. Location is not shared' },
};

export function StatusSwitch({ current }: { current: DriverStatus }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tap = useTap();
  return (
    <Slip ruled role="radiogroup" aria-label="Your status" style={styles.slip}>
      {driverStatus.options.map((status) => {
        const on = status === current;
        const { label, tone } = driverStamps[status];
        return (
          <Press
            key={status}
            role="radio"
            aria-label={label}
            aria-checked={on}
            filled={on}
            onPress={() => void (on || tap({ type: 'status', status }))}
            style={[styles.option, on && { backgroundColor: colors[tone] }]}
          >
            <Icon icon={meanings[status].icon} tone={on ? 'onInk' : tone} size={26} />
            <Stack gap={0} grow>
              <Text variant="strong" size={20} tone={on ? 'onInk' : 'ink'}>
                {label}
              </Text>
              <Text variant="small" tone={on ? 'onInk' : 'faint'}>
                {meanings[status].detail}
              </Text>
            </Stack>
            <Icon icon={on ? CircleCheck : Circle} tone={on ? 'onInk' : 'faint'} size={24} />
          </Press>
        );
      })}
    </Slip>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slip: { borderColor: colors.edge },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 68,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
}));
