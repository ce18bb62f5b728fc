import type { ReactNode } from 'react';
import { View } from 'react-native';
import { markerTone, useLiveFleet } from '../../map/live-fleet';
import { Row } from '../../ui/layout';
import { driverStamps } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useNow } from '../../ui/timing';

const KEYS = [
  driverStamps.available,
  driverStamps.on_trip,
  { label: 'Off or silent', tone: 'grey' },
] as const;

/** What the markers' colours mean, and how many drivers each stands for. */
export function Legend(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const now = useNow(5000);
  const drivers = useLiveFleet().data;
  if (drivers?.length === 0) {
    return (
      <Text variant="small" style={styles.legend}>
        No driver has joined yet. Give one an invite code under Manage, and they show here.
      </Text>
    );
  }
  const tones = drivers?.map((driver) => markerTone(driver, now)) ?? [];
  return (
    <Row wrap style={styles.legend}>
      {KEYS.map(({ label, tone }) => (
        <Row key={tone} gap={6}>
          <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
          <Text variant="small">
            {tones.filter((shown) => shown === tone).length} {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  legend: {
    columnGap: 12,
    rowGap: 0,
    paddingHorizontal: 16,
    paddingVertical: 6,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));
