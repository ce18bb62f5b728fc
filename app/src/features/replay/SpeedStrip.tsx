import type { Step } from '@cab/core/map/replay';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

type Props = { stretches: Step[][]; start: number; span: number };

const WIDTH = 1000;
const HEIGHT = 28;
const STANDING_HEIGHT = 2;
const TOWN_SPEED_KMH = 50;

/** Speed over time, blue on a trip and green between trips, so that stops and breaks can be found by eye. */
export const SpeedStrip = memo(function SpeedStrip({ stretches, start, span }: Props): ReactNode {
  const { colors } = useTheme();
  const fastest = stretches.flat().reduce((most, step) => Math.max(most, step.speedKmh), TOWN_SPEED_KMH);
  const x = (step: Step): string => (((step.at - start) / span) * WIDTH).toFixed(1);
  const y = (step: Step): string => ((HEIGHT - STANDING_HEIGHT) * (1 - step.speedKmh / fastest)).toFixed(1);
  const outline = (onTrip: boolean): string =>
    stretches
      .flatMap((steps) => steps.slice(1).map((to, index) => [steps[index]!, to] as const))
      .filter(([from, to]) => Boolean(from.tripId && to.tripId) === onTrip)
      .map(([from, to]) => `M${x(from)} ${HEIGHT}V${y(from)}L${x(to)} ${y(to)}V${HEIGHT}Z`)
      .join('');
  return (
    <View aria-hidden style={{ marginHorizontal: 8 }}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Path d={outline(false)} fill={colors.green} opacity={0.7} />
        <Path d={outline(true)} fill={colors.blue} opacity={0.7} />
      </Svg>
    </View>
  );
});
