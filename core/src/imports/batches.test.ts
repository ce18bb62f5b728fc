import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from '../api/limits.ts';
import { batchesOf } from './batches.ts';
import type { PreviewRow } from './schema.ts';

test('every new record is in one batch, and every batch fits a request in any script', async () => {
  const property = fc.property(fc.nat(1200), fc.nat(1500), (count, length) => {
    const rows = Array.from({ length: count }, (_, row): PreviewRow => {
      const record = { id: String(row), name: '客'.repeat((row * 7) % (length + 1)), phone: '' };
      return { row, outcome: row % 9 ? 'new' : 'duplicate', record, messages: [] };
    });
    const batches = batchesOf(rows);
    expect(batches.flat().map(({ id }) => Number(id))).toEqual(
      rows.map(({ row }) => row).filter((row) => row % 9),
    );
    for (const records of batches) {
      expect(records.length).toBeLessThanOrEqual(limits.importBatch);
      expect(Buffer.byteLength(JSON.stringify({ kind: 'customers', records }))).toBeLessThan(
        limits.bodyBytes,
      );
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
