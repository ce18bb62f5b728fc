import { OPEN_STATES, type Trip } from '@cab/core/trips/schema';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useGo } from '../../../navigation/go';
import { useFormat } from '../../../store/member';
import type { Pages } from '../../../store/read';
import { Docket, DocketRow } from '../../../ui/Docket';
import { Stack } from '../../../ui/layout';
import { List } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Stamp, unsentStamp } from '../../../ui/Stamp';
import { makeStyles, useTheme } from '../../../ui/theme';
import { TripItem } from '../TripItem';
import { useUnsentTrips, type UnsentBooking } from '../unsent-trips';
import { useKeepInSight } from './in-sight';

type Props = { source: Pages<Trip>; selectedId?: string; onOpen: (trip: Trip) => void; empty: ReactElement };

export function TripList({ source, selectedId, onOpen, empty }: Props): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const list = useRef<FlashListRef<Trip>>(null);
  const { bookings, changedIds } = useUnsentTrips();
  const waiting = bookings.filter(({ id }) => !source.items?.some((trip) => trip.id === id));
  const firstFinished = source.items?.findIndex(({ state }) => !OPEN_STATES.includes(state));
  useKeepInSight(list, source.items, selectedId);
  return (
    <List
      ref={list}
      source={source}
      look={desk ? 'bare' : 'slips'}
      keyOf={({ id }) => id}
      header={
        waiting.length > 0 ? (
          <Stack gap={desk ? 0 : 8} style={styles.waiting}>
            {waiting.map((booking) => (
              <UnsentTrip key={booking.id} booking={booking} />
            ))}
          </Stack>
        ) : undefined
      }
      empty={waiting.length > 0 ? <></> : empty}
      renderItem={(trip, index) => (
        <>
          {index > 0 && index === firstFinished && (
            <Section title="Finished, latest first" style={styles.heading} />
          )}
          <TripItem
            trip={trip}
            unsent={changedIds.has(trip.id)}
            selected={trip.id === selectedId}
            onOpen={onOpen}
          />
        </>
      )}
    />
  );
}

function UnsentTrip({ booking: { fields, typing, refused } }: { booking: UnsentBooking }): ReactNode {
  const format = useFormat();
  const go = useGo();
  const Shape = useTheme().desk ? DocketRow : Docket;
  return (
    <Shape
      time={format.time(fields.scheduledAt)}
      day={format.day(fields.scheduledAt)}
      pickup={fields.pickupText}
      drop={fields.dropText}
      customer={typing.name}
      detail={typing.driver}
      stamp={refused ? <Stamp label="Not booked" tone="red" /> : <Stamp {...unsentStamp} />}
      onPress={() => go.to('Unsent')}
    />
  );
}

const useStyles = makeStyles(({ desk }) => ({
  waiting: { marginBottom: desk ? 0 : 8 },
  heading: { paddingTop: 16, paddingBottom: 8, paddingLeft: desk ? 12 : 0 },
}));
