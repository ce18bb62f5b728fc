import { declineDetails, endDetails } from '@cab/core/duty/commands';
import { typedAmount } from '@cab/core/text/typed-amount';
import type { Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../../forms/form';
import { FormDialog } from '../../../forms/FormDialog';
import { useCompany } from '../../../store/member';
import { Chips } from '../../../ui/choices';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useToast } from '../../../ui/toast';
import { FareFields } from '../../trips/form/FareFields';
import { useSubmitTap } from '../tracking/hooks';

/** A tap that asks something first. The screen holds it, because a list reuses its rows for other trips. */
export type Question = { type: 'end' | 'decline'; trip: Trip };

type Props = { trip: Trip; onClose: () => void };

const DOUBLE_TAP_MS = 350;
const REASONS = ['Too far away', 'On another job', 'Off duty then', 'Car trouble'];

export function TripQuestion({ type, ...props }: Question & Props): ReactNode {
  return type === 'end' ? <EndDialog {...props} /> : <DeclineDialog {...props} />;
}

function EndDialog({ trip, onClose }: Props): ReactNode {
  const submit = useSubmitTap();
  const toast = useToast();
  const { currency } = useCompany();
  const initial = { fare: String(trip.fare ?? '').replace(/\.\d$/, '$&0'), payment: trip.payment };
  const form = useForm({
    schema: endDetails,
    initial,
    // Only what the driver changed is sent, so a fare that the office has corrected meanwhile stands.
    toInput: ({ fare, payment }) => ({
      fare: fare === initial.fare ? undefined : (typedAmount(fare, currency) ?? undefined),
      payment: payment === initial.payment ? undefined : (payment ?? undefined),
    }),
    submit: (details) => submit({ type: 'end', tripId: trip.id, ...details }),
    async onDone() {
      // The next trip's Start may lie under this button, so the dialog stays to take the second of two taps.
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      onClose();
      toast('Trip completed.');
    },
  });
  return (
    <FormDialog form={form} title="End this trip?" action="End trip" size="large" onClose={onClose}>
      <Text>
        {trip.customerName}, to {trip.dropText}. The fare is optional.
      </Text>
      <FareFields form={form} />
    </FormDialog>
  );
}

function DeclineDialog({ trip, onClose }: Props): ReactNode {
  const submit = useSubmitTap();
  const form = useForm({
    schema: declineDetails,
    initial: { reason: '' },
    submit: ({ reason }) => submit({ type: 'decline', tripId: trip.id, reason: reason || undefined }),
    onDone: onClose,
  });
  return (
    <FormDialog
      form={form}
      title="Can’t do this trip?"
      action="Tell the office"
      size="large"
      onClose={onClose}
    >
      <Chips
        label="Usual answers"
        options={REASONS.map((value) => ({ value, label: value }))}
        {...form.choice('reason')}
      />
      <TextField label="Reason (optional)" {...form.text('reason')} />
    </FormDialog>
  );
}
