import { limits } from '@cab/core/api/limits';
import { Refusal } from '@cab/core/api/problem';
import { DAY, SECOND, toInstant } from '@cab/core/time/calendar';
import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import { type Grid, gridRow, TOP_ROWS, unreadableFile } from './grid.ts';

const ZIP = '504b0304';
const OLD_OR_LOCKED = 'd0cf11e0';
/** Unpacks to 8 MB at most. */
const STEP_BYTES = 8192;
const ERROR_CELL = /(<(?:\w+:)?c\b[^<>]*) t="e"/g;
/** Day 1 of the two calendars that a workbook may use. */
const SECOND_DAYS = [Date.UTC(1899, 11, 31), Date.UTC(1904, 0, 2)];

export function isWorkbook(file: Buffer): boolean {
  return [ZIP, OLD_OR_LOCKED].includes(file.toString('hex', 0, 4));
}

/** Counts what really comes out as well as what the archive declares, which may be a lie. */
function unpack(file: Buffer): [name: string, content: Buffer][] {
  const parts: [string, Buffer][] = [];
  const bytes = { declared: 0, unpacked: 0 };
  const archive = new Unzip((entry) => {
    bytes.declared += entry.originalSize ?? 0;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) return;
      bytes.unpacked += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.push([entry.name, Buffer.concat(chunks.splice(0))]);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < file.length; at += STEP_BYTES) {
    archive.push(file.subarray(at, at + STEP_BYTES));
    if (Math.max(bytes.declared, bytes.unpacked) <= limits.unpackedBytes) continue;
    const most = limits.unpackedBytes / 2 ** 20;
    throw unreadableFile(
      'too_large',
      `This workbook unpacks to more than ${most} MB. Save the tab that you need as CSV.`,
    );
  }
  return parts;
}

/** The reader gives a cell such as `#DIV/0!` as empty. Marked as a formula's text, it reads as it does in a CSV. */
function withErrorsAsText(file: Buffer): Buffer {
  const parts = unpack(file);
  const hasErrors = (content: Buffer): boolean => content.includes(' t="e"');
  if (!parts.some(([, content]) => hasErrors(content))) return file;
  const mend = (content: Buffer): Buffer =>
    Buffer.from(content.toString('latin1').replace(ERROR_CELL, '$1 t="str"'), 'latin1');
  const mended = parts.map(
    ([name, content]) => [name, hasErrors(content) ? mend(content) : content] as const,
  );
  return Buffer.from(zipSync(Object.fromEntries(mended), { level: 0 }));
}

/** The reader knows Excel's `date1904="1"`, but not LibreOffice's `"true"`, whose dates it gives four years early. */
function missedEpochMs(file: Buffer): number {
  const [settings] = Object.values(unzipSync(file, { filter: ({ name }) => name === 'xl/workbook.xml' }));
  return settings && strFromU8(settings).includes('date1904="true"') ? 1462 * DAY : 0;
}

/** A workbook's dates have no zone, and arrive as if in UTC. A time alone is on the day that its calendar starts. */
function spellDate(ms: number, withTime: boolean): string {
  const iso = toInstant(Math.round(ms / SECOND) * SECOND);
  const [day, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (day < '1905') return time;
  return withTime ? `${day} ${time}` : day;
}

/** Three decimals get a fourth, or they could be taken for thousands. */
function spellNumber(number: number): string {
  return String(Number(number.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
}

function gridOf({ sheet, data }: Sheet, earlyByMs: number): Grid {
  // Midnight is a time only in a column that has other times too.
  const timed = new Map<number, Date>();
  for (const values of data) {
    values.forEach(
      (value, column) => value instanceof Date && value.getTime() % DAY !== 0 && timed.set(column, value),
    );
  }
  // A typed 24:00 is kept as day 1, but some programs put all of a column's times on that day.
  const isEndOfDay = (ms: number, column: number): boolean =>
    SECOND_DAYS.includes(ms) && (timed.get(column)?.getTime() ?? -Infinity) < ms;
  const spell = (value: unknown, column: number): string => {
    if (value instanceof Date && isEndOfDay(value.getTime(), column)) return '24:00';
    if (value instanceof Date)
      return Number.isNaN(value.getTime()) ? '' : spellDate(value.getTime() + earlyByMs, timed.has(column));
    return typeof value === 'number' ? spellNumber(value) : String(value ?? '');
  };
  const rows: Grid['rows'] = (most) =>
    data
      .values()
      .map((values, index) => gridRow(index + 1, values.map(spell)))
      .filter((row) => row !== null)
      .take(most)
      .toArray();
  return { tab: sheet, top: rows(TOP_ROWS), rows };
}

export async function workbookGrids(file: Buffer): Promise<Grid[]> {
  try {
    const readable = withErrorsAsText(file);
    const earlyByMs = missedEpochMs(file);
    return (await readWorkbook(readable)).map((sheet) => gridOf(sheet, earlyByMs));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile(
      'unreadable_file',
      "This can't be read as a workbook: it is damaged, has a password, or is .xls, .ods or another kind. Save it as .xlsx or CSV.",
    );
  }
}
