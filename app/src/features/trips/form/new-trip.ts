import { createTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { useFormat } from '../../../store/member';
import { useOutcomeToast, useWrite } from '../../../store/write';
import { useTripForm, type TripForm } from './trip-form';
import type { Values } from './values';

/** `onBooked` gets no trip when the booking has to wait in the outbox. */
export function useNewTripForm(initial: Values, onBooked: (trip?: Trip) => void): TripForm {
  const format = useFormat();
  const tell = useOutcomeToast();
  const [send] = useWrite(createTrip);
  return useTripForm(initial, {
    submit: (body, { clientId, values }) =>
      send(
        { body },
        { clientId, unsent: { title: `Book a trip for ${values.name}`, form: 'TripForm', typing: values } },
      ),
    onDone(outcome) {
      const trip = outcome.status === 'saved' ? outcome.data : undefined;
      const summary = trip && [
        trip.customerName,
        format.dateTime(trip.scheduledAt),
        trip.driverName ?? 'no driver yet',
      ];
      tell(outcome, `${trip?.seriesId ? 'Series' : 'Trip'} booked: ${summary?.join(', ')}.`);
      onBooked(trip);
    },
  });
}
