import { customers, type Customer } from '@cab/core/customers/schema';
import { readPhone } from '@cab/core/text/phone';
import type { ReactNode } from 'react';
import { useCompany, useFormat } from '../../../store/member';
import { Combobox, type Suggestion } from '../../../ui/Combobox';
import { useTheme } from '../../../ui/theme';
import { FieldRow, share } from './FieldRow';
import { useLookup } from './lookup';
import { RecentTrips, REUSE_KEYS, reuseRecent } from './RecentTrips';
import { useSearchField } from './search-field';
import type { TripForm } from './trip-form';
import { callerValues } from './values';

const MOST_CALLERS = 6;

/** Either field finds a known caller. What matches nobody is a new customer. */
export function CallerFields({
  form,
  isNew,
  autoFocus,
}: {
  form: TripForm;
  isNew: boolean;
  autoFocus: boolean;
}): ReactNode {
  const company = useCompany();
  const format = useFormat();
  const { desk } = useTheme();
  const { values } = form;

  const phone = useSearchField(form, 'phone', async (find, typed) => {
    const number = readPhone(typed.phone, company.country);
    if (!number || typed.name) return null;
    const found = await find(customers.list, { query: { q: number, limit: MOST_CALLERS } });
    const [caller, another] = found?.filter((customer) => customer.phone === number) ?? [];
    return caller && !another ? callerValues(caller, company) : null;
  });
  const name = useSearchField(form, 'name');

  // A hotel's guests share its number, so an empty Name offers everyone who has it.
  const q = phone.focused ? phone.sought : name.focused && !form.completing && (name.sought || phone.sought);
  const found = useLookup(
    customers.list,
    q && q.length > 1 ? { query: { q, limit: MOST_CALLERS } } : null,
    100,
  );
  const options = found.items.map((customer): Suggestion & Customer => ({
    ...customer,
    key: customer.id,
    title: customer.name,
    detail: format.phone(customer.phone),
  }));
  const number = readPhone(values.phone, company.country);
  // Enter must not choose among several people, or take a longer number that holds the typed one.
  const certain = options.length === 1 && (!number || options[0]?.phone === number);

  return (
    <>
      <FieldRow>
        <Combobox
          label="Phone"
          {...phone.props}
          placeholder={desk ? 'Number or name' : undefined}
          inputMode={desk ? 'text' : 'tel'}
          enterKeyHint="next"
          autoFocus={autoFocus}
          style={share(140)}
          options={options}
          autoHighlight={certain && !values.name}
          onBlur={() => {
            phone.props.onBlur();
            if (/^\D+$/.test(values.phone) && !values.name) form.set({ phone: '', name: values.phone });
          }}
          onChangeText={(text) =>
            form.set({ phone: text, ...(values.customerId && { customerId: null, name: '' }) })
          }
          onPick={(caller) => {
            // In this order, because leaving the field moves a name that was typed in it.
            form.focus('name');
            form.set(callerValues(caller, company));
          }}
          onSubmitEditing={() => form.focus('name')}
        />
        <Combobox
          label="Name"
          {...name.props}
          autoCapitalize="words"
          enterKeyHint="next"
          style={share(140)}
          options={options}
          autoHighlight={certain && !values.phone}
          placeholder={
            number && !found.loading && !form.completing && options.length === 0 ? 'New customer' : undefined
          }
          onKeyPress={(event) => {
            const index = REUSE_KEYS.indexOf(event.nativeEvent.key);
            const known = values.customerId !== null || (form.completing && values.name === '');
            if (!desk || !isNew || index < 0 || !known) return;
            event.preventDefault();
            reuseRecent(form, index);
          }}
          onPick={(caller) => form.set(callerValues(caller, company))}
          onSubmitEditing={() => form.focus(values.name && !values.phone ? 'phone' : 'pickup')}
        />
      </FieldRow>
      {isNew && values.customerId && !values.pickupAt && !values.dropAt && (
        <RecentTrips form={form} customerId={values.customerId} keyed={name.focused} />
      )}
    </>
  );
}
