import type { Endpoint } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import { limits } from '@cab/core/api/limits';
import { DECIMAL_COMMA } from '@cab/core/exports/schema';
import type { Api, Asked } from '../http/api.ts';
import { BYTE_ORDER_MARK, COMMAS, csvLines, type Dialect, SEMICOLONS } from './csv.ts';
import { type Layout, layoutOf } from './layouts.ts';

export type List = Endpoint & { access: 'member' };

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
    yield (
      header +
      csvLines(
        items.map((item) => columns.map((cellOf) => cellOf(item as never))),
        dialect,
      )
    );
    header = '';
  }
}

/**
 * All of a list, read through its own route, so that it holds just what the caller may see. Each page has a
 * transaction of its own, and a slow download therefore holds no connection.
 */
export function sheetOfList(api: Api, list: List, asked: Asked<List>): AsyncGenerator<string, void> {
  async function* pages(): AsyncGenerator<unknown[]> {
    let cursor: string | null | undefined;
    do {
      const query = { ...(asked.query as object | undefined), cursor, limit: limits.page.most };
      const page = (await api.answer(list, { ...asked, query } as never)) as unknown as Page<unknown>;
      yield page.items;
      cursor = page.nextCursor;
    } while (cursor);
  }
  return sheetOf(pages(), layoutOf(list, asked.caller.company), dialectOf(asked));
}
