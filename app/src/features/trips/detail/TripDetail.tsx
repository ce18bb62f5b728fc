import { getTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Docket } from '../../../ui/Docket';
import { Row, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Slip } from '../../../ui/Slip';
import { Loaded } from '../../../ui/states';
import { useTheme } from '../../../ui/theme';
import { useAttention } from '../../attention/attention';
import { isOffered, lookOf, useTripActions, type Act, type TripAction } from '../actions/trip-actions';
import { share } from '../form/FieldRow';
import { TripStamps } from '../TripItem';
import { useUnsentTrips } from '../unsent-trips';
import { Route } from './Route';
import { Timeline } from './Timeline';
import { TripFacts } from './TripFacts';

const EVERYDAY: TripAction[] = ['assign', 'edit', 'correct_fare', 'copy', 'return', 'cancel'];
const REPAIRS: TripAction[] = ['end', 'undo_start', 'record_done', 'rebook'];

type Props = {
  tripId: string;
  /** The list's own copy, which shows at once and while offline. */
  listed?: Trip;
  onClose?: () => void;
};

export function TripDetail({ tripId, listed, onClose }: Props): ReactNode {
  const read = useRead(getTrip, { params: { id: tripId } });
  const data = read.data ?? listed;
  const { act, dialog } = useTripActions();
  return (
    <Screen title={data ? `Trip ${data.reference}` : 'Trip'} onClose={onClose}>
      <Loaded read={{ ...read, data }}>
        {(trip) => (
          <>
            <Summary trip={trip} act={act} />
            <Row wrap align="flex-start" gap={20}>
              <Stack gap={20} style={share(320)}>
                <TripFacts trip={trip} />
                <Timeline tripId={trip.id} />
              </Stack>
              <Stack gap={20} style={share(320)}>
                <Route trip={trip} />
                <Repairs trip={trip} act={act} />
              </Stack>
            </Row>
          </>
        )}
      </Loaded>
      {dialog}
    </Screen>
  );
}

function Summary({ trip, act }: { trip: Trip; act: Act }): ReactNode {
  const format = useFormat();
  const { desk } = useTheme();
  const troubles = useAttention().data?.items.filter((row) => row.trip.id === trip.id);
  const { changedIds } = useUnsentTrips();
  return (
    <Stack>
      <Docket
        large
        time={format.time(trip.scheduledAt)}
        day={format.day(trip.scheduledAt)}
        pickup={trip.pickupText}
        drop={trip.dropText}
        stamp={<TripStamps trip={trip} unsent={changedIds.has(trip.id)} />}
      />
      <Row wrap>
        {EVERYDAY.filter((action) => isOffered(action, trip)).map((action) => (
          <Button
            key={action}
            {...lookOf(action, trip)}
            kind={action === 'assign' ? 'primary' : 'outline'}
            tone={action === 'cancel' ? 'red' : 'ink'}
            grow={!desk}
            onPress={() => act(action, trip)}
          />
        ))}
      </Row>
      {troubles?.map(({ key, sentence, urgent, remedies }) => (
        <Banner
          key={key}
          tone={urgent ? 'red' : 'amber'}
          title={sentence}
          action={
            remedies.includes('settle') && (
              <Button {...lookOf('settle', trip)} size="small" onPress={() => act('settle', trip)} />
            )
          }
        />
      ))}
    </Stack>
  );
}

function Repairs({ trip, act }: { trip: Trip; act: Act }): ReactNode {
  const offered = REPAIRS.filter((action) => isOffered(action, trip));
  if (offered.length === 0) return null;
  return (
    <Section title="If something went wrong">
      <Slip ruled>
        {offered.map((action) => {
          const { label, icon, when } = lookOf(action, trip);
          return (
            <ListRow key={action} icon={icon} title={label} detail={when} onPress={() => act(action, trip)} />
          );
        })}
      </Slip>
    </Section>
  );
}
