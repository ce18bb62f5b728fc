type Cell = string | number | null | undefined;

/** Text has no fixed size, and is written as it is. */
interface Encoding {
  oid: number;
  bytes?: number;
  write?(to: DataView, at: number, value: never): void;
}

const POSTGRES_EPOCH = Date.UTC(2000, 0);
const HEADER_BYTES = 20;
const DASH = 45;

/** The value of a hexadecimal digit in either case. */
function nibble(code: number): number {
  return (code & 15) + 9 * (code >> 6);
}

function writeUuid(to: DataView, at: number, id: string): void {
  for (let byte = 0, digit = 0; byte < 16; byte += 1, digit += 2) {
    if (id.charCodeAt(digit) === DASH) digit += 1;
    to.setUint8(at + byte, nibble(id.charCodeAt(digit)) * 16 + nibble(id.charCodeAt(digit + 1)));
  }
}

function writeInstant(to: DataView, at: number, ms: number): void {
  const microseconds = (ms - POSTGRES_EPOCH) * 1000;
  to.setInt32(at, Math.floor(microseconds / 2 ** 32));
  to.setUint32(at + 4, microseconds);
}

// pg writes arrays only as text, which is slow to make and to read.
const encodings = {
  uuid: { oid: 2950, bytes: 16, write: writeUuid },
  xid: { oid: 28, bytes: 4, write: (to, at, xid: string) => to.setUint32(at, Number(xid)) },
  int4: { oid: 23, bytes: 4, write: (to, at, value: number) => to.setInt32(at, value) },
  float8: { oid: 701, bytes: 8, write: (to, at, value: number) => to.setFloat64(at, value) },
  /** From milliseconds since 1970. */
  timestamptz: { oid: 1184, bytes: 8, write: writeInstant },
  text: { oid: 25 },
} satisfies Record<string, Encoding>;

type ColumnType = keyof typeof encodings;

/** An array parameter, in the binary form that PostgreSQL's `array_recv` reads. */
export function arrayOf(type: ColumnType, cells: Cell[]): Buffer {
  const { oid, bytes, write }: Encoding = encodings[type];
  const sizeOf = (cell: Cell): number => (cell == null ? 0 : (bytes ?? Buffer.byteLength(cell as string)));
  const array = Buffer.allocUnsafe(
    cells.reduce<number>((size, cell) => size + 4 + sizeOf(cell), HEADER_BYTES),
  );
  const view = new DataView(array.buffer, array.byteOffset, array.length);
  // Dimensions, flags, the type, the length and the first index. Each cell then follows its size, which is -1 for null.
  let at = [1, 0, oid, cells.length, 1].reduce((offset, field) => array.writeInt32BE(field, offset), 0);
  cells.forEach((cell) => {
    const size = sizeOf(cell);
    view.setInt32(at, cell == null ? -1 : size);
    if (size > 0 && write) write(view, at + 4, cell as never);
    else if (size > 0) array.write(cell as string, at + 4);
    at += 4 + size;
  });
  return array;
}

export interface ParameterTable<Row> {
  /** A sub-select of the rows, with each one's index as `n`. */
  sql: string;
  /** The number of the first parameter after this table's. */
  next: number;
  values(rows: Row[]): Buffer[];
}

/** Passes any number of rows to a prepared statement, as one array for each column, from parameter `first` on. */
export function parameterTable<Row>(
  columns: Record<string, [ColumnType, (row: Row, index: number) => Cell]>,
  first = 1,
): ParameterTable<Row> {
  const all = Object.entries<(typeof columns)[string]>({ ...columns, n: ['int4', (_row, index) => index] });
  // The inner selects hide the arrays' lengths, or PostgreSQL would plan every short one afresh.
  const selected = all.map(
    ([name, [type]], index) => `unnest((select $${first + index}::${type}[])) as ${name}`,
  );
  return {
    sql: `(select ${selected.join(', ')})`,
    next: first + all.length,
    values: (rows) => all.map(([, [type, cell]]) => arrayOf(type, rows.map(cell))),
  };
}
