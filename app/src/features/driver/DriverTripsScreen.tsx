import { agendaOf, type AgendaEntry } from '@cab/client/tracker/agenda';
import type { DriverView } from '@cab/client/tracker/view';
import { pointAt } from '@cab/core/map/frame';
import { dayOf } from '@cab/core/time/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { RouteMap } from '../../map/RouteMap';
import { useGo } from '../../navigation/go';
import { useCompany, useFormat } from '../../store/member';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Press } from '../../ui/Press';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Split } from '../../ui/Split';
import { driverStamps, Stamp } from '../../ui/Stamp';
import { EmptyState } from '../../ui/states';
import { useTheme } from '../../ui/theme';
import { useNow } from '../../ui/timing';
import { FirstSync } from './FirstSync';
import { useChecks } from './setup/CheckList';
import { RefusedTaps } from './status/RefusedTaps';
import { useDriverView, useTap, useTracker } from './tracking/hooks';
import { TripCard } from './trips/TripCard';
import { TripQuestion, type Question } from './trips/TripQuestion';

export function DriverTripsScreen(): ReactNode {
  const view = useDriverView();
  const go = useGo();
  return (
    <Screen
      title="Trips"
      scroll={false}
      width={useTheme().desk ? 'full' : 'form'}
      actions={
        view?.loaded && (
          <Press
            onPress={() => go.to('Status')}
            style={{ minHeight: 44, justifyContent: 'center', paddingHorizontal: 4 }}
          >
            <Stamp {...driverStamps[view.status]} />
          </Press>
        )
      }
    >
      {view?.loaded ? <Agenda view={view} /> : <FirstSync />}
    </Screen>
  );
}

function Agenda({ view }: { view: DriverView }): ReactNode {
  const go = useGo();
  const format = useFormat();
  const tracker = useTracker();
  const { timezone } = useCompany();
  const [question, setQuestion] = useState<Question>();
  const [unfolded, setUnfolded] = useState<(string | null)[]>([]);
  const today = dayOf(useNow() + view.clockOffsetMs, timezone);
  const items = useMemo(
    () => agendaOf(view.trips, { today, timezone, unfolded }),
    [view.trips, today, timezone, unfolded],
  );
  const shown = (items.find(({ main }) => main) ?? items[0])?.trip;

  const renderEntry = ({ trip, opensLater, main, folded }: AgendaEntry, index: number): ReactElement => (
    <Stack gap={8}>
      {opensLater && <Section title="After today" style={index > 0 && { marginTop: 12 }} />}
      <TripCard
        trip={trip}
        main={main}
        onAsk={setQuestion}
        onOpen={() => go.to('DriverTrip', { tripId: trip.id })}
      />
      {folded > 0 && (
        <Button
          label={`Show ${format.number(folded)} more of this series`}
          icon={Repeat}
          kind="quiet"
          size="small"
          onPress={() => setUnfolded([...unfolded, trip.seriesId])}
        />
      )}
    </Stack>
  );

  return (
    <>
      <Split
        list={
          <List
            source={{ items, refetch: tracker.syncNow }}
            keyOf={({ trip }) => trip.id}
            renderItem={renderEntry}
            header={<Notices view={view} />}
            empty={<NoTrips onDuty={view.status !== 'not_available'} />}
          />
        }
        detail={
          shown && (
            <RouteMap
              key={shown.id}
              trace={[]}
              pickup={pointAt(shown.pickupLat, shown.pickupLng)}
              drop={pointAt(shown.dropLat, shown.dropLng)}
            />
          )
        }
      />
      {question && <TripQuestion {...question} onClose={() => setQuestion(undefined)} />}
    </>
  );
}

function Notices({ view }: { view: DriverView }): ReactNode {
  const go = useGo();
  const wrong = useChecks().find(({ remedy }) => remedy);
  const trouble = view.tracks && view.status !== 'not_available' && wrong;
  if (!trouble && view.refusedTaps.length === 0) return null;
  return (
    <Stack gap={8} style={{ marginBottom: 16 }}>
      <RefusedTaps refused={view.refusedTaps} />
      {trouble && (
        <Banner
          title={trouble.title}
          action={<Button label="Check" kind="outline" size="small" onPress={() => go.to('Status')} />}
        />
      )}
    </Stack>
  );
}

function NoTrips({ onDuty }: { onDuty: boolean }): ReactNode {
  const tap = useTap();
  if (onDuty) {
    return (
      <EmptyState
        drawing="cab"
        title="No trips for now"
        body="You’ll get an alert as soon as the office assigns you one."
      />
    );
  }
  return (
    <>
      <EmptyState
        drawing="driver"
        title="You are off duty"
        body="Go on duty so that the office can see you and send you trips."
      />
      <Button label="Go on duty" size="large" onPress={() => tap({ type: 'status', status: 'available' })} />
    </>
  );
}
