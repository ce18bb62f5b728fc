import { rebookTrip } from '@cab/core/trips/repairs';
import type { Trip } from '@cab/core/trips/schema';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../../forms/FormScreen';
import { useCompany } from '../../../store/member';
import { useOutcomeToast, useWrite } from '../../../store/write';
import { Text } from '../../../ui/Text';
import { ReasonField } from '../actions/CancelDialog';
import { useTripForm } from './trip-form';
import { TripFields } from './TripFields';
import { copyOf, type Values } from './values';

export function RebookForm({
  trip,
  typing,
  onDone,
}: {
  trip: Trip;
  typing?: Partial<Values>;
  onDone: () => void;
}): ReactNode {
  const company = useCompany();
  const tell = useOutcomeToast();
  const [send] = useWrite(rebookTrip);
  const [reason, setReason] = useState('Breakdown');
  const form = useTripForm(
    { ...copyOf(trip, company), ...typing },
    {
      submit({ customerId, customer, repeat, ...fields }, { clientId, values }) {
        const unsent = {
          title: `Rebook trip ${trip.reference}`,
          form: 'TripForm',
          params: { rebookOf: trip.id },
          typing: values,
        } as const;
        return send({ params: { id: trip.id }, body: { ...fields, reason } }, { clientId, unsent });
      },
      onDone(outcome) {
        tell(outcome, outcome.status === 'saved' ? `Rebooked as trip ${outcome.data.reference}.` : undefined);
        onDone();
      },
    },
  );
  return (
    <FormScreen form={form} title={`Rebook trip ${trip.reference}`} action="Cancel and rebook">
      <Text tone="faint">
        This trip is cancelled, and the one below takes its place. Set the pickup to where the customer is
        now.
      </Text>
      <ReasonField value={reason} onChange={setReason} />
      <TripFields form={form} trip={trip} keepsCustomer />
    </FormScreen>
  );
}
