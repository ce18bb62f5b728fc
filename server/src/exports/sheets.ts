import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Endpoint } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import { limits } from '@cab/core/api/limits';
import { DECIMAL_COMMA } from '@cab/core/exports/schema';
import { reportCustomers } from '@cab/core/reports/schema';
import type { Api, Asked } from '../http/api.ts';
import { BYTE_ORDER_MARK, COMMAS, csvLines, type Dialect, SEMICOLONS } from './csv.ts';
import { type Layout, layoutOf } from './layouts.ts';

export type List = Endpoint & { access: 'member' };

const ROWS_PER_TURN = 500;

export function dialectOf({ request }: Pick<Asked<List>, 'request'>): Dialect {
  return request.headers.accept?.includes(DECIMAL_COMMA) ? SEMICOLONS : COMMAS;
}

/** CSV, a page at a time. The header waits for the first page, so that a refusal comes before any of it. */
export async function* sheetOf(
  pages: AsyncIterable<unknown[]>,
  layout: Layout,
  dialect: Dialect,
): AsyncGenerator<string, void> {
  const columns = Object.values(layout);
  let header = BYTE_ORDER_MARK + csvLines([Object.keys(layout)], dialect);
  for await (const items of pages) {
    for (let at = 0; header || at < items.length; at += ROWS_PER_TURN) {
      const rows = items
        .slice(at, at + ROWS_PER_TURN)
        .map((item) => columns.map((cellOf) => cellOf(item as never)));
      yield header + csvLines(rows, dialect);
      header = '';
      await nextTurn();
    }
  }
}

/**
 * All of a list, read through its own route, so that it holds just what the caller may see. Each page has a
 * transaction of its own, and a slow download therefore holds no connection.
 */
export function sheetOfList(api: Api, list: List, asked: Asked<List>): AsyncGenerator<string, void> {
  // Each page of this report sums the whole period again, so it is read in few.
  const limit = Object.is(list, reportCustomers) ? 5000 : limits.page.most;
  async function* pages(): AsyncGenerator<unknown[]> {
    let cursor: string | null | undefined;
    do {
      const query = { ...(asked.query as object | undefined), cursor, limit };
      const page = (await api.answer(list, { ...asked, query } as never)) as unknown as Page<unknown>;
      yield page.items;
      cursor = page.nextCursor;
    } while (cursor);
  }
  return sheetOf(pages(), layoutOf(list, asked.caller.company), dialectOf(asked));
}
