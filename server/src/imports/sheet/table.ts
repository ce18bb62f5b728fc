import { limits } from '@cab/core/api/limits';
import { invalid } from '@cab/core/api/problem';
import { type ImportKind, missingFields } from '@cab/core/imports/columns';
import type { Corrections } from '@cab/core/imports/schema';
import { conceptsOf } from '../columns/concepts.ts';
import { type Column, matchColumns } from '../columns/match.ts';
import { csvGrids } from './csv.ts';
import { type Grid, type GridRow, TOP_ROWS, unreadableFile } from './grid.ts';
import { isWorkbook, workbookGrids } from './workbook.ts';

export interface Table extends Pick<Grid, 'tab' | 'delimiter'> {
  tabs: string[];
  columns: Column[];
  /** How many cells the header has, if there is one. */
  width?: number;
  rows: GridRow[];
}

const SAMPLED = 30;
const SUM = /^((sub|grand) ?)?(total[es]?|totaal|sum(m[ae])?|gesamt|yhteensä|razem|toplam|итого):?$/i;
/** How the files begin that people most often pick by mistake. */
const NO_SHEETS = {
  'a PDF': /^%PDF-/,
  'a picture': /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyphei)/s,
  'a text document': /^\{\\rtf/,
  'a web page or XML': /^\s*<(!doctype|html|table|\?xml)/i,
};
const tabConcepts = { drivers: 'driver', cars: 'car', customers: 'customer', trips: 'booking' } as const;

function filled({ cells }: GridRow): number {
  return cells.filter(Boolean).length;
}

function knownHeaders({ cells }: GridRow): number {
  return cells.filter((cell) => conceptsOf(cell).size > 0).length;
}

function hasFigures({ cells }: GridRow): boolean {
  return cells.some((cell) => cell.replace(/\D/g, '').length > cell.length / 3);
}

/** "Total", then nothing but figures, of which none is long enough to be a phone number. */
function isSum({ cells }: GridRow): boolean {
  const [label = '', ...figures] = cells.filter(Boolean);
  return SUM.test(label) && figures.every((cell) => /^\D{0,4}(\d[ .,']?){1,7}\D{0,4}$/.test(cell));
}

function usualWidth(rows: GridRow[]): number {
  return rows.map(filled).sort((a, b) => b - a)[Math.floor(rows.length / 4)] ?? 0;
}

/** The first of the best. */
function best<T>(items: T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Passes over titles and notes above the table. A table that starts with figures has no header. */
function locate(rows: GridRow[]): { header?: GridRow; body: GridRow[] } {
  const top = rows.slice(0, TOP_ROWS);
  const width = usualWidth(top);
  const wide = top.filter((row) => filled(row) > width / 2);
  const named = wide.filter(
    (row) => knownHeaders(row) >= (hasFigures(row) ? Math.max(3, filled(row) / 2) : 2),
  );
  const firstData = wide.findIndex(hasFigures);
  const header = best(named, knownHeaders) ?? best(wide.slice(0, firstData < 0 ? 1 : firstData), filled);
  const start = header ? header.number + 1 : (wide[0]?.number ?? 0);
  const repeatsHeader = ({ cells }: GridRow): boolean =>
    !!header?.cells.every((cell, at) => cell === cells[at]);
  return { header, body: rows.filter((row) => row.number >= start && !repeatsHeader(row) && !isSum(row)) };
}

function columnsOf({ header, body }: ReturnType<typeof locate>): Column[] {
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), header?.cells.length ?? 0);
  return Array.from({ length: width }, (_, at) => ({
    header: header?.cells[at] ?? '',
    samples: body
      .values()
      .map(({ cells }) => cells[at] ?? '')
      .filter(Boolean)
      .take(SAMPLED)
      .toArray(),
  }));
}

/** The columns that are needed count most, then the tab's name, then the other columns. */
function fit(kind: ImportKind, { top, tab = '' }: Grid): number {
  const fields = matchColumns(kind, columnsOf(locate(top)));
  const named = conceptsOf(tab).has(tabConcepts[kind]) ? 1 : 0;
  return (
    -1e8 * missingFields(kind, fields).length +
    1e6 * named +
    1e3 * fields.filter(Boolean).length +
    usualWidth(top)
  );
}

function refuseIfNoSheet(file: Buffer): void {
  const start = file.toString('latin1', 0, 64);
  for (const [what, signature] of Object.entries(NO_SHEETS)) {
    if (!signature.test(start)) continue;
    throw unreadableFile(
      'unreadable_file',
      `This file is ${what}, not a spreadsheet. Save the table as .xlsx or CSV.`,
    );
  }
}

/** Finds the table in a file: its tab or separator, its header and its rows. */
export async function readTable(
  file: Buffer,
  kind: ImportKind,
  { encoding, sheet }: Corrections,
): Promise<Table> {
  refuseIfNoSheet(file);
  const grids = isWorkbook(file) ? await workbookGrids(file) : csvGrids(file, encoding);
  const tabs = grids.flatMap(({ tab, top }) => (tab !== undefined && top.length > 0 ? [tab] : []));
  const grid = sheet ? grids.find(({ tab }) => tab?.trim() === sheet) : best(grids, (one) => fit(kind, one));
  if (!grid) throw invalid({ sheet: 'The file has no such tab.' });

  const most = limits.importRows[kind];
  const { header, body } = locate(grid.rows(2 * most + TOP_ROWS));
  if (body.length === 0) {
    throw unreadableFile(
      'empty_file',
      header ? 'This file has a header but no rows under it.' : 'This file is empty.',
    );
  }
  if (body.length > most) {
    const detail = `This file has more than ${most.toLocaleString('en')} rows. Split it, and import one part at a time.`;
    throw unreadableFile('too_many_rows', detail);
  }
  const { tab, delimiter } = grid;
  return {
    tabs,
    tab,
    delimiter,
    columns: columnsOf({ header, body }),
    width: header?.cells.length,
    rows: body,
  };
}
