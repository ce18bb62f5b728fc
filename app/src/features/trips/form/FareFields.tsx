import { payment, paymentNames, type Payment } from '@cab/core/trips/schema';
import type { ReactNode } from 'react';
import type { Form } from '../../../forms/form';
import { useCompany } from '../../../store/member';
import { Segmented } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { TextField } from '../../../ui/TextField';
import { FieldRow, share } from './FieldRow';

const payments = payment.options.map((value) => ({ value, label: paymentNames[value] }));

type Props = {
  form: Pick<Form<{ fare: string; payment: Payment | null }>, 'values' | 'set' | 'text'>;
  label?: string;
  autoFocus?: boolean;
};

export function FareFields({ form, label = 'Fare', autoFocus }: Props): ReactNode {
  const { currency } = useCompany();
  const chosen = form.values.payment;
  return (
    <FieldRow>
      <TextField
        label={`${label} (${currency})`}
        {...form.text('fare')}
        figure
        inputMode="decimal"
        autoComplete="off"
        autoFocus={autoFocus}
        selectTextOnFocus
        style={share(90)}
      />
      <Field label="Payment" style={share(200)}>
        <Segmented
          label="Payment"
          options={payments}
          value={chosen}
          onChange={(pressed) => form.set({ payment: pressed === chosen ? null : pressed })}
        />
      </Field>
    </FieldRow>
  );
}
