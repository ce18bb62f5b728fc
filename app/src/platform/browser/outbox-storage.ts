import { changesNothing, type OutboxStorage, type Row, type Snapshot } from '@cab/client/outbox/storage';
import { openDB, type DBSchema, type IDBPTransaction } from 'idb';

interface Stores extends DBSchema {
  items: { key: number; value: { queue: string; item: unknown; seq?: number }; indexes: { queue: string } };
  state: { key: string; value: object };
}

const BOTH: ['items', 'state'] = ['items', 'state'];

async function read(
  transaction: IDBPTransaction<Stores, typeof BOTH, 'readonly' | 'readwrite'>,
  queue: string,
  most: number,
): Promise<Snapshot> {
  const items = transaction.objectStore('items').index('queue');
  const [rows, size, state = {}] = await Promise.all([
    // To IndexedDB a count of 0 means all.
    most > 0 ? items.getAll(queue, most) : [],
    items.count(queue),
    transaction.objectStore('state').get(queue),
  ]);
  return { rows: rows as Row[], size, state };
}

export function indexedDbOutbox(): OutboxStorage {
  const database = openDB<Stores>('outbox', 1, {
    upgrade(created) {
      created
        .createObjectStore('items', { keyPath: 'seq', autoIncrement: true })
        .createIndex('queue', 'queue');
      created.createObjectStore('state');
    },
  });
  const listeners = new Set<() => void>();
  const tell = (): void => listeners.forEach((listener) => listener());
  const otherTabs = new BroadcastChannel('outbox');
  otherTabs.onmessage = tell;

  return {
    read: async (queue, most) => read((await database).transaction(BOTH), queue, most),

    async change(queue, most, decide) {
      const transaction = (await database).transaction(BOTH, 'readwrite', { durability: 'strict' });
      const before = await read(transaction, queue, most);
      const change = decide(before);
      if (changesNothing(change)) return;
      const items = transaction.objectStore('items');
      await Promise.all([
        ...(change.add ?? []).map((item) => items.add({ queue, item })),
        ...(change.remove ?? []).map(({ seq }) => items.delete(seq)),
        transaction.objectStore('state').put({ ...before.state, ...change.state }, queue),
        transaction.done,
      ]);
      otherTabs.postMessage(null);
      tell();
    },

    alone: async (name, work) => navigator.locks.request(`outbox ${name}`, work),

    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
