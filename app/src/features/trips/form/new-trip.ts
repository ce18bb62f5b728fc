import { createTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { checkAssignment } from '@cab/core/trips/suggestions';
import { useGo } from '../../../navigation/go';
import { useFormat } from '../../../store/member';
import { useOutcomeToast, useWrite } from '../../../store/write';
import { useToast } from '../../../ui/toast';
import { plannedTrip } from '../suggestions';
import { useFind } from './lookup';
import { useTripForm, type TripForm } from './trip-form';
import type { Values } from './values';

export function useNewTripForm(initial: Values, onBooked: () => void): TripForm {
  const format = useFormat();
  const tell = useOutcomeToast();
  const [send] = useWrite(createTrip);
  const toast = useToast();
  const find = useFind();
  const go = useGo();

  // Another desk may have taken the same driver in the same moment, which no warning in the form could know.
  const report = async (trip: Trip): Promise<void> => {
    const { id, driverId, carId } = trip;
    const summary = [
      trip.customerName,
      format.dateTime(trip.scheduledAt),
      trip.driverName ?? 'no driver yet',
    ];
    const booked = `${trip.seriesId ? 'Series' : 'Trip'} booked: ${summary.join(', ')}.`;
    toast(booked);
    if (!driverId) return;
    const warnings = await find(checkAssignment, {
      query: { ...plannedTrip(trip, id), driverId, carId: carId ?? undefined },
    });
    const clash = warnings?.find(({ tripId }) => tripId !== null);
    if (clash)
      toast(`${booked} ${clash.message}`, {
        tone: 'amber',
        action: { label: 'Open', onPress: () => go.to('Trip', { tripId: id }) },
      });
  };

  return useTripForm(initial, {
    submit: (body, { clientId, values }) =>
      send(
        { body },
        { clientId, unsent: { title: `Book a trip for ${values.name}`, form: 'TripForm', typing: values } },
      ),
    onDone(outcome) {
      if (outcome.status === 'saved') void report(outcome.data);
      else tell(outcome);
      onBooked();
    },
  });
}
