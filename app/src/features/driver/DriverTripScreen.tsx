import { getTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { useState, type ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { isGone } from '../../store/api';
import { useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { EmptyState, Loaded } from '../../ui/states';
import { Route } from '../trips/detail/Route';
import { RefusedTaps } from './status/RefusedTaps';
import { useDriverView } from './tracking/hooks';
import { fareOf } from './trips/particulars';
import { TripCard } from './trips/TripCard';
import { TripDocket } from './trips/TripDocket';
import { TripQuestion, type Question } from './trips/TripQuestion';

export function DriverTripScreen(): ReactNode {
  const [{ tripId }] = useParams<'DriverTrip'>();
  return <DriverTrip tripId={tripId} />;
}

export function DriverTrip({ tripId, onClose }: { tripId: string; onClose?: () => void }): ReactNode {
  const go = useGo();
  const view = useDriverView();
  const [question, setQuestion] = useState<Question>();
  const open = view?.trips.find(({ id }) => id === tripId);
  // The server doesn't know yet of an End that waits here.
  const local = open ?? view?.ended.find(({ id }) => id === tripId);
  const read = useRead(getTrip, local ? null : { params: { id: tripId } });

  return (
    <Screen title="Trip" width={onClose ? 'page' : 'form'} onClose={onClose}>
      {view && (
        <RefusedTaps
          refused={view.refusedTaps.filter(({ tap }) => 'tripId' in tap && tap.tripId === tripId)}
        />
      )}
      {!local && isGone(read.error) ? (
        <EmptyState
          title="This trip is no longer assigned to you"
          body="The office has taken it back, or given it to another driver."
        >
          <Button label="Go to your trips" kind="outline" onPress={() => go.to('DriverTrips')} />
        </EmptyState>
      ) : (
        <Loaded read={{ ...read, data: local ?? read.data }}>
          {(trip) => (
            <>
              {open ? <TripCard trip={open} main onAsk={setQuestion} /> : <TripDocket trip={trip} large />}
              {(open ?? !local) && <Route trip={trip} />}
              {!open && <Record trip={trip} />}
            </>
          )}
        </Loaded>
      )}
      {question && <TripQuestion {...question} onClose={() => setQuestion(undefined)} />}
    </Screen>
  );
}

function Record({ trip }: { trip: Trip }): ReactNode {
  const format = useFormat();
  const when = (at: string | null): string | null => at && format.dateTime(at);
  return (
    <Section title="Details">
      <Slip>
        <Fact label="Started">{when(trip.startedAt)}</Fact>
        <Fact label="Ended">{when(trip.endedAt)}</Fact>
        <Fact label="Cancelled">{when(trip.cancelledAt)}</Fact>
        <Fact label="Reason">{trip.cancelReason}</Fact>
        <Fact label={trip.state === 'cancelled' ? 'Fee' : 'Fare'} figure>
          {fareOf(trip, format)}
        </Fact>
        <Fact label="Car" figure>
          {trip.carPlate}
        </Fact>
        <Fact label="Phone" figure>
          {format.phone(trip.customerPhone)}
        </Fact>
        <Fact label="Notes">{trip.notes}</Fact>
      </Slip>
    </Section>
  );
}
