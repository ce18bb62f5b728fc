import type { Trip } from '@cab/core/trips/schema';

/** `trip` is as it was when the dialog opened, so that no live update moves anything in it. */
export type ActionProps = { trip: Trip; onClose: () => void };
