import { headingText, isStale, troublesOf } from '@cab/core/map/sighting';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import { getTrip } from '@cab/core/trips/endpoints';
import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useLiveDriver } from '../../store/fleet';
import { useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { PhoneLink } from '../../ui/PhoneLink';
import { Slip } from '../../ui/Slip';
import { driverStamps, Stamp } from '../../ui/Stamp';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useNow } from '../../ui/timing';
import { Readings } from './Readings';

type Props = { driverId: string; onClose: () => void; onOpenTrip?: (tripId: string) => void };

export function DriverCard({ driverId, onClose, onOpenTrip }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const go = useGo();
  const driver = useRead(getFleet, {}).data?.items.find(({ id }) => id === driverId);
  const trip = useRead(getTrip, driver?.startedTripId ? { params: { id: driver.startedTripId } } : null).data;
  const openTrip = onOpenTrip ?? ((tripId: string) => go.to('Trip', { tripId }));
  if (!driver) return null;
  return (
    <Slip ruled role="region" aria-label={driver.name} style={styles.card}>
      <Row style={styles.bar}>
        <Stack gap={0} grow>
          <Text variant="heading" numberOfLines={2}>
            {driver.name}
          </Text>
          {!!driver.carPlate && <Text variant="label">{driver.carPlate}</Text>}
        </Stack>
        <Stamp {...driverStamps[driver.status]} />
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <Sighting driver={driver} />
      {trip && (
        <ListRow
          title={`To ${trip.dropText}`}
          detail={`${trip.customerName} · from ${trip.pickupText}`}
          onPress={() => openTrip(trip.id)}
        />
      )}
      <Row wrap justify="space-between" gap={0} style={styles.bar}>
        <PhoneLink phone={driver.phone} text={format.phone(driver.phone)} name={driver.name} />
        <Button
          kind="quiet"
          size="small"
          icon={History}
          label="Replay day"
          onPress={() => go.to('Replay', { driverId })}
        />
      </Row>
    </Slip>
  );
}

function Sighting(props: { driver: FleetDriver }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const now = useNow(1000);
  const driver = useLiveDriver(props.driver);
  const { lastFixAt, lastPlace, lastSpeedKmh, lastHeadingDeg, batteryPct } = driver;
  return (
    <Stack gap={8} style={styles.sighting}>
      {troublesOf(driver).map(({ title, cause, stopsTracking }) => (
        <Banner key={cause} title={title} body={cause} tone={stopsTracking ? 'red' : 'amber'} />
      ))}
      <Stack gap={0}>
        {!!lastPlace && <Text numberOfLines={2}>{lastPlace}</Text>}
        <Text variant="small" tone={isStale(driver, now) ? 'amber' : 'faint'}>
          {lastFixAt ? `Updated ${format.ago(lastFixAt, now)}` : 'No position yet'}
        </Text>
      </Stack>
      <Readings
        values={{
          Speed: lastSpeedKmh === null ? null : format.speed(lastSpeedKmh),
          Heading: headingText(lastHeadingDeg),
          Battery: batteryPct === null ? null : `${batteryPct}%`,
        }}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderColor: colors.edge },
  bar: { paddingLeft: 16, paddingRight: 4, paddingVertical: 4 },
  sighting: { paddingHorizontal: 16, paddingVertical: 8 },
}));
