import { getTrip, updateTrip } from '@cab/core/trips/endpoints';
import { officeMay, stateProblems } from '@cab/core/trips/office-actions';
import type { Trip } from '@cab/core/trips/schema';
import { useState, type ReactNode } from 'react';
import { FormScreen } from '../../../forms/FormScreen';
import { useCompany } from '../../../store/member';
import { useOutcomeToast, useWrite } from '../../../store/write';
import { Banner } from '../../../ui/Banner';
import { useTheme } from '../../../ui/theme';
import { ChangedMeanwhile } from '../ChangedMeanwhile';
import { bookingOf, editsBetween } from './rules';
import { ScopeField } from './SeriesFields';
import { useTripForm, type TripForm } from './trip-form';
import { TripFields } from './TripFields';
import { untouchedFrom, valuesOf, type Values } from './values';

type Props = { trip: Trip; typing?: Partial<Values>; onDone: () => void };

/** `trip` is live. The fields follow it only after a stale Save, and then only those that were not typed in. */
export function EditTripForm({ trip, typing, onDone }: Props): ReactNode {
  const company = useCompany();
  const { desk } = useTheme();
  const tell = useOutcomeToast();
  const [send] = useWrite(updateTrip);
  const [read] = useWrite(getTrip);
  const [opened] = useState(trip);
  const [base, setBase] = useState(trip);
  // The form forgets a refusal when its values change, as they do on catching up.
  const [refusal, setRefusal] = useState<string>();
  const params = { id: trip.id };

  const catchUp = async (typed: Values): Promise<void> => {
    const latest = await read({ params });
    if (latest.status !== 'saved') return;
    form.complete([], async () =>
      untouchedFrom(valuesOf(latest.data, company), valuesOf(base, company), typed),
    );
    setBase(latest.data);
  };

  const form: TripForm = useTripForm(
    { ...valuesOf(opened, company), ...typing },
    {
      async submit(fields, { clientId, values }) {
        const before = valuesOf(base, company);
        const body = {
          ...editsBetween(bookingOf(before, company), fields),
          version: base.version,
          scope: values.scope,
        };
        const untouched = untouchedFrom(before, before, values);
        const unsent = {
          title: `Edit trip ${trip.reference}`,
          form: 'TripForm',
          params: { tripId: trip.id },
          typing: Object.fromEntries(Object.entries(values).filter(([field]) => !(field in untouched))),
        } as const;
        const outcome = await send({ params, body }, { clientId, unsent });
        const stale = outcome.status === 'refused' && outcome.problem.code === 'stale_version';
        if (stale) await catchUp(values);
        setRefusal(stale ? outcome.problem.detail : undefined);
        return outcome;
      },
      onDone(outcome) {
        tell(outcome, 'Trip saved.');
        onDone();
      },
    },
  );

  return (
    <FormScreen
      form={form}
      title={`Edit trip ${trip.reference}`}
      notice={
        officeMay('edit', trip.state) ? (
          <>
            {!!refusal && !form.problem && <Banner tone="red" title={refusal} />}
            <ChangedMeanwhile before={opened} after={trip} />
          </>
        ) : (
          !form.problem && <Banner title={stateProblems[trip.state].detail} />
        )
      }
    >
      {!!trip.seriesId && <ScopeField {...form.choice('scope')} />}
      <TripFields form={form} trip={opened} startAt={desk ? 'time' : undefined} />
    </FormScreen>
  );
}
