import { drivers } from '@cab/core/fleet/drivers';
import { progressNames } from '@cab/core/trips/progress';
import { paymentNames, type Trip } from '@cab/core/trips/schema';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/go';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Fact } from '../../../ui/Fact';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { PhoneLink } from '../../../ui/PhoneLink';
import { Section } from '../../../ui/Section';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';

export function TripFacts({ trip }: { trip: Trip }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const go = useGo();
  const { seriesId, driverId } = trip;
  const driver = useRead(drivers.get, driverId ? { params: { id: driverId } } : null).data;
  const takings = [trip.fare !== null && format.money(trip.fare), trip.payment && paymentNames[trip.payment]];
  const facts = Object.entries({
    Reason: trip.cancelReason,
    Notes: trip.notes,
    Passengers: trip.passengers,
    Flight: trip.flightNumber,
    [trip.state === 'cancelled' ? 'Fee' : 'Fare']: takings.filter(Boolean).join(' · '),
    'Bill to': trip.billToName,
  }).filter(([, value]) => value);

  return (
    <Section title="Details">
      <Slip ruled>
        <Stack gap={0} style={styles.part}>
          <Person label="Customer" name={trip.customerName} phone={trip.customerPhone} />
        </Stack>
        <Stack gap={8} style={styles.part}>
          <Person label="Driver" name={trip.driverName ?? 'None'} phone={driver?.phone} />
          <Fact label="Car" figure>
            {trip.carPlate}
          </Fact>
          {trip.state === 'assigned' && <Handover trip={trip} />}
        </Stack>
        {facts.length > 0 && (
          <Stack gap={8} style={styles.part}>
            {facts.map(([label, value]) => (
              <Fact key={label} label={label}>
                {value}
              </Fact>
            ))}
          </Stack>
        )}
        {!!seriesId && (
          <ListRow
            icon={Repeat}
            title="All trips of this series"
            onPress={() => go.to('Trips', { seriesId })}
          />
        )}
      </Slip>
    </Section>
  );
}

function Person({ label, name, phone }: { label: string; name: string; phone?: string }): ReactNode {
  const format = useFormat();
  return (
    <Stack gap={0}>
      <Fact label={label}>{name}</Fact>
      <Fact label="Phone">{phone && <PhoneLink phone={phone} text={format.phone(phone)} name={name} />}</Fact>
    </Stack>
  );
}

/** Whether the driver knows. */
function Handover({ trip }: { trip: Trip }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const steps = [
    { name: progressNames.sent, at: trip.assignedAt },
    { name: progressNames.delivered, at: trip.deliveredAt },
    { name: progressNames.accepted, at: trip.acceptedAt },
  ];
  return (
    <Row gap={4} align="stretch" role="list" aria-label="Assignment">
      {steps.map(({ name, at }) => (
        <Stack key={name} role="listitem" gap={2} grow style={[styles.step, !!at && styles.done]}>
          <Text variant="label">{name}</Text>
          <Row gap={4}>
            <Icon icon={at ? Check : Ellipsis} tone={at ? 'green' : 'faint'} size={14} />
            <Text variant="small" tone={at ? 'ink' : 'faint'} grow>
              {at ? format.time(at) : 'Not yet'}
            </Text>
          </Row>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  part: { paddingHorizontal: 16, paddingVertical: 10 },
  step: { paddingTop: 6, borderTopWidth: 3, borderTopColor: colors.rule },
  done: { borderTopColor: colors.green },
}));
