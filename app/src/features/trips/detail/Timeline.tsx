import { getTimeline } from '@cab/core/trips/endpoints';
import type { EventType } from '@cab/core/trips/events';
import { describeEvent } from '@cab/core/trips/timeline';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Row, Stack } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Slip } from '../../../ui/Slip';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';

const SETBACKS: EventType[] = ['trip_cancelled', 'trip_declined', 'no_show', 'offline_conflict'];

export function Timeline({ tripId }: { tripId: string }): ReactNode {
  const format = useFormat();
  const read = useRead(getTimeline, { params: { id: tripId } });
  return (
    <Section title="Timeline">
      <Loaded read={read}>
        {({ items }) => (
          <Slip role="list" aria-label="Timeline">
            {items.map((event, index) => {
              const { title, details } = describeEvent(event, format);
              const day = format.day(event.at);
              const dayBefore = format.day(items[index - 1]?.at ?? format.today());
              return (
                <Row key={event.id} role="listitem" align="flex-start" gap={12}>
                  <Stack gap={0} style={{ minWidth: 48 }}>
                    {day !== dayBefore && <Text variant="label">{day}</Text>}
                    <Text variant="figure">{format.time(event.at)}</Text>
                  </Stack>
                  <Stack gap={0} grow>
                    <Text tone={SETBACKS.includes(event.type) ? 'red' : 'ink'}>{title}</Text>
                    {details.map((detail) => (
                      <Text key={detail} variant="small" tone="faint">
                        {detail}
                      </Text>
                    ))}
                  </Stack>
                </Row>
              );
            })}
          </Slip>
        )}
      </Loaded>
    </Section>
  );
}
