import { setImmediate } from 'node:timers/promises';

/**
 * Holds requests until the others that have already arrived are read. They then take each step together, while its
 * code is still in the processor's caches.
 */
export function keepingInStep(): () => Promise<void> {
  let turn: Promise<void> | undefined;
  return () => (turn ??= setImmediate().then(() => (turn = undefined)));
}
