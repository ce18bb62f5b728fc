import type { Endpoint } from '@cab/core/api/endpoint';
import { useOutcomeToast, useWrite, type Outcome } from '../../../store/write';
import type { ActionProps } from './props';

type Change = {
  submit: (body: unknown, attempt: { clientId: string }) => Promise<Outcome<unknown>>;
  onDone: (outcome: Outcome<unknown>) => void;
};

/** The sending half of a dialog's form. `verb` names the change while it waits in the outbox. */
export function useTripChange(
  endpoint: Endpoint,
  { trip, onClose }: ActionProps,
  verb: string,
  done: string,
): Change {
  const [send] = useWrite(endpoint);
  const tell = useOutcomeToast();
  return {
    submit: (body, { clientId }) =>
      send(
        { params: { id: trip.id }, body },
        { clientId, unsent: { title: `${verb} trip ${trip.reference}` } },
      ),
    onDone(outcome) {
      tell(outcome, done);
      onClose();
    },
  };
}
