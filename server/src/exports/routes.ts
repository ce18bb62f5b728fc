import { Readable } from 'node:stream';
import type { Endpoint } from '@cab/core/api/endpoint';
import { exportCompany } from '@cab/core/exports/schema';
import { dayOf } from '@cab/core/time/calendar';
import type { Api, Asked } from '../http/api.ts';
import { companyArchive } from './company-archive.ts';
import { listedFields } from './layouts.ts';
import { type List, sheetOfList } from './sheets.ts';
import { snapshotTaker } from './snapshots.ts';

function isList(endpoint: Endpoint): endpoint is List {
  return !['public', 'user'].includes(endpoint.access) && listedFields(endpoint) !== undefined;
}

function nameFile({ reply, now, caller }: Asked<List>, { path }: Endpoint, extension: string): void {
  const name = [...(path.match(/(?<=\/)\w+/g) ?? []), dayOf(now, caller.company.timezone)].join('-');
  reply.header('content-disposition', `attachment; filename="${name}.${extension}"`);
}

/** Registered after every other feature, since it gives each of their lists a CSV form. */
export function exportRoutes(api: Api): void {
  for (const list of api.endpoints.filter(isList)) {
    api.csv(list, async (asked) => {
      const sheet = sheetOfList(api, list, asked);
      const first = await sheet.next();
      const body = Readable.from(sheet, { objectMode: false });
      body.unshift(first.value);
      nameFile(asked, list, 'csv');
      return body;
    });
  }

  const takeSnapshot = snapshotTaker(api.services.database);
  api.bareRoute(exportCompany, async (asked) => {
    const archive = await companyArchive(asked, await takeSnapshot(asked.caller.company.id));
    nameFile(asked, exportCompany, 'zip');
    return asked.reply.type(exportCompany.download).send(archive);
  });
}
