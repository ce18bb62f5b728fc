import { pointAt } from '@cab/core/map/frame';
import { getFleet } from '@cab/core/tracking/endpoints';
import { getTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Plus from 'lucide-react-native/icons/plus';
import { use, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FleetMap } from '../../map/FleetMap';
import { useGo, useParams } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { InViewContext, useRead } from '../../store/read';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useNow } from '../../ui/timing';
import { DriverCard } from '../map/DriverCard';
import { useTripActions } from '../trips/actions/trip-actions';
import { useShortcuts } from '../trips/shortcuts';
import { AttentionPane } from './AttentionPane';
import { BookingPane, type Sketch } from './BookingPane';
import { DriversPane } from './DriversPane';
import { KeysDialog } from './KeysDialog';
import { SelectedTrip } from './SelectedTrip';
import { TripsPane } from './TripsPane';

/** A narrower window opens the form as a drawer. */
const ROOM_FOR_FORM = 1260;

function sketchOf(trip: Trip): Sketch {
  return {
    pickup: pointAt(trip.pickupLat, trip.pickupLng),
    drop: pointAt(trip.dropLat, trip.dropLng),
    driverId: trip.driverId,
  };
}

export function BoardScreen(): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const [{ tripId, driverId }, setParams] = useParams<'Board'>();
  const { act, dialog } = useTripActions();
  const booking = useRef<{ focus: () => void }>(null);
  const docked = useWindowDimensions().width >= ROOM_FOR_FORM;
  const [draft, setDraft] = useState<Sketch>();
  const [pressed, setPressed] = useState<Trip>();
  const [helping, setHelping] = useState(false);
  useDeskOnly();

  const trip =
    useRead(getTrip, tripId ? { params: { id: tripId } } : null).data ??
    (pressed?.id === tripId ? pressed : undefined);
  const driver = useRead(getFleet, driverId ? {} : null).data?.items.find(({ id }) => id === driverId);
  const shown: Partial<Sketch> = trip ? sketchOf(trip) : driverId ? { ...draft, driverId } : { ...draft };

  const selectTrip = useCallback(
    (selected: Trip) => {
      setPressed(selected);
      setParams({ tripId: selected.id, driverId: undefined });
    },
    [setParams],
  );
  const selectDriver = useCallback(
    (id?: string | null) => setParams({ tripId: undefined, driverId: id ?? undefined }),
    [setParams],
  );
  const selectNothing = (): void => selectDriver();
  const sketch = useCallback(
    (typed: Sketch | undefined) => {
      setDraft(typed);
      if (typed) selectDriver();
    },
    [selectDriver],
  );
  const book = (): void => (docked ? booking.current?.focus() : go.to('TripForm'));
  useShortcuts({ n: book, F2: book, '?': () => setHelping(true), Escape: selectNothing });

  return (
    <Screen
      title="Board"
      scroll={false}
      actions={
        <>
          <Clock />
          <Button
            label="Keys"
            icon={KeyboardIcon}
            shortcut="?"
            kind="quiet"
            onPress={() => setHelping(true)}
          />
          <Button
            label="New trip"
            icon={Plus}
            shortcut="N"
            kind={docked ? 'outline' : 'primary'}
            onPress={book}
          />
        </>
      }
    >
      <View style={styles.board}>
        <BookingPane ref={booking} hidden={!docked} onSketch={sketch} />
        <View style={styles.trips}>
          <AttentionPane selectedId={tripId} act={act} onSelect={selectTrip} />
          <TripsPane selectedId={tripId} onlyOf={driver} onSelect={selectTrip} />
          {trip && <SelectedTrip trip={trip} act={act} onClose={selectNothing} />}
          {!!driverId && (
            <DriverCard
              driverId={driverId}
              onClose={selectNothing}
              onOpenTrip={(id) => setParams({ tripId: id, driverId: undefined })}
            />
          )}
        </View>
        <View style={styles.fill}>
          <FleetMap
            selectedDriverId={shown.driverId}
            pickup={shown.pickup}
            drop={shown.drop}
            onSelect={selectDriver}
            instead={<></>}
          />
          <DriversPane selectedId={shown.driverId} onSelect={selectDriver} />
        </View>
      </View>
      {dialog}
      {helping && <KeysDialog onClose={() => setHelping(false)} />}
    </Screen>
  );
}

/** A phone has the same things on its Dashboard, Trips and Map. */
function useDeskOnly(): void {
  const go = useGo();
  const { desk } = useTheme();
  const inView = use(InViewContext);
  useEffect(() => {
    if (inView && !desk) go.to('Dashboard');
  }, [inView, desk, go]);
}

function Clock(): ReactNode {
  return (
    <Text variant="figure" size={18} style={{ marginRight: 8 }}>
      {useFormat().time(useNow(1000))}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  board: { flex: 1, flexDirection: 'row' },
  trips: { flex: 1.15, maxWidth: 680, borderRightWidth: 1, borderRightColor: colors.edge },
  fill: { flex: 1 },
}));
