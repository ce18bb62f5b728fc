import type { thresholds } from '@cab/core/companies/schema';

export type Threshold = keyof typeof thresholds.shape;

export const thresholdWords: Record<Threshold, { label: string; hint: string }> = {
  dueSoonMinutes: { label: 'Due soon', hint: 'A trip this close to its pickup must have a driver.' },
  acceptWithinMinutes: {
    label: 'Accept within',
    hint: 'How long a driver has to accept a trip that is due.',
  },
  lateAfterMinutes: { label: 'Late after', hint: 'How long after its pickup time a trip counts as late.' },
  silentAfterMinutes: {
    label: 'Silent after',
    hint: 'How long a phone may send nothing while its driver has a trip.',
  },
  longTripMinutes: { label: 'Long trip', hint: 'A trip running this long may have been left running.' },
};

export const unitNames = { km: 'Kilometres', mi: 'Miles' };
export const roleNames = { owner: 'Owner', dispatcher: 'Dispatcher', driver: 'Driver' };
