import { PassThrough, Readable } from 'node:stream';
import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { listTrips } from '@cab/core/trips/endpoints';
import { ZipFile } from 'yazl';
import type { Api, Asked } from '../http/api.ts';
import { plainLayout } from './layouts.ts';
import { dialectOf, type List, sheetOf, sheetOfList } from './sheets.ts';
import { exportedTables, pagesOfTable } from './tables.ts';

const IMPORTABLE = [cars.list, drivers.list, customers.list, listTrips];

/** The four sheets that import again and, under `tables/`, every stored row. It is read as fast as it is taken. */
export async function companyArchive(api: Api, asked: Asked<List>): Promise<Readable> {
  const { database } = api.services;
  const companyId = asked.caller.company.id;
  const tables = await database.inCompany(companyId, exportedTables);
  const zip = new ZipFile();
  const archive = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void archive.destroy(error);
  zip.on('error', fail);

  function add(path: string, sheet: AsyncIterable<string>): void {
    zip.addReadStreamLazy(`${path}.csv`, { compressionLevel: 3 }, (give) =>
      give(null, Readable.from(sheet, { objectMode: false }).on('error', fail)),
    );
  }

  for (const list of IMPORTABLE) {
    add(
      list.path.slice(1),
      sheetOfList(api, list as List, { ...asked, query: list.query.parse({}) as never }),
    );
  }
  for (const table of tables) {
    const pages = pagesOfTable(database, companyId, table);
    add(`tables/${table.name}`, sheetOf(pages, plainLayout(table.columns), dialectOf(asked)));
  }
  zip.end();
  return archive;
}
