import { type Encoding, encodingNames } from '@cab/core/imports/schema';
import { CsvError, parse } from 'csv-parse/sync';
import { type Grid, type GridRow, gridRow, TOP_ROWS, unreadableFile } from './grid.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;
// The parser's own `rtrim` would refuse a name such as `"Bob" Smith`.
const QUOTED_THEN_SPACED = /^"(.*)" +$/s;

function decode(file: Uint8Array, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw unreadableFile(
      'wrong_encoding',
      `This file's encoding is not ${encodingNames[encoding]}. Choose the one that it was saved in (Excel often ` +
        'uses Windows-1252), or save it again as "CSV UTF-8" or .xlsx.',
    );
  }
}

function split(text: string, delimiter: string, most: number): { rows: GridRow[]; error?: unknown } {
  const rows: GridRow[] = [];
  let seen = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      to: most,
      on_record: (cells, { empty_lines }) => {
        const row = gridRow(
          (seen += 1) + empty_lines,
          cells.map((cell) => cell.replace(QUOTED_THEN_SPACED, '$1')),
        );
        if (row) rows.push(row);
        return row && [];
      },
    });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) return { rows, error };
    const number = seen + Number(error.empty_lines) + 1;
    const detail = `Row ${number} opens a quotation mark that is never closed. Mend that row, or save the file again.`;
    return { rows, error: unreadableFile('unreadable_file', detail) };
  }
}

export function csvGrids(file: Uint8Array, encoding: Encoding): Grid[] {
  const text = decode(file, encoding);
  return DELIMITERS.map((delimiter) => ({
    delimiter,
    top: split(text.slice(0, SAMPLE_LENGTH), delimiter, TOP_ROWS).rows,
    rows(most) {
      const { rows, error } = split(text, delimiter, most);
      if (error) throw error;
      return rows;
    },
  }));
}
