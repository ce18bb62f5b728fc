import { AsyncLocalStorage } from 'node:async_hooks';
import type { DatabaseSync } from 'node:sqlite';
import type { Hardware } from './hardware.ts';

/** One life of the app's JavaScript. Nothing of it outlasts a kill. */
export interface Runtime {
  hardware: Hardware;
  loading: boolean;
  dead: boolean;
  databases: DatabaseSync[];
  tasks: Map<string, (event: object) => Promise<void>>;
  appStateListeners: (() => void)[];
}

/** Tells the libraries' doubles which phone is calling, so that many can run side by side. */
export const running = new AsyncLocalStorage<Runtime>();

export function newRuntime(hardware: Hardware): Runtime {
  return { hardware, loading: true, dead: false, databases: [], tasks: new Map(), appStateListeners: [] };
}

/** Closing a database abandons its open transaction, as a kill would. */
export function kill(runtime: Runtime) {
  runtime.dead = true;
  for (const database of runtime.databases.splice(0)) database.close();
}

/** A call from the app to the device: a step at which the system may kill it. */
export function step() {
  const runtime = running.getStore()!;
  if (!runtime.dead && runtime.hardware.stepsUntilKill-- === 0) {
    runtime.hardware.kills++;
    kill(runtime);
  }
  if (runtime.dead) throw new Error('The process was killed.');
  return runtime.hardware;
}
