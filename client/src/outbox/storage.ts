/** `seq` gives the order, and is never used twice. */
export interface Row<Item = unknown> {
  seq: number;
  item: Item;
}

export interface Snapshot<Item = unknown, State = object> {
  /** The oldest items, as many as were asked for. */
  rows: Row<Item>[];
  /** How many items wait in all. */
  size: number;
  /** What the queue remembers beside its items. */
  state: State;
}

export interface Change<Item = unknown, State = object> {
  add?: Item[];
  remove?: Row<Item>[];
  /** Only these fields are written. */
  state?: Partial<State>;
}

export function changesNothing({ add, remove, state }: Change): boolean {
  return !add && !remove && !state;
}

/** Named queues on disk: SQLite on a phone, IndexedDB in a browser. */
export interface OutboxStorage {
  read(queue: string, rows: number): Promise<Snapshot>;
  /** Reads, decides and writes in one durable transaction, so that a kill leaves all of it or none. */
  change(queue: string, rows: number, decide: (snapshot: Snapshot) => Change): Promise<void>;
  /** Runs one piece of work of this name at a time, across a browser's tabs too. */
  alone<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Tells of each change, whoever made it, until the function that it returns is called. */
  onChange(listener: () => void): () => void;
}

/** A disk that answers at once. */
interface Disk {
  read(queue: string, rows: number): Snapshot;
  change(queue: string, rows: number, decide: (snapshot: Snapshot) => Change): void;
}

/** The storage of a disk that one JavaScript runtime has to itself. */
export function storageOn(disk: Disk): OutboxStorage {
  const listeners = new Set<() => void>();
  const turns = new Map<string, Promise<unknown>>();
  return {
    read: async (queue, rows) => disk.read(queue, rows),
    async change(queue, rows, decide) {
      let change: Change = {};
      disk.change(queue, rows, (snapshot) => (change = decide(snapshot)));
      if (!changesNothing(change)) for (const listener of listeners) listener();
    },
    alone(name, work) {
      const turn = (turns.get(name) ?? Promise.resolve()).then(work, work);
      turns.set(name, turn);
      return turn;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
