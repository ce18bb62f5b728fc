import { pathOf } from '@cab/client/api/caller';
import type { Endpoint, Input } from '@cab/core/api/endpoint';
import { batchesOf } from '@cab/core/imports/batches';
import type { ImportKind } from '@cab/core/imports/columns';
import { confirmImport, type Preview, previewImport } from '@cab/core/imports/schema';
import type { Session } from './site.ts';

type File = string | Uint8Array;
type Corrections = NonNullable<Input<typeof previewImport>['query']>;

export function preview(user: Pick<Session, 'call'>, kind: ImportKind, file: File, query: Corrections = {}) {
  return user.call(previewImport, { params: { kind }, query, body: Buffer.from(file) });
}

/** Adds a preview's new rows as the app does, and gives how many were added. */
export async function confirm(
  user: Pick<Session, 'call'>,
  kind: ImportKind,
  { rows }: Pick<Preview, 'rows'>,
) {
  let added = 0;
  for (const records of batchesOf(rows)) {
    added += (await user.call(confirmImport, { body: { kind, records: records as never } })).added;
  }
  return added;
}

export async function importSheet(user: Session, kind: ImportKind, file: File, query?: Corrections) {
  return confirm(user, kind, await preview(user, kind, file, query));
}

export function download<E extends Endpoint>(
  site: { url: string },
  user: Pick<Session, 'headers'>,
  endpoint: E,
  input = {} as Input<E>,
  accept = 'text/csv',
) {
  return fetch(site.url + pathOf(endpoint, input), { headers: { ...user.headers, accept } });
}
