import type pg from 'pg';
import { nameKey } from '../language/abbreviations.ts';
import { plainWords } from '../language/words.ts';
import type { CopyWriter } from './copy-writer.ts';
import type { Piece } from './pieces.ts';

// The pieces of one street lie all over a file. PostgreSQL sorts them by name, on disk if it must, so
// that Node holds only one name's pieces at a time.

const STAGED = { table: 'staged_pieces', columns: ['key', 'piece'] };
const ROWS_PER_FETCH = 10_000;

export async function startStaging(client: pg.ClientBase): Promise<void> {
  await client.query(
    'CREATE TEMPORARY TABLE staged_pieces (key text COLLATE "C", piece text) ON COMMIT DROP',
  );
}

export function stagePiece(writer: CopyWriter, piece: Piece): void {
  const key = nameKey(plainWords(piece.name));
  if (key) writer.add(STAGED, [key, JSON.stringify(piece)]);
}

export async function* piecesByName(client: pg.ClientBase, writer: CopyWriter): AsyncGenerator<Piece[]> {
  await writer.finish();
  await client.query(
    'DECLARE by_name NO SCROLL CURSOR FOR SELECT key, piece FROM staged_pieces ORDER BY key',
  );
  let key: string | undefined;
  let pieces: Piece[] = [];
  for (;;) {
    await writer.finish();
    const { rows } = await client.query<{ key: string; piece: string }>(
      `FETCH ${ROWS_PER_FETCH} FROM by_name`,
    );
    if (rows.length === 0) break;
    for (const row of rows) {
      if (row.key !== key && pieces.length > 0) {
        yield pieces;
        pieces = [];
      }
      key = row.key;
      pieces.push(JSON.parse(row.piece) as Piece);
    }
  }
  await client.query('CLOSE by_name');
  if (pieces.length > 0) yield pieces;
}
