import { clockOff, previewDriverRemoval, renewInvite, type Driver } from '@cab/core/fleet/drivers';
import { useGo } from '../../navigation/go';
import { useAction } from '../../store/write';
import { useConfirm } from '../../ui/confirm';

type Actions = Record<'renew' | 'clockOff', (driver: Driver) => Promise<void>> & {
  consequences: () => Promise<string | null>;
};

export function useDriverActions(id: string): Actions {
  const go = useGo();
  const confirm = useConfirm();
  const [sendRenew] = useAction(renewInvite);
  const [sendClockOff] = useAction(clockOff);
  const [preview] = useAction(previewDriverRemoval);
  const input = { params: { id } };

  return {
    async renew({ name, userId }) {
      const question = {
        title: 'Make a new invite?',
        body: `${name} loses access on every device now, and joins again with the new code. Trips and history stay.`,
        action: 'New invite',
        danger: true,
      };
      if (userId === null || (await confirm(question)))
        await sendRenew(input, { done: 'Only the new code works now.' });
    },

    async clockOff({ name }) {
      const question = {
        title: `Clock ${name} off?`,
        body: 'They become Not Available and are told so. Their phone stops tracking.',
        action: 'Clock off',
      };
      if (await confirm(question)) await sendClockOff(input, { done: 'Clocked off.' });
    },

    async consequences() {
      const outcome = await preview(input);
      if (outcome.status !== 'saved') return null;
      const { archived, assignedTrips, startedTripId } = outcome.data;
      if (startedTripId) {
        const question = {
          title: 'This driver is on a trip',
          body: 'End or cancel it before you delete them.',
          action: 'Open the trip',
        };
        if (await confirm(question)) go.to('Trip', { tripId: startedTripId });
        return null;
      }
      return [
        assignedTrips > 0 &&
          `${assignedTrips} assigned ${assignedTrips === 1 ? 'trip goes' : 'trips go'} back to Unassigned.`,
        'Their access ends at once.',
        archived
          ? 'They have trips, so they are archived, and you can restore them.'
          : 'They are deleted for good.',
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
