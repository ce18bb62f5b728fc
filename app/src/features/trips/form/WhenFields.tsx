import { MINUTE } from '@cab/core/time/calendar';
import { readTypedTime, type TypedTime } from '@cab/core/time/typed-time';
import type { ReactNode } from 'react';
import type { Form } from '../../../forms/form';
import { useCompany, useFormat } from '../../../store/member';
import { Banner } from '../../../ui/Banner';
import { Segmented } from '../../../ui/choices';
import { DateField, TimeField } from '../../../ui/date-fields';
import { useNow } from '../../../ui/timing';
import { FieldRow, share } from './FieldRow';

const LATE_MS = 15 * MINUTE;

const passes = [
  { value: 'first', label: 'Before the clocks go back' },
  { value: 'second', label: 'After' },
] as const;

type Props = {
  form: Pick<Form<TypedTime>, 'values' | 'set' | 'text'>;
  label: string;
  leaning?: 'ahead' | 'behind';
  autoFocus?: boolean;
  onNext: () => void;
};

export function WhenFields({ form, label, leaning, autoFocus, onNext }: Props): ReactNode {
  const { timezone } = useCompany();
  const format = useFormat();
  const now = useNow(5000);
  const { instant, day, occursTwice } = readTypedTime(form.values, timezone, now, leaning);
  const past = leaning !== 'behind' && !!instant && Date.parse(instant) < now - LATE_MS;

  return (
    <>
      <FieldRow>
        <TimeField
          label={label}
          {...form.text('time')}
          placeholder="Now"
          hint={
            instant && form.values.time
              ? format.dateTime(instant)
              : `Or ${leaning === 'behind' ? '-' : '+'}20, or 0630`
          }
          autoFocus={autoFocus}
          enterKeyHint="next"
          style={share(140)}
          onChangeText={(time) => form.set({ time, pass: null })}
          onSubmitEditing={onNext}
        />
        <DateField
          label="Date"
          value={day}
          style={share(140)}
          onChange={(chosen) => form.set({ day: chosen, pass: null })}
          onSubmitEditing={onNext}
        />
      </FieldRow>
      {past && <Banner title="This time has passed." />}
      {occursTwice && (
        <Segmented
          label="Which of the two times"
          options={passes}
          value={form.values.pass}
          onChange={(pass) => form.set({ pass })}
        />
      )}
    </>
  );
}
