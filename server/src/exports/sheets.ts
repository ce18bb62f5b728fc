import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Endpoint } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import { DECIMAL_COMMA } from '@cab/core/exports/schema';
import { reportCustomers } from '@cab/core/reports/schema';
import type { Api, Asked } from '../http/api.ts';
import { BYTE_ORDER_MARK, COMMAS, csvLines, type Dialect, SEMICOLONS } from './csv.ts';
import { type Layout, layoutOf } from './layouts.ts';

export type List = Endpoint & { access: 'member' };

export interface PageWanted {
  cursor?: string;
  limit: number;
}

const ROWS_PER_PAGE = 1000;
const ROWS_PER_TURN = 200;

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

/** Every page of a list. The database reads each one while the one before is written out. */
export async function* pagesOf(
  read: (page: PageWanted) => Promise<Page<unknown>>,
  limit = ROWS_PER_PAGE,
): AsyncGenerator<unknown[]> {
  let next: Promise<Page<unknown>> | undefined = read({ cursor: undefined, limit });
  while (next) {
    const { items, nextCursor }: Page<unknown> = await next;
    next = nextCursor ? read({ cursor: nextCursor, limit }) : undefined;
    // A failure is thrown when its page is asked for, which may be much later or never.
    next?.catch(() => {});
    yield items;
  }
}

/**
 * All of a list, read through its own route, so that it holds just what the caller may see. Each page has a
 * transaction of its own, and a slow download therefore holds no connection.
 */
export function sheetOfList(api: Api, list: List, asked: Asked<List>): AsyncGenerator<string, void> {
  const read = (page: PageWanted): Promise<Page<unknown>> =>
    api.answer(list, {
      ...asked,
      query: { ...(asked.query as object | undefined), ...page },
    } as never) as never;
  // Each page of this report sums the whole period again, so it is read in few.
  const pages = Object.is(list, reportCustomers) ? pagesOf(read, 5000) : pagesOf(read);
  return sheetOf(pages, layoutOf(list, asked.caller.company), dialectOf(asked));
}
