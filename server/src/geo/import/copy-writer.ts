import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

type Value = string | number | null | undefined;

export interface CopyTarget {
  table: string;
  columns: readonly string[];
}

export interface CopyWriter {
  add(target: CopyTarget, row: Value[]): void;
  /** Whether enough is buffered that the caller should wait for `send` before adding more. */
  isFull(): boolean;
  /** Waits for the batch before, then starts this one, so that Node and PostgreSQL work side by side. */
  send(): Promise<void>;
  /** Waits until all rows are written and the connection is free. */
  finish(): Promise<void>;
}

const BATCH_CHARACTERS = 500_000;
const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

function toCopyText(value: Value): string | number {
  if (typeof value !== 'string') return value ?? '\\N';
  return value.replace(/[\\\t\n\r\0]/g, (character) => ESCAPES[character] ?? '');
}

/** Fills several tables over one connection, which can run only one COPY at a time. */
export function createCopyWriter(client: pg.ClientBase): CopyWriter {
  let batch = new Map<CopyTarget, string>();
  let characters = 0;
  let sending = Promise.resolve();

  async function copy(texts: Map<CopyTarget, string>): Promise<void> {
    for (const [{ table, columns }, text] of texts) {
      await pipeline([text], client.query(copyFrom(`COPY ${table} (${columns.join(', ')}) FROM STDIN`)));
    }
  }

  async function send(): Promise<void> {
    await sending;
    sending = copy(batch);
    // Its failure is thrown by the next wait; until then it must not count as unhandled.
    sending.catch(() => {});
    batch = new Map();
    characters = 0;
  }

  return {
    add(target, row) {
      const line = `${row.map(toCopyText).join('\t')}\n`;
      batch.set(target, (batch.get(target) ?? '') + line);
      characters += line.length;
    },
    isFull: () => characters >= BATCH_CHARACTERS,
    send,
    async finish() {
      await send();
      await sending;
    },
  };
}
