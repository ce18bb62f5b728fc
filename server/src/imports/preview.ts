import { placeRows, STOPS } from '@cab/core/imports/addresses';
import type { Preview, PreviewRow } from '@cab/core/imports/schema';
import type { Database, Scope } from '../db/database.ts';
import { BYTE_ORDER_MARK, COMMAS, csvLines, SEMICOLONS } from '../exports/csv.ts';
import type { AddressFinder } from './addresses.ts';
import type { DraftRow, SheetJob } from './drafts/draft-sheet.ts';
import type { SheetReaders } from './drafts/readers.ts';
import { findKnown } from './known.ts';
import { linkRows } from './links.ts';

const LONGEST_TEXT = 200;

async function checkAgainstCompany(
  scope: Scope,
  { kind, company }: SheetJob,
  rows: DraftRow[],
  claimed: Set<string>,
): Promise<void> {
  const fresh = rows.filter(({ outcome }) => outcome === 'new');
  const findings = await findKnown(
    scope,
    kind,
    fresh.flatMap(({ record }) => record ?? []),
    claimed,
  );
  for (const row of fresh) {
    const known = findings.get(row.record?.id ?? '');
    if (known?.same) Object.assign(row, { outcome: 'duplicate', messages: [] });
    if (known) row.messages.push(known.message);
  }
  await linkRows(scope, kind, rows, company.country);
}

function shown({ row, outcome, record, messages, names, cells }: DraftRow): PreviewRow {
  const text = record ? undefined : cells.filter(Boolean).join(' · ').slice(0, LONGEST_TEXT).toWellFormed();
  return { row, outcome, record, text, messages, names };
}

function unplacedAddresses({ outcome, record }: PreviewRow): string[] {
  if (outcome !== 'new' || !record || !('pickupText' in record)) return [];
  return STOPS.filter((stop) => record[`${stop}Lat`] === null).map((stop) => record[`${stop}Text`]);
}

/** What each row of a file would become. It reads the company a batch at a time, and writes nothing. */
export async function previewSheet(
  {
    database,
    readers,
    findAddresses,
  }: { database: Database; readers: SheetReaders; findAddresses: AddressFinder },
  job: SheetJob,
): Promise<Preview> {
  const { batches, delimiter, ...sheet } = await readers.draft(job);
  const companyId = job.company.id;
  const dialect = delimiter === ';' ? SEMICOLONS : COMMAS;
  const counts = { new: 0, duplicate: 0, skipped: 0, rejected: 0 };
  const claimed = new Set<string>();
  const rows: PreviewRow[] = [];
  let rejectedCsv =
    BYTE_ORDER_MARK +
    csvLines([[...sheet.columns.map(({ header }) => header), 'Why it was rejected']], dialect);

  for (const batch of batches) {
    const drafts: DraftRow[] = JSON.parse(batch);
    await database.inCompany(companyId, (tx) => checkAgainstCompany({ tx, companyId }, job, drafts, claimed));
    const rejected = drafts
      .filter(({ outcome }) => outcome === 'rejected')
      .map(({ cells, messages }) => [...sheet.columns.map((_, at) => cells[at]), messages.join(' ')]);
    rejectedCsv += csvLines(rejected, dialect);
    for (const { outcome } of drafts) counts[outcome] += 1;
    rows.push(...drafts.map(shown));
  }

  const texts = [...new Set(rows.flatMap(unplacedAddresses))];
  const addresses = job.corrections.lookUp
    ? await findAddresses(job.company, texts)
    : texts.map((text) => ({ text, places: null }));
  return {
    ...sheet,
    counts,
    rows: placeRows(rows, addresses),
    addresses,
    rejectedCsv: counts.rejected > 0 ? rejectedCsv : null,
  };
}
