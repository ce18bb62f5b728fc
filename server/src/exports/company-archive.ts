import { finished, PassThrough, Readable } from 'node:stream';
import type { Endpoint } from '@cab/core/api/endpoint';
import type { Page } from '@cab/core/api/fields';
import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { listTrips } from '@cab/core/trips/endpoints';
import { ZipFile } from 'yazl';
import { listCustomers } from '../customers/customer-queries.ts';
import type { Tx } from '../db/database.ts';
import { listCars } from '../fleet/cars.ts';
import { listDrivers } from '../fleet/driver-queries.ts';
import type { Asked } from '../http/api.ts';
import { publishing, type Work } from '../live/work.ts';
import { listTripsPage } from '../trips/list-trips.ts';
import { layoutOf, plainLayout } from './layouts.ts';
import { dialectOf, type List, pagesOf, sheetOf } from './sheets.ts';
import type { Snapshot } from './snapshots.ts';
import { exportedTables, pageOfTable } from './tables.ts';

const IMPORTABLE: [Endpoint, (work: Work, query: never) => Promise<Page<unknown>>][] = [
  [cars.list, listCars],
  [drivers.list, listDrivers],
  [customers.list, listCustomers],
  [listTrips, listTripsPage],
];

/** A generator, since which files were late is known only when all have been read. */
function* about(instant: string, lateFiles: Set<string>): Generator<string> {
  yield `These files show the company as it stood at ${instant}.\r\n`;
  if (lateFiles.size === 0) return;
  yield 'The files below are exceptions, because the download took long or others were under way.\r\n';
  yield 'They may also hold changes that were made after that time.\r\n\r\n';
  for (const path of lateFiles) yield `${path}\r\n`;
}

/** The four sheets that import again and, under `tables/`, every stored row. It is read as fast as it is taken. */
export async function companyArchive(asked: Asked<List>, snapshot: Snapshot): Promise<Readable> {
  const {
    now,
    reply,
    caller: { company, member: actor },
  } = asked;
  const companyId = company.id;
  finished(reply.raw, snapshot.giveUp);
  const { value: tables } = await snapshot.read(exportedTables);
  const zip = new ZipFile();
  const archive = zip.outputStream.pipe(new PassThrough());
  const fail = (error: Error): void => void archive.destroy(error);
  zip.on('error', fail);
  const lateFiles = new Set<string>();

  function add(path: string, text: AsyncIterable<string> | Iterable<string>): void {
    zip.addReadStreamLazy(path, { compressionLevel: 3 }, (give) =>
      give(null, Readable.from(text, { objectMode: false }).on('error', fail)),
    );
  }

  async function readFor<T>(path: string, job: (tx: Tx) => Promise<T>): Promise<T> {
    const { value, late } = await snapshot.read(job);
    if (late) lateFiles.add(path);
    return value;
  }

  for (const [list, pageOf] of IMPORTABLE) {
    const path = `${list.path.slice(1)}.csv`;
    const pages = pagesOf((page) => {
      const query = { ...(list.query?.parse({}) as object), ...page } as never;
      return readFor(path, (tx) =>
        publishing({ tx, companyId, company, actor, now }, (work) => pageOf(work, query)),
      );
    });
    add(path, sheetOf(pages, layoutOf(list, company), dialectOf(asked)));
  }
  for (const table of tables) {
    const path = `tables/${table.name}.csv`;
    const pages = pagesOf((page) => readFor(path, (tx) => pageOfTable({ tx, companyId }, table, page)));
    add(path, sheetOf(pages, plainLayout(table.columns), dialectOf(asked)));
  }
  add('about.txt', about(now, lateFiles));
  zip.end();
  return archive;
}
