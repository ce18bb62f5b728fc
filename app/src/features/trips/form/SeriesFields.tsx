import { limits } from '@cab/core/api/limits';
import { addDays } from '@cab/core/time/calendar';
import { readTypedTime } from '@cab/core/time/typed-time';
import { seriesTimes } from '@cab/core/trips/booking';
import type { SeriesScope } from '@cab/core/trips/endpoints';
import { useMemo, type ReactNode } from 'react';
import { useCompany, useFormat } from '../../../store/member';
import { Chips, Segmented, Toggle } from '../../../ui/choices';
import { DateField } from '../../../ui/date-fields';
import { Field } from '../../../ui/Field';
import { useNow } from '../../../ui/timing';
import type { TripForm } from './trip-form';

const days = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  value: index + 1,
}));

export function RepeatFields({ form }: { form: TripForm }): ReactNode {
  return (
    <>
      <Toggle label="Repeat this trip" {...form.choice('repeats')} />
      {form.values.repeats && <Pattern form={form} />}
    </>
  );
}

function Pattern({ form }: { form: TripForm }): ReactNode {
  const { timezone } = useCompany();
  const format = useFormat();
  const { weekdays, until } = form.values;
  const { instant, day } = readTypedTime(form.values, timezone, useNow());
  const times = useMemo(
    () =>
      instant && until <= addDays(day, limits.seriesDays)
        ? seriesTimes(instant, { weekdays, until }, timezone)
        : [],
    [instant, day, weekdays, until, timezone],
  );
  const toggle = (pressed: number): void =>
    form.set({
      weekdays: weekdays.includes(pressed)
        ? weekdays.filter((other) => other !== pressed)
        : [...weekdays, pressed],
    });
  return (
    <>
      <Field label="On these days" error={form.errorOf('weekdays')}>
        <Chips label="On these days" options={days} value={weekdays} onChange={toggle} />
      </Field>
      <DateField
        label="Until"
        {...form.choice('until')}
        hint={times[0] && `${format.count(times.length, 'trip')}. The first: ${format.dateTime(times[0])}.`}
        onSubmitEditing={form.submit}
      />
    </>
  );
}

const scopes = [
  { value: 'this', label: 'Only this trip' },
  { value: 'following', label: 'All that follow too' },
] as const;

export function ScopeField(choice: {
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}): ReactNode {
  return (
    <Field label="This trip repeats">
      <Segmented label="This trip repeats" options={scopes} value={choice.value} onChange={choice.onChange} />
    </Field>
  );
}
