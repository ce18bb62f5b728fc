import type { Page } from '@cab/core/api/fields';
import { invalid } from '@cab/core/api/problem';
import type { z } from 'zod';

/** The sort key of the last row that the caller has, checked like any other input. */
export function readCursor<S extends z.ZodType>(cursor: string | undefined, key: S): z.output<S> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This is not a cursor of this list.' });
  }
}

/** Makes a page of rows that were fetched with a limit one higher. */
export function toPage<T>(rows: T[], limit: number, keyOf: (row: T) => unknown[]): Page<T> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null };
}
