import { useState } from 'react';
import type { TextInputInstance } from 'react-native';
import type { TripForm } from './trip-form';

type Field = 'phone' | 'name' | 'pickup' | 'drop' | 'driver' | 'car' | 'billTo';

const PICKED = {
  phone: 'customerId',
  name: 'customerId',
  pickup: 'pickupAt',
  drop: 'dropAt',
  driver: 'driverId',
  car: 'carId',
  billTo: 'billToId',
} as const;

type SearchField = {
  focused: boolean;
  /** What to search for. Empty once something is picked. */
  sought: string;
  props: {
    value: string;
    error: string | undefined;
    ref: (input: TextInputInstance | null) => void;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
};

/** A field whose text is a search until something is picked. Left before that, it takes what `certain` finds. */
export function useSearchField(
  form: TripForm,
  field: Field,
  certain?: Parameters<TripForm['complete']>[1],
): SearchField {
  const [focused, setFocused] = useState(false);
  const { value, error, ref } = form.text(field);
  const picked = PICKED[field];
  return {
    focused,
    sought: form.values[picked] ? '' : value.trim(),
    props: {
      value,
      error,
      ref,
      onChangeText: (text) => form.set({ [field]: text, [picked]: null }),
      onFocus: () => setFocused(true),
      onBlur() {
        setFocused(false);
        if (!certain || form.values[picked] || !value.trim()) return;
        // The pick that made the focus move on is not yet in this render's values.
        form.complete([field, picked], async (find, values) =>
          values[picked] || !values[field] ? null : certain(find, values),
        );
      },
    },
  };
}
