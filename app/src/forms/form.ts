import { fieldErrors, type Problem } from '@cab/core/api/problem';
import { getIn, useFormik } from 'formik';
import { useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';
import type { z } from 'zod';
import { useServices } from '../store/hooks';
import type { Accepted, Outcome } from '../store/write';
import { useConfirm } from '../ui/confirm';
import { useUnloadGuard } from './unload';

type Options<V, S extends z.ZodType, R> = {
  /** The rules that the server applies too. */
  schema: S;
  /** Read once. Data that arrives later never replaces typing. */
  initial: V;
  /** Turns what is typed into what the schema takes, where the two differ. */
  toInput?: (values: V) => unknown;
  /** Messages by field, for what only the form can know. They win over the schema's. */
  check?: (values: V) => Record<string, string | undefined>;
  /** The field that shows the errors of a schema path, where their names differ. */
  fieldOf?: Record<string, keyof V & string>;
  /** Returns nothing if the user thought better of it. */
  submit: (input: z.output<S>, attempt: { clientId: string; values: V }) => Promise<Outcome<R> | undefined>;
  onDone?: (outcome: Accepted<R>) => unknown;
};

type TextKey<V> = { [K in keyof V]: V[K] extends string ? K : never }[keyof V] & string;

export type Form<V> = {
  values: V;
  set: (changes: Partial<V>) => void;
  errorOf: (field: string) => string | undefined;
  /** Props for a TextField, TimeField or Combobox. */
  text: (field: TextKey<V>) => {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
    ref: (input: TextInputInstance | null) => void;
  };
  /** Props for a Select, DateField, Segmented, Chips or Toggle. */
  choice: <K extends keyof V & string>(
    field: K,
  ) => { value: V[K]; error: string | undefined; onChange: (value: V[K]) => void };
  focus: (field: keyof V & string) => void;
  submit: () => void;
  submitting: boolean;
  /** The last refusal, until the typing changes. */
  problem: Problem | undefined;
  /** What is wrong and has no field to stand beside. */
  message: string | undefined;
  dirty: boolean;
  /** Whether the form may go, after asking if typing would be lost. */
  mayLeave: () => Promise<boolean>;
  /** Lets the form go without that question. */
  release: () => void;
  /** Starts again as a new form. */
  reset: (values?: V) => void;
};

export function useForm<V extends object, S extends z.ZodType, R>(options: Options<V, S, R>): Form<V> {
  const { schema, toInput = (values) => values, check, fieldOf = {} } = options;
  const { newId } = useServices();
  const confirm = useConfirm();
  const [initial] = useState(options.initial);
  const [inputs] = useState(() => new Map<string, TextInputInstance | null>());
  const [refused, setRefused] = useState<{ problem: Problem; values: V }>();
  // State would be a render late for the second tap of a double tap.
  const attempt = useRef<{ clientId?: string; running?: boolean; accepted?: V }>({});

  const byField = (errors: Record<string, string | undefined> = {}): Record<string, string> =>
    Object.fromEntries(
      Object.entries(errors).flatMap(([path, message]) =>
        message ? [[fieldOf[path] ?? path, message]] : [],
      ),
    );
  const errorsIn = (values: V): Record<string, string> => ({
    ...byField(fieldErrors(schema.safeParse(toInput(values)).error?.issues ?? [])),
    ...byField(check?.(values)),
  });
  const focusFirst = (errors: Record<string, string>): void =>
    [...inputs].find(([field, input]) => input && field in errors)?.[1]?.focus();

  const send = async (values: V): Promise<void> => {
    if (values === attempt.current.accepted) return;
    const faults = errorsIn(values);
    if (Object.keys(faults).length > 0) return focusFirst(faults);

    setRefused(undefined);
    const clientId = (attempt.current.clientId ??= newId());
    const outcome = await options.submit(schema.parse(toInput(values)), { clientId, values });
    if (!outcome) return;
    // An unanswered attempt may have arrived, so its repeat keeps its id. After a verdict the next one is new.
    if (outcome.status !== 'refused' || outcome.problem.code !== 'unreachable')
      attempt.current.clientId = undefined;
    if (outcome.status === 'refused') {
      setRefused({ problem: outcome.problem, values });
      return focusFirst(byField(outcome.problem.errors));
    }
    attempt.current.accepted = values;
    await options.onDone?.(outcome);
  };

  const formik = useFormik<V>({ initialValues: initial, validateOnChange: false, onSubmit: send });
  const { values, dirty } = formik;
  useUnloadGuard(dirty);

  const stillRefused = Object.entries(byField(refused?.problem.errors)).filter(
    ([field]) => getIn(values, field) !== undefined && getIn(values, field) === getIn(refused?.values, field),
  );
  const errors = { ...Object.fromEntries(stillRefused), ...(formik.submitCount > 0 && errorsIn(values)) };
  const problem = refused?.values === values ? refused.problem : undefined;
  const fieldless = Object.entries(errors).find(
    ([field]) => field === '' || getIn(values, field) === undefined,
  );

  const set = (changes: object): void => {
    for (const [field, value] of Object.entries(changes)) void formik.setFieldValue(field, value);
  };
  const submit = (): void => {
    if (attempt.current.running) return;
    attempt.current.running = true;
    void formik.submitForm().finally(() => (attempt.current.running = false));
  };

  return {
    values,
    set,
    submit,
    dirty,
    problem,
    submitting: formik.isSubmitting,
    message: fieldless?.[1] ?? (stillRefused.length === 0 ? problem?.detail : undefined),
    errorOf: (field) => errors[field],
    focus: (field) => inputs.get(field)?.focus(),
    text: (field) => ({
      value: values[field] as string,
      error: errors[field],
      onChangeText: (text) => set({ [field]: text }),
      onSubmitEditing: submit,
      ref: (input) => void inputs.set(field, input),
    }),
    choice: (field) => ({
      value: values[field],
      error: errors[field],
      onChange: (value) => set({ [field]: value }),
    }),
    mayLeave: async () =>
      !dirty ||
      values === attempt.current.accepted ||
      confirm({
        title: 'Discard what you typed?',
        body: 'It has not been saved.',
        action: 'Discard',
        cancel: 'Keep editing',
        danger: true,
      }),
    release: () => void (attempt.current.accepted = values),
    reset: (next = initial) => {
      attempt.current = {};
      setRefused(undefined);
      formik.resetForm({ values: next });
    },
  };
}
