type Batcher<T> = { add: (items: readonly T[]) => void; clear: () => void };

const FIRST_WAIT_MS = 40;
const LONGEST_WAIT_MS = 1500;

type Options<T> = {
  /** Of the items that share a key, only the newest is handed on. */
  keyOf?: (item: T) => unknown;
  longestWaitMs?: number;
};

/** Hands on a lone change almost at once, and a steady stream less and less often: by default, within the rate limit. */
export function gently<T>(
  flush: (items: T[]) => void,
  { keyOf = (item) => item, longestWaitMs = LONGEST_WAIT_MS }: Options<T> = {},
): Batcher<T> {
  const waiting = new Map<unknown, T>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flushAfter = (waitMs: number): void => {
    timer = setTimeout(() => {
      timer = undefined;
      if (waiting.size === 0) return;
      const items = [...waiting.values()];
      waiting.clear();
      flushAfter(Math.min(waitMs * 8, longestWaitMs));
      flush(items);
    }, waitMs);
  };

  return {
    add(items) {
      for (const item of items) waiting.set(keyOf(item), item);
      if (timer === undefined) flushAfter(FIRST_WAIT_MS);
    },
    clear() {
      clearTimeout(timer);
      timer = undefined;
      waiting.clear();
    },
  };
}
