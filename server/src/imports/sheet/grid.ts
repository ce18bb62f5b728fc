import { stripVTControlCharacters } from 'node:util';
import { limits } from '@cab/core/api/limits';
import { type Refusal, refusal } from '@cab/core/api/problem';
import { unmark } from '../../exports/spreadsheet-text.ts';

/** A row that is not empty, with the number that a spreadsheet shows beside it. */
export interface GridRow {
  number: number;
  cells: string[];
}

/** One way to read a file: a workbook's tab, or text split at one separator. */
export interface Grid {
  tab?: string;
  delimiter?: string;
  /** The first rows, to judge it by. */
  top: GridRow[];
  rows(most: number): GridRow[];
}

export const TOP_ROWS = 60;
/** Above the limit of every field, so a cell that is cut here is refused all the same. */
const LONGEST_CELL = 2000;

export function unreadableFile(code: string, detail: string): Refusal {
  return refusal(422, code, detail);
}

function tidy(cell: string): string {
  if (cell === '') return cell;
  const text = stripVTControlCharacters(cell.trim().slice(0, LONGEST_CELL).toWellFormed())
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\P{Cc}\n]|[\u200b\u200e\u200f\u202a-\u202e]/gu, '');
  return unmark(text.trim());
}

export function gridRow(number: number, raw: string[]): GridRow | null {
  const width = raw.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (width > limits.importColumns) {
    throw unreadableFile(
      'too_many_columns',
      `Row ${number} has more than ${limits.importColumns} columns. Delete those that you don't need.`,
    );
  }
  const cells = raw.slice(0, width).map(tidy);
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(cell)) ? { number, cells } : null;
}
