import { CODE_LIFE_MINUTES } from '@cab/core/auth/schema';
import { MINUTE } from '@cab/core/time/calendar';
import type { AwaitedCode } from './awaited-code';

/**
 * A phone's browser often reloads the page while its user reads their mail. The history entry outlives that,
 * and the navigator writes over it after sign-in, so no address stays behind.
 */
export const awaitedCode = {
  recall(): AwaitedCode | null {
    const awaited = (history.state as { awaited?: AwaitedCode } | null)?.awaited;
    return awaited && Date.now() - awaited.sentAt < CODE_LIFE_MINUTES * MINUTE ? awaited : null;
  },
  keep: (awaited: AwaitedCode | null): void => history.replaceState(awaited && { awaited }, ''),
};
