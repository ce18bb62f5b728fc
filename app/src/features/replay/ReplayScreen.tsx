import { day } from '@cab/core/api/fields';
import { drivers } from '@cab/core/fleet/drivers';
import { pointAt } from '@cab/core/map/frame';
import { addDays, dayOf } from '@cab/core/time/calendar';
import { listDriverPoints, listTripPoints } from '@cab/core/tracking/endpoints';
import { getTrip } from '@cab/core/trips/endpoints';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useCompany } from '../../store/member';
import { useRead } from '../../store/read';
import { Button, IconButton } from '../../ui/Button';
import { DateField } from '../../ui/date-fields';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loaded } from '../../ui/states';
import { useNow } from '../../ui/timing';
import { Player } from './Player';

export function ReplayScreen(): ReactNode {
  const go = useGo();
  const [{ tripId, driverId }] = useParams<'Replay'>();
  if (tripId) return <TripReplay id={tripId} />;
  if (driverId) return <DayReplay id={driverId} />;
  return (
    <Screen title="Replay">
      <EmptyState drawing="map" title="Nothing to replay" body="Open a trip, or pick a driver on the map.">
        <Button label="Go to the map" kind="outline" onPress={() => go.to('Map')} />
      </EmptyState>
    </Screen>
  );
}

function TripReplay({ id }: { id: string }): ReactNode {
  const trip = useRead(getTrip, { params: { id } }).data;
  const points = useRead(listTripPoints, { params: { id } });
  return (
    <Screen
      title="Replay"
      subtitle={[trip?.reference, trip?.driverName].filter(Boolean).join(' · ')}
      scroll={false}
    >
      <Loaded read={points}>
        {({ items }) =>
          items.length > 0 ? (
            <Player
              key={id}
              points={items}
              pickup={pointAt(trip?.pickupLat, trip?.pickupLng)}
              drop={pointAt(trip?.dropLat, trip?.dropLng)}
            />
          ) : (
            <EmptyState
              drawing="map"
              title="No route for this trip"
              body="The route shows once the driver has started the trip and their phone has sent it."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

function DayReplay({ id }: { id: string }): ReactNode {
  const go = useGo();
  const [params, setParams] = useParams<'Replay'>();
  const today = dayOf(useNow(), useCompany().timezone);
  const date = day.safeParse(params.date).data ?? today;
  const driver = useRead(drivers.get, { params: { id } }).data;
  const points = useRead(listDriverPoints, { params: { id }, query: { date } });
  const show = (picked: string): void => setParams({ date: picked });
  const days = (
    <Row style={{ maxWidth: 360 }}>
      <IconButton
        kind="outline"
        icon={ChevronLeft}
        label="Day before"
        onPress={() => show(addDays(date, -1))}
      />
      <DateField hideLabel label="Day" value={date} onChange={show} style={{ flex: 1 }} />
      <IconButton
        kind="outline"
        icon={ChevronRight}
        label="Day after"
        disabled={date >= today}
        onPress={() => show(addDays(date, 1))}
      />
    </Row>
  );
  return (
    <Screen title="Replay" subtitle={driver?.name} toolbar={days} scroll={false}>
      <Loaded read={points}>
        {({ items }) =>
          items.length > 0 ? (
            <Player key={id + date} points={items} onOpenTrip={(tripId) => go.to('Trip', { tripId })} />
          ) : (
            <EmptyState
              drawing="map"
              title="No route on this day"
              body="A driver is tracked only while on duty. Try another day."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
