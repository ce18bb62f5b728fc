import { pointAt } from '@cab/core/map/frame';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import { listTripPoints } from '@cab/core/tracking/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RouteMap } from '../../../map/RouteMap';
import { useGo } from '../../../navigation/go';
import { useFormat, useMember } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { useNow } from '../../../ui/timing';

export function Route({ trip }: { trip: Trip }): ReactNode {
  const format = useFormat();
  const go = useGo();
  const inOffice = useMember().role !== 'driver';
  const now = useNow();
  const running = trip.state === 'started';
  const read = useRead(listTripPoints, trip.startedAt ? { params: { id: trip.id } } : null, {
    pollMs: running ? 15 * SECOND : undefined,
  });
  const points = read.data?.items;
  const trace = useMemo(() => points?.filter(({ counted }) => counted) ?? [], [points]);
  const pickup = pointAt(trip.pickupLat, trip.pickupLng);
  const drop = pointAt(trip.dropLat, trip.dropLng);
  const finishedAt = trip.endedAt ?? trip.cancelledAt;
  const mapped = pickup || drop || trace.length > 0;
  if (!mapped && !trip.startedAt) return null;

  return (
    <Section title="Route">
      <Slip ruled>
        {mapped && (
          <View style={{ height: 280 }}>
            <RouteMap trace={trace} pickup={pickup} drop={drop} car={running ? points?.at(-1) : null} />
          </View>
        )}
        {!!trip.startedAt && (
          <Row wrap gap={20} style={{ paddingHorizontal: 16, paddingVertical: 10 }}>
            <Reading label="Distance" value={format.distance(trip.distanceKm)} />
            <Reading
              label="Duration"
              value={format.duration(
                Math.max(0, (finishedAt ? Date.parse(finishedAt) : now) - Date.parse(trip.startedAt)) /
                  MINUTE,
              )}
            />
            {inOffice && trace.length > 0 && (
              <Button
                label="Replay"
                kind="outline"
                icon={Play}
                style={{ marginLeft: 'auto' }}
                onPress={() => go.to('Replay', { tripId: trip.id })}
              />
            )}
            {points?.length === 0 && (
              <Text variant="small" tone="faint">
                No positions {running ? 'yet' : 'were recorded'}.
              </Text>
            )}
          </Row>
        )}
      </Slip>
    </Section>
  );
}

function Reading({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack gap={2}>
      <Text variant="label">{label}</Text>
      <Text variant="figure" size={17}>
        {value}
      </Text>
    </Stack>
  );
}
