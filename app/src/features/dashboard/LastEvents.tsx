import type { Dashboard } from '@cab/core/dashboard/schema';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Stamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';

export function LastEvents({ events }: Pick<Dashboard, 'events'>): ReactNode {
  const go = useGo();
  const format = useFormat();
  return (
    <Section title="Last events">
      {events.length === 0 ? (
        <Text tone="faint">When a driver starts or ends a trip, it shows here.</Text>
      ) : (
        <Slip ruled>
          {events.map((event) => {
            const started = event.type === 'trip_started';
            return (
              <ListRow
                key={event.id}
                title={event.driverName ?? event.actorName}
                detail={`${event.customerName}, ${started ? `from ${event.pickupText}` : `to ${event.dropText}`}`}
                chevron={false}
                onPress={() => go.to('Trip', { tripId: event.tripId })}
                trailing={
                  <Stack gap={4} align="flex-end">
                    <Stamp label={started ? 'Started' : 'Ended'} tone={started ? 'blue' : 'green'} />
                    <Text variant="label" maxFontSizeMultiplier={1.3}>
                      {format.dateTime(event.at)}
                    </Text>
                  </Stack>
                }
              />
            );
          })}
        </Slip>
      )}
    </Section>
  );
}
