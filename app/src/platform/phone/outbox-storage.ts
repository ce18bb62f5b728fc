import { storageOn, type Change, type OutboxStorage, type Snapshot } from '@cab/client/outbox/storage';
import type { SQLiteDatabase } from 'expo-sqlite';
import { inTransaction } from './database';

function read(database: SQLiteDatabase, queue: string, most: number): Snapshot {
  const rows = database.getAllSync<{ seq: number; item: string }>(
    'select seq, item from outbox_items where queue = ? order by seq limit ?',
    [queue, most],
  );
  const fields = database.getAllSync<{ field: string; value: string }>(
    'select field, value from outbox_state where queue = ?',
    [queue],
  );
  const count = database.getFirstSync<{ size: number }>(
    'select count(*) as size from outbox_items where queue = ?',
    [queue],
  );
  return {
    rows: rows.map(({ seq, item }) => ({ seq, item: JSON.parse(item) as unknown })),
    size: count?.size ?? 0,
    state: Object.fromEntries(fields.map(({ field, value }) => [field, JSON.parse(value) as unknown])),
  };
}

function write(database: SQLiteDatabase, queue: string, { add = [], remove = [], state = {} }: Change): void {
  for (const item of add) {
    database.runSync('insert into outbox_items (queue, item) values (?, ?)', [queue, JSON.stringify(item)]);
  }
  if (remove.length > 0) {
    database.runSync('delete from outbox_items where seq in (select value from json_each(?))', [
      JSON.stringify(remove.map(({ seq }) => seq)),
    ]);
  }
  for (const [field, value] of Object.entries(state)) {
    database.runSync('replace into outbox_state values (?, ?, ?)', [queue, field, JSON.stringify(value)]);
  }
}

export function sqliteOutbox(database: SQLiteDatabase): OutboxStorage {
  return storageOn({
    read: (queue, most) => read(database, queue, most),
    change: (queue, most, decide) =>
      inTransaction(database, () => write(database, queue, decide(read(database, queue, most)))),
  });
}
