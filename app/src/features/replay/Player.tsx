import type { LatLng } from '@cab/core/geo/schema';
import { stepAt, stepsOf, stretchesOf } from '@cab/core/map/replay';
import { headingText } from '@cab/core/map/sighting';
import type { LocationPoint } from '@cab/core/tracking/schema';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RouteMap } from '../../map/RouteMap';
import { useFormat } from '../../store/member';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { usePlayback } from './playback';
import { SpeedStrip } from './SpeedStrip';
import { TimeSlider } from './TimeSlider';

type Props = {
  /** One at least. */
  points: readonly LocationPoint[];
  pickup?: LatLng | null;
  drop?: LatLng | null;
  onOpenTrip?: (tripId: string) => void;
};

const NOTCHES = 600;

export function Player({ points, pickup, drop, onOpenTrip }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const steps = useMemo(() => stepsOf(points), [points]);
  const stretches = useMemo(() => stretchesOf(steps), [steps]);
  const { start, end, at, seek, playing, playOrPause, pace, nextPace } = usePlayback(steps);
  const car = stepAt(steps, at);
  const { tripId, resumesAt } = car;
  const span = Math.max(1, end - start);
  const tone = tripId ? 'blue' : 'green';

  return (
    <>
      <RouteMap
        trace={steps}
        stretches={stretches}
        pickup={pickup}
        drop={drop}
        car={{ ...car, tone: resumesAt ? 'grey' : tone }}
      />
      <ScrollView style={styles.deck} contentContainerStyle={styles.controls}>
        <Row wrap gap={16}>
          <Text variant="figure" size={26}>
            {format.time(at)}
          </Text>
          <Stack gap={0} style={styles.caption}>
            <Text variant="strong" numberOfLines={1}>
              {resumesAt ? `No fix until ${format.time(resumesAt)}` : (car.place ?? 'No place name')}
            </Text>
            <Text variant="small" tone="faint" numberOfLines={1}>
              {resumesAt
                ? 'Off duty, or the phone was silent'
                : `${tripId ? 'On a trip' : 'Between trips'} · ${format.speed(car.speedKmh)} · ${headingText(car.headingDeg)}`}
            </Text>
          </Stack>
        </Row>
        <Stack gap={0}>
          <SpeedStrip stretches={stretches} start={start} span={span} />
          <TimeSlider
            notches={NOTCHES}
            value={Math.round(((at - start) / span) * NOTCHES)}
            text={format.time(at)}
            onChange={(notch) => seek(start + (notch / NOTCHES) * span)}
          />
          <Row justify="space-between">
            <Text variant="label">{format.time(start)}</Text>
            <Text variant="label">{format.time(end)}</Text>
          </Row>
        </Stack>
        <Row wrap>
          <Button
            icon={playing ? Pause : Play}
            label={playing ? 'Pause' : 'Play'}
            onPress={playOrPause}
            style={styles.play}
          />
          <Button
            kind="outline"
            label={`${pace}×`}
            aria-label={`Playing speed: ${pace}×`}
            onPress={nextPace}
            style={styles.pace}
          />
          {onOpenTrip && (
            <Button
              kind="outline"
              label="Open trip"
              disabled={!tripId}
              onPress={() => tripId && onOpenTrip(tripId)}
            />
          )}
        </Row>
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ colors, desk, gutter }) => ({
  deck: {
    flexGrow: 0,
    maxHeight: '65%',
    backgroundColor: colors.paper,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  controls: { gap: 8, paddingHorizontal: gutter, paddingVertical: 12 },
  caption: { flex: 1, minWidth: 160 },
  play: { minWidth: 108, flexGrow: desk ? 0 : 1 },
  pace: { minWidth: 76 },
}));
