import { listTrips } from '@cab/core/trips/endpoints';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useRead } from '../../store/read';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { TripItem } from '../trips/TripItem';

export function NextPickups(): ReactNode {
  const go = useGo();
  const { desk } = useTheme();
  const { data } = useRead(listTrips, {
    query: { state: ['unassigned', 'assigned'], foldSeries: true, limit: desk ? 8 : 3 },
  });
  if (!data) return null;
  const rows = data.items.map((trip) => (
    <TripItem key={trip.id} trip={trip} onOpen={() => go.to('Trip', { tripId: trip.id })} />
  ));
  return (
    <Section title="Next pickups">
      {rows.length === 0 ? (
        <Text tone="faint">No pickup is waiting. A trip that you book shows here until it starts.</Text>
      ) : desk ? (
        <Slip ruled>
          <Stack gap={0} style={{ marginBottom: -1 }}>
            {rows}
          </Stack>
        </Slip>
      ) : (
        rows
      )}
      {!!data.nextCursor && <Button label="Later pickups" kind="quiet" onPress={() => go.to('Trips')} />}
    </Section>
  );
}
