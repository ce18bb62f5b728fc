import { type OutboxStorage, type Row, type Snapshot, storageOn } from '@cab/client/outbox/storage';

/** A place for one text, such as the token. */
export function memorySlot(text: string | null = null): {
  read(): Promise<string | null>;
  write(next: string | null): Promise<void>;
} {
  return { read: async () => text, write: async (next) => void (text = next) };
}

/** The outbox of a simulated driver, which need not outlive the process. */
export function memoryStorage(): OutboxStorage {
  const queues = new Map<string, { rows: Row[]; state: object }>();
  let seq = 0;

  function read(queue: string, most: number): Snapshot {
    const { rows, state } = queues.get(queue) ?? { rows: [], state: {} };
    return { rows: rows.slice(0, most), size: rows.length, state };
  }

  return storageOn({
    read,
    change(queue, most, decide) {
      const { add = [], remove = [], state } = decide(read(queue, most));
      const before = read(queue, Infinity);
      const removed = new Set(remove.map((row) => row.seq));
      const kept = before.rows.filter((row) => !removed.has(row.seq));
      const added = add.map((item) => ({ seq: ++seq, item }));
      queues.set(queue, { rows: [...kept, ...added], state: { ...before.state, ...state } });
    },
  });
}
