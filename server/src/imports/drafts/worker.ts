import { limits } from '@cab/core/api/limits';
import { type Problem, Refusal } from '@cab/core/api/problem';
import { draftSheet, type DraftSheet, type SheetJob } from './draft-sheet.ts';

/** The rows travel as JSON, a batch in each string, so that the server unpacks a little at a time. */
export type PackedSheet = Omit<DraftSheet, 'rows'> & { batches: string[] };
export type SheetOutcome = PackedSheet | { problem: Problem };

export default async function draftAndPack(job: SheetJob): Promise<SheetOutcome> {
  try {
    const { rows, ...sheet } = await draftSheet(job);
    const batches = [];
    while (rows.length > 0) batches.push(JSON.stringify(rows.splice(0, limits.importBatch)));
    return { ...sheet, batches };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem };
    throw error;
  }
}
