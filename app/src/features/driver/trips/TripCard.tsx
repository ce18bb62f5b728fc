import type { Trip } from '@cab/core/trips/schema';
import Banknote from 'lucide-react-native/icons/banknote';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useServices } from '../../../store/hooks';
import { useFormat } from '../../../store/member';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { PhoneLink } from '../../../ui/PhoneLink';
import { Text } from '../../../ui/Text';
import { CORNER, makeStyles } from '../../../ui/theme';
import { useToast } from '../../../ui/toast';
import { destinationOf, fareOf } from './particulars';
import { TripActions, type ActionProps } from './TripActions';
import { TripDocket } from './TripDocket';

/** Longer notes would push Start and End off a phone's screen, so they stand under them. */
const SHORT_NOTES = 140;

/** An assigned or started trip, with all that the driver needs to work it. */
export function TripCard({ onOpen, ...props }: ActionProps & { onOpen?: () => void }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const toast = useToast();
  const { navigateTo } = useServices();
  const { trip } = props;
  const navigate = (): Promise<unknown> =>
    navigateTo(destinationOf(trip)).catch(() => toast('This device has no maps app.', { tone: 'amber' }));
  const notes = !!trip.notes && <Text style={styles.notes}>{trip.notes}</Text>;
  const notesLast = trip.notes.length > SHORT_NOTES;

  return (
    <TripDocket trip={trip} large onPress={onOpen}>
      <Particulars trip={trip} />
      {notesLast ? <Text variant="strong">Read the notes below.</Text> : notes}
      <Row wrap justify="space-between">
        <PhoneLink
          phone={trip.customerPhone}
          text={format.phone(trip.customerPhone)}
          name={trip.customerName}
        />
        <Button
          label="Navigate"
          aria-label={`Navigate to the ${trip.state === 'started' ? 'drop' : 'pickup'}`}
          icon={Navigation}
          kind="outline"
          size="small"
          onPress={navigate}
        />
      </Row>
      <TripActions {...props} />
      {notesLast && notes}
    </TripDocket>
  );
}

function Particulars({ trip }: { trip: Trip }): ReactNode {
  const format = useFormat();
  const particulars = [
    { icon: CarTaxiFront, text: trip.carPlate },
    { icon: Users, text: trip.passengers ? format.count(trip.passengers, 'passenger') : null },
    { icon: Plane, text: trip.flightNumber },
    { icon: Banknote, text: fareOf(trip, format) },
  ].filter(({ text }) => text);
  if (particulars.length === 0) return null;
  return (
    <Row wrap gap={4} style={{ columnGap: 16 }}>
      {particulars.map(({ icon, text }, index) => (
        <Row key={index} gap={6} style={{ maxWidth: '100%' }}>
          <Icon icon={icon} tone="faint" size={16} />
          <Text variant="figure" style={{ flexShrink: 1 }}>
            {text}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notes: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: CORNER, backgroundColor: colors.ground },
}));
