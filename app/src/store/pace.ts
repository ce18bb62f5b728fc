type Batcher<T> = { add: (items: readonly T[]) => void; stop: () => void };

const FIRST_WAIT_MS = 40;
const LONGEST_WAIT_MS = 1500;

/** Hands on a lone change almost at once, and a steady stream less and less often, within the rate limit. */
export function gently<T>(flush: (items: T[]) => void): Batcher<T> {
  const waiting = new Set<T>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flushAfter = (waitMs: number): void => {
    timer = setTimeout(() => {
      timer = undefined;
      if (waiting.size === 0) return;
      const items = [...waiting];
      waiting.clear();
      flushAfter(Math.min(waitMs * 8, LONGEST_WAIT_MS));
      flush(items);
    }, waitMs);
  };

  return {
    add(items) {
      for (const item of items) waiting.add(item);
      if (timer === undefined) flushAfter(FIRST_WAIT_MS);
    },
    stop: () => clearTimeout(timer),
  };
}

/** Hands on the newest item of each key once per frame. A hidden tab has no frames, and holds one per key. */
export function eachFrame<T>(keyOf: (item: T) => string, flush: (items: T[]) => void): Batcher<T> {
  const waiting = new Map<string, T>();
  let frame: number | undefined;
  return {
    add(items) {
      for (const item of items) waiting.set(keyOf(item), item);
      frame ??= requestAnimationFrame(() => {
        const newest = [...waiting.values()];
        frame = undefined;
        waiting.clear();
        flush(newest);
      });
    },
    stop: () => cancelAnimationFrame(frame ?? 0),
  };
}
