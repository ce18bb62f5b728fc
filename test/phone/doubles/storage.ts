import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { running, step } from './runtime.ts';

// Only a power cut would show the difference, and a kill is none. 200 shifts would wait on the disk in turn.
const withoutFlushes = (source: string) => source.replace('synchronous = full', 'synchronous = off');

/** expo-sqlite's interface over real SQLite. */
export const expoSqlite = {
  get defaultDatabaseDirectory() {
    return step().folder;
  },
  openDatabaseSync(name: string, { useNewConnection = false } = {}) {
    if (!useNewConnection) throw new Error('A cached connection may have been closed with the last runtime.');
    const file = new DatabaseSync(join(step().folder, name));
    running.getStore()!.databases.push(file);
    // A kill before a read leaves the same disk as one before the next write, so reads are no steps.
    return {
      execSync: (source: string) => step() && file.exec(withoutFlushes(source)),
      runSync: (source: string, values = []) => step() && file.prepare(source).run(...values),
      getAllSync: (source: string, values = []) => file.prepare(source).all(...values),
      getFirstSync: (source: string, values = []) => file.prepare(source).get(...values) ?? null,
      isInTransactionSync: () => file.isTransaction,
    };
  },
};

/** Our own module, which only iOS has. */
export function requireNativeModule(name: string) {
  if (name !== 'Backups' || step().system !== 'ios') throw new Error(`Cannot find native module '${name}'`);
  return { excludeAsync: async (folder: string) => void step().outOfBackups.add(folder) };
}

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const expoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync: async (key: string) => void step().keychain.delete(key),

  async setItemAsync(key: string, value: string, options?: { keychainAccessible?: number }) {
    step().keychain.set(key, {
      value,
      whileLocked: options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  /** An iPhone counts as locked whenever the app is not on screen. */
  async getItemAsync(key: string) {
    const { keychain, keychainBroken, system, appState } = step();
    const item = keychain.get(key);
    const locked = system === 'ios' && appState !== 'active' && item?.whileLocked === false;
    if (keychainBroken || locked) throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
};
