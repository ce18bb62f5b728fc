import { customers } from '@cab/core/customers/schema';
import { drivers } from '@cab/core/fleet/drivers';
import { typedAmount } from '@cab/core/text/typed-amount';
import { MINUTE, toInstant } from '@cab/core/time/calendar';
import { readTypedTime, type TimeReading, type TypedTime } from '@cab/core/time/typed-time';
import { getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { endForDriver, recordAsDone, settleConflict } from '@cab/core/trips/repairs';
import type { Payment, Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { useForm } from '../../../forms/form';
import { FormDialog } from '../../../forms/FormDialog';
import { typedInteger } from '../../../forms/numbers';
import { picked, RecordPicker } from '../../../forms/RecordPicker';
import { useCompany, useFormat } from '../../../store/member';
import { useRead } from '../../../store/read';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { ChangedMeanwhile } from '../ChangedMeanwhile';
import { FareFields } from '../form/FareFields';
import { fareText, typedTimeOf } from '../form/values';
import { WhenFields } from '../form/WhenFields';
import { useTripChange } from './change';
import type { ActionProps } from './props';

const NOW: TypedTime = { time: '', day: '', pass: null };
const LONGEST_MINUTES = 9999;

function takingsOf(trip: Trip): { fare: string; payment: Payment | null } {
  return { fare: fareText(trip), payment: trip.payment };
}

function readPast(typed: TypedTime, zone: string): TimeReading {
  return readTypedTime(typed, zone, Date.now(), 'behind');
}

export function EndDialog(props: ActionProps): ReactNode {
  const { trip, onClose } = props;
  const { currency, timezone } = useCompany();
  const form = useForm({
    schema: endForDriver.body,
    initial: { ...NOW, ...takingsOf(trip) },
    toInput: ({ fare, payment, ...when }) => ({
      endedAt: when.time.trim() ? readPast(when, timezone).instant : undefined,
      fare: typedAmount(fare, currency),
      payment,
    }),
    fieldOf: { endedAt: 'time' },
    check: (when) => ({ time: readPast(when, timezone).error }),
    ...useTripChange(endForDriver, props, 'End', 'Trip ended.'),
  });
  return (
    <FormDialog form={form} title={`End trip ${trip.reference}`} action="End trip" onClose={onClose}>
      <Text tone="faint">
        The trip is completed for {trip.driverName}, and the timeline says that you ended it.
      </Text>
      <WhenFields form={form} label="Ended at" leaning="behind" onNext={form.submit} />
      <FareFields form={form} />
    </FormDialog>
  );
}

export function RecordDoneDialog(props: ActionProps): ReactNode {
  const { trip, onClose } = props;
  const { currency, timezone } = useCompany();
  const form = useForm({
    schema: recordAsDone.body,
    initial: {
      ...typedTimeOf(trip.scheduledAt, timezone),
      ...takingsOf(trip),
      minutes: '',
      driverId: picked(trip.driverId, trip.driverName),
    },
    toInput({ fare, payment, minutes, driverId, ...when }) {
      const startedAt = readPast(when, timezone).instant;
      const took = typedInteger(minutes);
      const endedAt =
        startedAt && took <= LONGEST_MINUTES ? toInstant(Date.parse(startedAt) + took * MINUTE) : undefined;
      return { startedAt, endedAt, driverId: driverId?.id, fare: typedAmount(fare, currency), payment };
    },
    fieldOf: { startedAt: 'time', endedAt: 'minutes' },
    check: (values) => ({
      time: readPast(values, timezone).error,
      minutes:
        typedInteger(values.minutes) <= LONGEST_MINUTES ? undefined : 'Enter how many minutes the trip took.',
      driverId: values.driverId ? undefined : 'Pick the driver who drove it.',
    }),
    ...useTripChange(recordAsDone, props, 'Record as done', 'Recorded as done.'),
  });
  return (
    <FormDialog
      form={form}
      title={`Record trip ${trip.reference} as done`}
      action="Record as done"
      onClose={onClose}
    >
      <Text tone="faint">For a trip that was driven, but never started in the app.</Text>
      <WhenFields form={form} label="Started at" leaning="behind" onNext={() => form.focus('minutes')} />
      <TextField
        label="Minutes it took"
        {...form.text('minutes')}
        figure
        inputMode="numeric"
        autoComplete="off"
      />
      {!trip.driverId && (
        <RecordPicker
          label="Driver"
          {...form.choice('driverId')}
          list={drivers.list}
          describe={({ name }) => ({ title: name })}
        />
      )}
      <FareFields form={form} />
    </FormDialog>
  );
}

export function FareDialog(props: ActionProps): ReactNode {
  const { trip: opened, onClose } = props;
  const { currency } = useCompany();
  const format = useFormat();
  const trip = useRead(getTrip, { params: { id: opened.id } }).data ?? opened;
  const noun = trip.state === 'cancelled' ? 'Fee' : 'Fare';
  const form = useForm({
    schema: updateTrip.body,
    initial: { ...takingsOf(opened), billToId: picked(opened.billToId, opened.billToName) },
    toInput(values) {
      const typed = {
        fare: typedAmount(values.fare, currency),
        payment: values.payment,
        billToId: values.billToId?.id ?? null,
      };
      const edits = Object.entries(typed).filter(
        ([field, value]) => value !== opened[field as keyof typeof typed],
      );
      return { ...Object.fromEntries(edits), version: trip.version };
    },
    ...useTripChange(updateTrip, props, `Correct the ${noun.toLowerCase()} of`, `${noun} corrected.`),
  });
  return (
    <FormDialog form={form} title={`${noun} of trip ${trip.reference}`} onClose={onClose}>
      <FareFields form={form} label={noun} autoFocus />
      <RecordPicker
        label="Bill to"
        placeholder="Another customer who pays"
        {...form.choice('billToId')}
        list={customers.list}
        describe={({ name, phone }) => ({ title: name, detail: format.phone(phone) })}
      />
      {!form.submitting && <ChangedMeanwhile before={opened} after={trip} />}
    </FormDialog>
  );
}

export function SettleDialog(props: ActionProps): ReactNode {
  const form = useForm({
    schema: settleConflict.body,
    initial: { reason: '' },
    ...useTripChange(settleConflict, props, 'Settle', 'Conflict settled.'),
  });
  return (
    <FormDialog
      form={form}
      title={`Settle trip ${props.trip.reference}`}
      action="Mark as settled"
      onClose={props.onClose}
    >
      <Text tone="faint">
        A driver who was offline worked this trip after the office had changed it. The office’s change stands.
        Check with the driver what happened.
      </Text>
      <TextField
        label="What was agreed"
        placeholder="Optional. It goes on the timeline"
        {...form.text('reason')}
      />
    </FormDialog>
  );
}
