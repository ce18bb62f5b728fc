import { listTrips } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';
import { useGo, useParams } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { Rule, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Split } from '../../ui/Split';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { useDebounced } from '../../ui/timing';
import { ExportButton } from '../exports/ExportButton';
import { TripDetail } from './detail/TripDetail';
import { useTripList, type Filters } from './list/trip-list';
import { TripFilterBar } from './list/TripFilterBar';
import { TripList } from './list/TripList';
import { steppingKeys, useShortcuts } from './shortcuts';
import { useFleetForOffline } from './suggestions';

/** The search box's text, which reaches the URL once typing pauses, and follows the URL when a link sets it. */
function useSearchText(): [string, (text: string) => void] {
  const [{ q = '' }, setParams] = useParams<'Trips'>();
  const [typed, setTyped] = useState<string>();
  const settled = useDebounced(typed);
  useEffect(() => {
    if (settled !== undefined) setParams({ q: settled || undefined });
  }, [settled, setParams]);
  if (typed === q && settled === typed) setTyped(undefined);
  return [typed ?? q, setTyped];
}

export function TripsScreen(): ReactNode {
  const [{ tripId, by, state, from, to, q, driverId, customerId, payerId, seriesId, fare }, setParams] =
    useParams<'Trips'>();
  const { desk, gutter } = useTheme();
  const go = useGo();
  const search = useRef<TextInputInstance>(null);
  const [text, setText] = useSearchText();
  const filters: Filters = {
    state,
    from,
    to,
    q,
    driverId,
    customerId,
    payerId,
    seriesId,
    fare,
    by: by === 'finished' ? by : undefined,
  };
  const trips = useTripList(filters);
  useFleetForOffline();

  const book = (): void => go.to('TripForm', { customerId });
  const open = useCallback(
    ({ id }: Trip) => (desk ? setParams({ tripId: id }) : go.to('Trip', { tripId: id })),
    [desk, go, setParams],
  );
  useShortcuts({ n: book, '/': () => search.current?.focus(), ...steppingKeys(trips.items, tripId, open) });

  const newTrip = <Button label="New trip" icon={Plus} shortcut="N" onPress={book} />;
  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      drawing="search"
      title="No trips match"
      body="Search by name, number, address or reference, or lift the filters."
    >
      <Button label="Show all trips" kind="outline" onPress={() => go.to('Trips', {})} />
    </EmptyState>
  ) : (
    <EmptyState
      title="No trips yet"
      body="Book the first one with New trip, or bring your bookings in from a spreadsheet."
    >
      <Button label="Import bookings" kind="outline" onPress={() => go.to('Import', { kind: 'trips' })} />
    </EmptyState>
  );

  return (
    <Screen
      title="Trips"
      scroll={false}
      footer={!desk && newTrip}
      actions={
        <>
          <ExportButton list={listTrips} input={{ query: { ...filters, state } }} name="trips" />
          {desk && newTrip}
        </>
      }
    >
      <Split
        listWidth={560}
        list={
          <>
            <Stack gap={8} style={{ paddingHorizontal: gutter, paddingVertical: 12 }}>
              <TripFilterBar
                search={
                  <SearchField
                    ref={search}
                    label="Search trips"
                    value={text}
                    onChangeText={setText}
                    style={{ flex: 1 }}
                  />
                }
              />
            </Stack>
            <Rule />
            <TripList source={trips} selectedId={desk ? tripId : undefined} onOpen={open} empty={empty} />
          </>
        }
        detail={
          tripId ? (
            <TripDetail
              tripId={tripId}
              listed={trips.items?.find(({ id }) => id === tripId)}
              onClose={() => setParams({ tripId: undefined })}
            />
          ) : (
            !!trips.items?.length && (
              <Stack grow justify="center">
                <EmptyState
                  title="Pick a trip"
                  body="Its timeline and route show here. The arrow keys go through the list."
                />
              </Stack>
            )
          )
        }
      />
    </Screen>
  );
}
