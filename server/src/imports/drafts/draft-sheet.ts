import { invalid } from '@cab/core/api/problem';
import type { Company } from '@cab/core/companies/schema';
import {
  fieldNames,
  fieldsOf,
  type ImportField,
  type ImportKind,
  mayRepeat,
  missingFields,
} from '@cab/core/imports/columns';
import { type Corrections, importRecords, type Preview, type PreviewRow } from '@cab/core/imports/schema';
import { v5 as uuidFrom } from 'uuid';
import type { z } from 'zod';
import { matchColumns } from '../columns/match.ts';
import { damageFinder } from '../sheet/damage.ts';
import { readTable, type Table } from '../sheet/table.ts';
import { readState, readYes } from '../values/keywords.ts';
import { draftCar, draftCustomer, draftDriver } from './directories.ts';
import { type Draft, Row } from './row.ts';
import { tripDrafter } from './trips.ts';

export interface SheetJob {
  file: Uint8Array;
  kind: ImportKind;
  company: Company;
  corrections: Corrections;
  now: string;
}

export type DraftRow = PreviewRow & Pick<Draft, 'links'> & { cells: string[] };
export type DraftSheet = Pick<Preview, 'sheets' | 'sheet' | 'columns' | 'missing' | 'ambiguous'> &
  Pick<Table, 'delimiter'> & { rows: DraftRow[] };

const drafters = { drivers: draftDriver, cars: draftCar, customers: draftCustomer };
const pastStates = {
  cancelled: 'Cancelled, so it is not booked.',
  completed: 'Already completed, so it is not booked.',
  started: 'Already under way, so it is not booked.',
  open: undefined,
};

function chosenFields(
  kind: ImportKind,
  table: Table,
  chosen: (ImportField | null)[],
): (ImportField | null)[] {
  const fields = table.columns.map((_, at) => chosen[at] ?? null);
  for (const [at, field] of fields.entries()) {
    if (!field) continue;
    if (!fieldsOf[kind].includes(field))
      throw invalid({ columns: `A sheet of ${kind} has no "${fieldNames[field]}".` });
    if (fields.indexOf(field) < at && !mayRepeat(field))
      throw invalid({ columns: `Only one column can be "${fieldNames[field]}".` });
  }
  return fields;
}

function describe({ path, message }: z.core.$ZodIssue): string {
  const field = String(path.at(-1)).replace(/Text$/, '').replace('scheduledAt', 'date') as ImportField;
  return `${fieldNames[field]}: ${message}`;
}

/** All that can be told from the file alone. */
export async function draftSheet({ file, kind, company, corrections, now }: SheetJob): Promise<DraftSheet> {
  const table = await readTable(Buffer.from(file.buffer, file.byteOffset, file.length), kind, corrections);
  const fields = corrections.columns
    ? chosenFields(kind, table, corrections.columns)
    : matchColumns(kind, table.columns);
  const missing = missingFields(kind, fields);
  const lines = table.rows.map((line) => ({
    ...line,
    row: new Row(line.cells, fields),
  }));
  const { draft, ambiguous } =
    kind === 'trips'
      ? tripDrafter(
          lines.map(({ row }) => row),
          company,
          corrections,
        )
      : { draft: (row: Row) => drafters[kind](row, company.country), ambiguous: {} };

  const damageOf = damageFinder(table, fields);
  const earlier = new Map<string, Map<string, number>>();
  const rows = (missing.length > 0 ? [] : lines).map(({ number, cells, row }): DraftRow => {
    const base = { row: number, cells, record: null };
    const damage = damageOf(cells);
    if (damage) return { ...base, outcome: 'rejected', messages: [damage] };
    const past = readYes(row.text('archived'))
      ? 'Archived, so it is not added.'
      : pastStates[readState(row.text('state')) ?? 'open'];
    if (past) return { ...base, outcome: 'skipped', messages: [past] };
    const errors = row.formulaErrors();
    if (errors.length > 0) return { ...base, outcome: 'rejected', messages: errors };
    const { identity, fields: values, links } = draft(row);
    if (row.faults.length > 0) return { ...base, outcome: 'rejected', messages: row.faults };

    // A party may book two cars for one journey. Those rows differ somewhere, if only in their reference.
    const key = JSON.stringify([kind, ...identity]);
    const variant = kind === 'trips' ? JSON.stringify(cells) : '';
    const variants = earlier.get(key) ?? new Map<string, number>();
    const twin = variants.get(variant);
    const id = uuidFrom(
      `${company.id} ${key} ${twin ? [...variants.keys()].indexOf(variant) : variants.size}`,
      uuidFrom.URL,
    );
    const { data: record, error } = importRecords[kind].safeParse({ id, ...values });
    if (error) return { ...base, outcome: 'rejected', messages: error.issues.map(describe) };
    if (twin) return { ...base, record, outcome: 'duplicate', messages: [`The same as row ${twin}.`] };
    if ('scheduledAt' in record && record.scheduledAt < now) row.notes.push('This time has passed.');
    earlier.set(key, variants.set(variant, number));
    return { ...base, record, links, outcome: 'new', messages: row.notes };
  });

  const columns = table.columns.map(({ header, samples }, at) => ({
    header,
    sample: samples[0] ?? '',
    field: fields[at] ?? null,
  }));
  return {
    sheets: table.tabs,
    sheet: table.tab ?? null,
    delimiter: table.delimiter,
    columns,
    missing,
    ambiguous,
    rows,
  };
}
