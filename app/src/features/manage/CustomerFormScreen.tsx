import { customerFields, customers, type Customer } from '@cab/core/customers/schema';
import { phoneIn } from '@cab/core/text/phone';
import type { ReactNode } from 'react';
import { useForm } from '../../forms/form';
import { FormScreen } from '../../forms/FormScreen';
import { useCompany, useFormat } from '../../store/member';
import { TextField } from '../../ui/TextField';
import { Edited, useSaving } from './editing';

export function CustomerFormScreen(): ReactNode {
  return <Edited get={customers.get}>{(customer) => <CustomerForm customer={customer} />}</Edited>;
}

function CustomerForm({ customer }: { customer: Customer | undefined }): ReactNode {
  const { country } = useCompany();
  const format = useFormat();
  const before = { name: customer?.name ?? '', phone: customer ? format.phone(customer.phone) : '' };
  const form = useForm({
    schema: customerFields.extend({ phone: phoneIn(country) }),
    ...useSaving('Customer', customers, before),
  });
  return (
    <FormScreen form={form} title={customer ? 'Edit customer' : 'New customer'}>
      <TextField
        label="Name"
        {...form.text('name')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!customer}
      />
      <TextField
        label="Phone"
        hint="Start a foreign number with +."
        {...form.text('phone')}
        inputMode="tel"
        autoComplete="off"
      />
    </FormScreen>
  );
}
