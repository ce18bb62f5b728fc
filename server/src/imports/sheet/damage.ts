import type { ImportField } from '@cab/core/imports/columns';
import type { Table } from './table.ts';

/** Says what is wrong with a row of CSV whose cells have slipped out of their columns. */
export function damageFinder(
  { delimiter, width = Infinity, rows }: Table,
  fields: (ImportField | null)[],
): (cells: string[]) => string | undefined {
  // In a few rows, a cell past the header means that the others have shifted. In most, it is a column with no name.
  const hasUnnamedColumn =
    fields[width] || rows.filter(({ cells }) => cells.length > width).length > rows.length / 2;
  return (cells) => {
    if (!delimiter) return undefined;
    const swallowsRows = (cell: string): boolean =>
      cell.startsWith('"') && cell.includes('\n') && cell.split(delimiter).length >= cells.length;
    if (cells.some(swallowsRows))
      return 'A stray quotation mark has joined the next rows to this one. Remove it.';
    if (cells.length <= width || hasUnnamedColumn) return undefined;
    return 'It has more cells than the header. Put quotation marks around any value that contains the separator.';
  };
}
