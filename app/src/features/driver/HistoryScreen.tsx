import { listTrips } from '@cab/core/trips/endpoints';
import { FINAL_STATES, type Trip } from '@cab/core/trips/schema';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { usePages } from '../../store/read';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Split } from '../../ui/Split';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useDebounced } from '../../ui/timing';
import { DriverTrip } from './DriverTripScreen';
import { useDriverView } from './tracking/hooks';
import { TripDocket } from './trips/TripDocket';

export function HistoryScreen(): ReactNode {
  const go = useGo();
  const format = useFormat();
  const { desk } = useTheme();
  const [params, setParams] = useParams<'History'>();
  const [typed, setTyped] = useState(params.q ?? '');
  const q = useDebounced(typed.trim()) || undefined;
  const pages = usePages(listTrips, { state: [...FINAL_STATES], by: 'finished', order: 'desc', q });
  const ended = useDriverView()?.ended ?? [];
  const isUnsent = ({ id }: Trip): boolean => ended.some((trip) => trip.id === id);
  const items =
    q || ended.length === 0
      ? pages.items
      : [...ended, ...(pages.items ?? []).filter((trip) => !isUnsent(trip))];

  const search = (text: string): void => {
    setTyped(text);
    setParams({ q: text || undefined });
  };
  const renderTrip = (trip: Trip): ReactElement => {
    const distance = trip.state === 'completed' && !isUnsent(trip) && format.distance(trip.distanceKm);
    return (
      <TripDocket
        trip={trip}
        figures={[distance, trip.fare !== null && format.money(trip.fare)].filter(Boolean).join(' · ')}
        selected={desk && trip.id === params.tripId}
        onPress={() => (desk ? setParams({ tripId: trip.id }) : go.to('DriverTrip', { tripId: trip.id }))}
      />
    );
  };

  return (
    <Screen
      title="History"
      scroll={false}
      width={desk ? 'full' : 'form'}
      toolbar={
        <SearchField
          label="Search your trips"
          placeholder="Name, address or reference"
          value={typed}
          onChangeText={search}
          style={desk && { maxWidth: 420 }}
        />
      }
    >
      <Split
        list={
          <List
            source={{ ...pages, items }}
            keyOf={({ id }) => id}
            renderItem={renderTrip}
            empty={
              q ? (
                <EmptyState
                  drawing="search"
                  title="No trip matches"
                  body="Try a customer’s name, a street or a trip’s reference."
                />
              ) : (
                <EmptyState
                  title="No past trips yet"
                  body="Each trip that you end appears here, with its route and distance."
                />
              )
            }
          />
        }
        detail={
          params.tripId ? (
            <DriverTrip tripId={params.tripId} onClose={() => setParams({ tripId: undefined })} />
          ) : (
            !!items?.length && <EmptyState drawing="map" title="Pick a trip to see its route" />
          )
        }
      />
    </Screen>
  );
}
