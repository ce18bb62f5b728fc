import { phoneIn } from '@cab/core/text/phone';
import { useMemo, type ReactNode } from 'react';
import type { Form } from '../../forms/form';
import { Select } from '../../ui/Select';
import { TextField } from '../../ui/TextField';
import { countries, zoneAfterMove, zonesFor } from './regions';

type Values = { name: string; phone: string; country: string; timezone: string };

/** The number is read by the country chosen on the same form. */
export function checkPhone({ phone, country }: Values): { phone: string | undefined } {
  return { phone: country ? phoneIn(country).safeParse(phone).error?.issues[0]?.message : undefined };
}

export function CompanyFields({
  form,
}: {
  form: Pick<Form<Values>, 'values' | 'text' | 'set' | 'errorOf'>;
}): ReactNode {
  const { country, timezone } = form.values;
  const zones = useMemo(() => zonesFor(country, timezone), [country, timezone]);
  return (
    <>
      <TextField
        label="Company name"
        {...form.text('name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <Select
        label="Country"
        options={countries}
        value={country}
        error={form.errorOf('country')}
        onChange={(next) => form.set({ country: next, timezone: zoneAfterMove(next, timezone) })}
      />
      <Select
        label="Time zone"
        options={zones}
        value={timezone}
        error={form.errorOf('timezone')}
        onChange={(next) => form.set({ timezone: next })}
      />
      <TextField
        label="Contact phone"
        {...form.text('phone')}
        inputMode="tel"
        autoComplete="tel"
        hint="Your drivers call the office on it."
      />
    </>
  );
}
