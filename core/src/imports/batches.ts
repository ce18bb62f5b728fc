import { limits } from '../api/limits.ts';
import type { ImportRecord, PreviewRow } from './schema.ts';

// A UTF-16 unit takes three bytes at most, and the rest leaves room for the envelope.
const MOST_UNITS = limits.bodyBytes / 3 - 1000;

function driverOf(record: ImportRecord): string {
  return ('driverId' in record && record.driverId) || '';
}

/** A preview's new records, in batches that fit a request. A driver's trips stay together, so that they make one alert. */
export function batchesOf(rows: PreviewRow[]): ImportRecord[][] {
  const records = rows.flatMap(({ outcome, record }) => (outcome === 'new' && record ? [record] : []));
  const batches: ImportRecord[][] = [];
  let units = 0;
  for (const record of records.sort(
    (a, b) => Number(driverOf(a) > driverOf(b)) - Number(driverOf(a) < driverOf(b)),
  )) {
    const size = JSON.stringify(record).length + 1;
    const batch = batches.at(-1);
    const fits = batch && batch.length < limits.importBatch && units + size <= MOST_UNITS;
    if (fits) batch.push(record);
    else batches.push([record]);
    units = fits ? units + size : size;
  }
  return batches;
}
