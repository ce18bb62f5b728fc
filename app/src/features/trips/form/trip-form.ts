import { booking, type Booking } from '@cab/core/trips/booking';
import type { Trip } from '@cab/core/trips/schema';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useForm, type Form } from '../../../forms/form';
import { useCompany } from '../../../store/member';
import type { Accepted, Outcome } from '../../../store/write';
import { useFind, type Find } from './lookup';
import { bookingOf, errorsIn, fieldOf } from './rules';
import type { Values } from './values';

type Completion = (find: Find, values: Values) => Promise<Partial<Values> | null | undefined>;

export type TripForm = Form<Values> & {
  /**
   * Finishes a field that the dispatcher left before its suggestions came. Completions run in turn, Save waits for
   * them, and one is dropped if any field that it is `about` has been typed in since.
   */
  complete: (about: (keyof Values)[], completion: Completion) => void;
  completing: boolean;
};

export type Saving = {
  submit: (
    fields: Booking,
    attempt: { clientId: string; values: Values },
  ) => Promise<Outcome<Trip> | undefined>;
  onDone: (outcome: Accepted<Trip>) => void;
};

export function useTripForm(initial: Values, saving: Saving): TripForm {
  const company = useCompany();
  const find = useFind();
  const form = useForm({
    schema: booking,
    initial,
    fieldOf,
    toInput: (values) => bookingOf(values, company),
    check: (values) => errorsIn(values, company),
    ...saving,
  });
  const [waiting, setWaiting] = useState(0);
  const [saveWanted, setSaveWanted] = useState(false);
  const turn = useRef(Promise.resolve());
  const typedIn = useRef(new Set<Set<string>>());
  const latest = useRef(form.values);
  useLayoutEffect(() => void (latest.current = form.values), [form.values]);

  const save = useEffectEvent(() => {
    setSaveWanted(false);
    form.submit();
  });
  useEffect(() => {
    if (saveWanted && waiting === 0) save();
  }, [saveWanted, waiting]);

  const submitting = form.submitting || saveWanted;
  const noteTyping = (changes: Partial<Values>): void => {
    for (const fields of typedIn.current) Object.keys(changes).forEach((field) => fields.add(field));
    latest.current = { ...latest.current, ...changes };
  };
  const set = (changes: Partial<Values>): void => {
    // Keys after Save belong to the next call, and must not get into this trip.
    if (submitting) return;
    noteTyping(changes);
    form.set(changes);
  };
  const submit = (): void => setSaveWanted(!form.submitting);

  return {
    ...form,
    set,
    submit,
    submitting,
    completing: waiting > 0,
    text: (field) => ({
      ...form.text(field),
      onChangeText: (text) => set({ [field]: text }),
      onSubmitEditing: submit,
    }),
    reset(values = initial) {
      noteTyping(values);
      form.reset(values);
    },
    complete(about, completion) {
      const typed = new Set<string>();
      typedIn.current.add(typed);
      setWaiting((count) => count + 1);
      turn.current = turn.current.then(async () => {
        const changes = await completion(find, latest.current);
        typedIn.current.delete(typed);
        if (changes && !about.some((field) => typed.has(field))) {
          latest.current = { ...latest.current, ...changes };
          form.set(changes);
        }
        setWaiting((count) => count - 1);
      });
    },
  };
}
