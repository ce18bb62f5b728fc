import { refusal } from '@cab/core/api/problem';
import { confirmImport, lookUpAddresses, previewImport } from '@cab/core/imports/schema';
import type { Api } from '../http/api.ts';
import { addressFinder } from './addresses.ts';
import { addBatch } from './confirm.ts';
import { sheetReaders } from './drafts/readers.ts';
import { previewSheet } from './preview.ts';

export function importRoutes(api: Api): void {
  const readers = sheetReaders(api.services);
  const findAddresses = addressFinder(api.services);
  api.app.addHook('onClose', readers.close);

  api.bareRoute(previewImport, ({ params, query, body: file = new Uint8Array(), caller, now }) => {
    if (!(file instanceof Uint8Array))
      throw refusal(415, 'not_a_file', 'Send the file as application/octet-stream.');
    const job = { file, kind: params.kind, company: caller.company, corrections: query, now };
    return previewSheet({ database: api.services.database, readers, findAddresses }, job);
  });
  api.bareRoute(lookUpAddresses, async ({ body, caller }) => ({
    items: await findAddresses(caller.company, body.texts),
  }));
  api.route(confirmImport, (work, { body }) => addBatch(work, body));
}
