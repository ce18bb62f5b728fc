import { typedAmount } from '@cab/core/text/typed-amount';
import {
  CANCEL_REASONS,
  cancellation,
  cancelTrip,
  NO_SHOW,
  type SeriesScope,
} from '@cab/core/trips/endpoints';
import type { ReactNode } from 'react';
import { useForm } from '../../../forms/form';
import { FormDialog } from '../../../forms/FormDialog';
import { useCompany, useFormat } from '../../../store/member';
import { Chips } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { FareFields } from '../form/FareFields';
import { ScopeField } from '../form/SeriesFields';
import { useTripChange } from './change';
import type { ActionProps } from './props';

const reasons = CANCEL_REASONS.map((value) => ({ value, label: value }));

export function ReasonField(choice: {
  value: string;
  error?: string;
  onChange: (reason: string) => void;
}): ReactNode {
  return (
    <Field label="Reason" error={choice.error}>
      <Chips label="Reason" options={reasons} value={choice.value} onChange={choice.onChange} />
    </Field>
  );
}

export function CancelDialog(props: ActionProps): ReactNode {
  const { trip, onClose } = props;
  const { currency } = useCompany();
  const format = useFormat();
  const form = useForm({
    schema: cancellation,
    initial: {
      choice: trip.noShowAt ? NO_SHOW : '',
      details: '',
      fare: '',
      payment: trip.payment,
      scope: 'this' as SeriesScope,
    },
    toInput: ({ choice, details, fare, payment, scope }) => ({
      reason: [choice, details.trim()].filter(Boolean).join(': '),
      scope,
      ...(choice === NO_SHOW && { fee: typedAmount(fare, currency), payment }),
    }),
    fieldOf: { reason: 'details', fee: 'fare' },
    check: ({ choice, details }) => ({
      choice: choice || details.trim() ? undefined : 'Choose a reason, or write one.',
    }),
    ...useTripChange(cancelTrip, props, 'Cancel', 'Trip cancelled.'),
  });
  return (
    <FormDialog
      form={form}
      title={`Cancel trip ${trip.reference}?`}
      action="Cancel trip"
      danger
      onClose={onClose}
    >
      <Text tone="faint">
        {trip.customerName}, {format.dateTime(trip.scheduledAt)}.
        {trip.driverName && ` ${trip.driverName} will be told.`}
      </Text>
      <ReasonField {...form.choice('choice')} />
      {form.values.choice === NO_SHOW && <FareFields form={form} label="Fee" />}
      <TextField label="Details" placeholder="Optional" {...form.text('details')} />
      {!!trip.seriesId && <ScopeField {...form.choice('scope')} />}
    </FormDialog>
  );
}
