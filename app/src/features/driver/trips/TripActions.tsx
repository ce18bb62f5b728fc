import { progressOf, type Progress } from '@cab/core/trips/progress';
import type { Trip } from '@cab/core/trips/schema';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { useConfirm } from '../../../ui/confirm';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useCountedAlerts, useMarkRead } from '../../alerts/unread';
import { tapNames } from '../status/tap-names';
import { useTap } from '../tracking/hooks';
import type { Question } from './TripQuestion';

type Answer = 'accept' | 'decline' | 'arrived' | 'no_show';

// What takes the place of a tapped button always asks first, so that a double tap on a rough road reports nothing.
const answers: Record<Progress, Answer[]> = {
  sent: ['accept', 'decline'],
  delivered: ['accept', 'decline'],
  accepted: ['decline', 'arrived'],
  arrived: ['decline', 'no_show'],
  declined: ['accept'],
  no_show: [],
};

export type ActionProps = {
  trip: Trip;
  /** The trip that comes next, whose button is the screen's main action. */
  main: boolean;
  onAsk: (question: Question) => void;
};

export function TripActions({ trip, main, onAsk }: ActionProps): ReactNode {
  const send = useTap();
  const alerts = useCountedAlerts();
  const markRead = useMarkRead();
  const tap = (type: 'accept' | 'arrived' | 'no_show' | 'start'): Promise<void> => {
    // Whoever answers a trip knows that it is theirs.
    markRead(
      alerts
        .filter(({ data }) => data.tripId === trip.id && data.type === 'trip_assigned')
        .map(({ id }) => id),
    );
    return send({ type, tripId: trip.id });
  };
  const confirm = useConfirm();
  const progress = progressOf(trip);
  if (!progress) {
    return (
      <Button
        label={tapNames.end}
        icon={Flag}
        tone="blue"
        size="large"
        onPress={() => onAsk({ type: 'end', trip })}
      />
    );
  }

  const answer = async (type: Answer): Promise<void> => {
    if (type === 'decline') return onAsk({ type, trip });
    const agreed =
      type !== 'no_show' ||
      (await confirm({
        title: 'Report a no-show?',
        body: `The office is told that ${trip.customerName} has not come, and decides what happens next.`,
        action: 'Report no-show',
        cancel: 'Keep waiting',
      }));
    if (agreed) await tap(type);
  };

  return (
    <Stack gap={8}>
      {(progress === 'declined' || progress === 'no_show') && (
        <Text variant="small" tone="faint">
          This trip stays here until the office decides.
        </Text>
      )}
      {answers[progress].length > 0 && (
        <Row wrap>
          {answers[progress].map((type) => (
            <Button
              key={type}
              label={tapNames[type]}
              kind="outline"
              grow
              style={{ flexBasis: 130 }}
              onPress={() => answer(type)}
            />
          ))}
        </Row>
      )}
      <Button
        label={tapNames.start}
        icon={Play}
        kind={main ? 'primary' : 'outline'}
        size={main ? 'large' : 'regular'}
        onPress={() => tap('start')}
      />
    </Stack>
  );
}
