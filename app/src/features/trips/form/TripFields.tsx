import { customers } from '@cab/core/customers/schema';
import { officeMay } from '@cab/core/trips/office-actions';
import type { Trip } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormat } from '../../../store/member';
import { Fact } from '../../../ui/Fact';
import { Stack } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { useTheme } from '../../../ui/theme';
import { webProps, type KeyEvent } from '../../../ui/web-props';
import { crewOf } from '../TripItem';
import { AddressField } from './AddressField';
import { CallerFields } from './CallerFields';
import { DriverFields } from './DriverFields';
import { FareFields } from './FareFields';
import { FieldRow, share } from './FieldRow';
import { RecordField } from './RecordField';
import type { TripForm } from './trip-form';
import { WhenFields } from './WhenFields';

type Props = {
  form: TripForm;
  /** The trip being edited or rebooked. */
  trip?: Trip;
  keepsCustomer?: boolean;
  startAt?: 'phone' | 'time';
  /** What a series adds. */
  children?: ReactNode;
};

/** In the order of a call. Enter goes on to the next field that every booking needs, and in Notes it saves. */
export function TripFields({ form, trip, keepsCustomer, startAt, children }: Props): ReactNode {
  const format = useFormat();
  const { desk } = useTheme();

  const onKeyDownCapture = (event: KeyEvent): void => {
    if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    event.stopPropagation();
    // Leaving the field in use is what has its text looked up.
    form.focus('notes');
    form.submit();
  };
  const onNotesKey = (event: KeyEvent): void => {
    if (!desk || event.key !== 'Enter' || event.shiftKey) return;
    event.preventDefault();
    form.submit();
  };

  return (
    <Stack role="form" aria-label="Trip" gap={desk ? 10 : 16} {...webProps({ onKeyDownCapture })}>
      {keepsCustomer ? (
        <Fact label="Customer">{form.values.name}</Fact>
      ) : (
        <CallerFields form={form} isNew={!trip} autoFocus={startAt === 'phone'} />
      )}
      <AddressField form={form} kind="pickup" onNext={() => form.focus('drop')} />
      <AddressField form={form} kind="drop" onNext={() => form.focus('time')} />
      <WhenFields
        form={form}
        label="Time"
        autoFocus={startAt === 'time'}
        onNext={() => form.focus('driver')}
      />
      {!trip || keepsCustomer || officeMay('assign', trip.state) ? (
        <DriverFields form={form} trip={trip} onNext={desk ? () => form.focus('notes') : Keyboard.dismiss} />
      ) : (
        <Fact label="Driver">{crewOf(trip)}</Fact>
      )}
      <TextField
        label="Notes"
        {...form.text('notes')}
        multiline
        placeholder={desk ? 'For the driver. Enter saves the trip' : 'For the driver'}
        onSubmitEditing={undefined}
        {...webProps({ onKeyPress: onNotesKey })}
      />
      <Section title="Optional" />
      <FieldRow>
        <TextField
          label="Passengers"
          {...form.text('passengers')}
          figure
          inputMode="numeric"
          autoComplete="off"
          style={share(90)}
        />
        <TextField
          label="Flight"
          {...form.text('flightNumber')}
          figure
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={share(200)}
        />
      </FieldRow>
      <FareFields form={form} />
      <RecordField
        form={form}
        field="billTo"
        label="Bill to"
        placeholder="Another customer who pays"
        list={customers.list}
        describe={({ name, phone }) => ({ title: name, detail: format.phone(phone) })}
      />
      {children}
    </Stack>
  );
}
