import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createThrowawayDatabase, dropDatabase } from '@cab/dev/database/throwaway';
import { importStreets } from '@cab/dev/server/database';
import { type Database, openDatabase } from '@cab/server/db/database';
import { startMailbox } from './mailbox.ts';
import { environmentFor } from './site.ts';

export const ROOT = join(import.meta.dirname, '../..');

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** What `npm start` runs, as a child process that takes no settings but these. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['server/src/main.ts'], {
    cwd: ROOT,
    env: environment,
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const log: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.push(line);
        if (/"level":[56]0/.test(line)) console.error(line);
        const address = line.match(/listening at ([^"]+)/)?.[1];
        if (address) resolve(address);
      });
    }
    void exited.then(() => reject(new Error(log.join('\n'))));
  });
  return {
    url,
    log,
    pid: child.pid!,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export type Production = Awaited<ReturnType<typeof startProduction>>;

/** The production server, with a database and an SMTP server of its own. */
export async function startProduction(settings: Record<string, string> = {}) {
  const [databaseUrl, mailbox] = await Promise.all([createThrowawayDatabase(), startMailbox()]);
  const environment = { ...environmentFor(databaseUrl, mailbox), ...settings };
  const server = await startServerProcess(environment);
  const database = openDatabase(databaseUrl);
  return {
    ...server,
    /** Start a second process on the same database with these. */
    environment,
    mailbox,
    database,
    async close() {
      await Promise.all([server.stop(), database.close(), mailbox.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}

/** Loads the made-up town through the real importer. */
export function importTown({ database }: { database: Database }) {
  return importStreets(database.url);
}
