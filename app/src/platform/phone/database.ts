import { defaultDatabaseDirectory, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import type { Slot } from '../types';
import { keepOutOfBackups } from './backups';

/** Phones hold unsent work in these tables: add a step, and never edit one. */
const migrations = [
  `create table outbox_items (seq integer primary key autoincrement, queue text not null, item text not null);
   create index outbox_items_in_order on outbox_items (queue, seq);
   create table outbox_state (queue text, field text, value text not null, primary key (queue, field));
   create table slots (name text primary key, value text)`,
];

/** Synchronous, so that the app and the task can't interleave their statements on the one connection. */
export function inTransaction(database: SQLiteDatabase, work: () => void): void {
  database.execSync('begin immediate');
  try {
    work();
    database.execSync('commit');
  } finally {
    if (database.isInTransactionSync()) database.execSync('rollback');
  }
}

export function openDatabase(): SQLiteDatabase {
  // A connection from expo-sqlite's cache can be closed under us when Android makes the runtime anew.
  const database = openDatabaseSync('cab-fleet.db', { useNewConnection: true });
  keepOutOfBackups(defaultDatabaseDirectory as string);
  database.execSync('pragma busy_timeout = 3000; pragma journal_mode = wal; pragma synchronous = full');
  inTransaction(database, () => {
    const done = database.getFirstSync<{ user_version: number }>('pragma user_version')?.user_version ?? 0;
    for (const [index, step] of migrations.entries()) {
      if (index >= done) database.execSync(`${step}; pragma user_version = ${index + 1}`);
    }
  });
  return database;
}

export function slotIn(database: SQLiteDatabase, name: string): Slot {
  return {
    read: async () =>
      database.getFirstSync<{ value: string | null }>('select value from slots where name = ?', [name])
        ?.value ?? null,
    write: async (text) => void database.runSync('replace into slots values (?, ?)', [name, text]),
  };
}
