import type { FleetDriver } from '@cab/core/tracking/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';
import { Chips } from '../../ui/choices';
import { EmptyState } from '../../ui/states';
import { SearchField } from '../../ui/TextField';
import { makeStyles } from '../../ui/theme';
import { useDebounced } from '../../ui/timing';
import { useTripList, type Filters } from '../trips/list/trip-list';
import { TripList } from '../trips/list/TripList';
import { steppingKeys, useShortcuts } from '../trips/shortcuts';
import { Pane } from './Pane';

const views = [
  { value: 'open', label: 'Open' },
  { value: 'waiting', label: 'To start' },
  { value: 'unassigned', label: 'Unassigned' },
  { value: 'started', label: 'Started' },
] as const;

type Props = { selectedId?: string; onlyOf?: FleetDriver; onSelect: (trip: Trip) => void };

/** The open trips. A search looks through all of them, finished ones too. */
export function TripsPane({ selectedId, onlyOf, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const search = useRef<TextInputInstance>(null);
  const [state, setState] = useState<Filters['state']>('open');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const trips = useTripList(q ? { q } : { state, driverId: onlyOf?.id });
  useShortcuts({ '/': () => search.current?.focus(), ...steppingKeys(trips.items, selectedId, onSelect) });

  const empty = q ? (
    <EmptyState
      drawing="search"
      title="No trips match"
      body="Search by name, number, address or reference."
    />
  ) : (
    <EmptyState
      title={onlyOf ? `${onlyOf.name} has no ${state} trips` : `No ${state} trips`}
      body="Press N to book one."
    />
  );
  return (
    <Pane
      title="Trips"
      style={styles.pane}
      action={
        <Chips
          label="State"
          options={views}
          value={q ? null : state}
          onChange={(view) => {
            setState(view);
            setTyped('');
          }}
        />
      }
    >
      <SearchField
        ref={search}
        label="Search all trips"
        placeholder={onlyOf ? `Only ${onlyOf.name}’s. Search all trips` : 'Search all trips'}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => search.current?.blur()}
        style={styles.search}
      />
      <TripList source={trips} selectedId={selectedId} onOpen={onSelect} empty={empty} />
    </Pane>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: { flex: 1, borderTopWidth: 1, borderTopColor: colors.edge },
  search: { paddingHorizontal: 12, paddingVertical: 6, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
