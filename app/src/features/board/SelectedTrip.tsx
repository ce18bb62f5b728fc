import type { Trip } from '@cab/core/trips/schema';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { PhoneLink } from '../../ui/PhoneLink';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { isOffered, lookOf, type Act, type TripAction } from '../trips/actions/trip-actions';
import { useShortcuts } from '../trips/shortcuts';
import { crewOf } from '../trips/TripItem';
import { useLowWindow } from './low-window';

const KEYED: [string, TripAction][] = [
  ['a', 'assign'],
  ['e', 'edit'],
  ['x', 'cancel'],
  ['c', 'copy'],
  ['r', 'return'],
];

export function SelectedTrip({
  trip,
  act,
  onClose,
}: {
  trip: Trip;
  act: Act;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const go = useGo();
  const low = useLowWindow();
  const offered = KEYED.filter(([, action]) => isOffered(action, trip));
  const open = (): void => go.to('Trip', { tripId: trip.id });
  useShortcuts({
    o: open,
    ...Object.fromEntries(offered.map(([key, action]) => [key, () => act(action, trip)])),
  });
  const facts = [
    crewOf(trip),
    trip.passengers && format.count(trip.passengers, 'passenger'),
    trip.flightNumber,
    trip.notes,
  ];
  return (
    <Stack role="region" aria-label={`Trip ${trip.reference}`} gap={2} style={styles.card}>
      <Row>
        <Text variant="figure">{trip.reference}</Text>
        <Text variant="strong" numberOfLines={1} grow>
          {trip.customerName}
        </Text>
        <PhoneLink
          phone={trip.customerPhone}
          text={format.phone(trip.customerPhone)}
          name={trip.customerName}
        />
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <Text variant="small" numberOfLines={low ? 1 : 2}>
        {format.dateTime(trip.scheduledAt)} · {trip.pickupText} → {trip.dropText}
      </Text>
      <Text variant="small" tone="faint" numberOfLines={2}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Row wrap gap={4} style={styles.buttons}>
        {offered.map(([key, action]) => (
          <Button
            key={key}
            label={lookOf(action, trip).label}
            shortcut={key}
            size="small"
            kind={action === 'assign' ? 'primary' : 'outline'}
            onPress={() => act(action, trip)}
          />
        ))}
        <Button label="Open" shortcut="O" size="small" kind="outline" onPress={open} />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingLeft: 12,
    paddingRight: 4,
    paddingBottom: 8,
    backgroundColor: colors.paper,
    borderTopWidth: 2,
    borderTopColor: colors.ink,
  },
  buttons: { marginTop: 2 },
}));
