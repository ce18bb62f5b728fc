import { fieldErrors, invalid, type Problem } from '@cab/core/api/problem';
import type { DriverCommand } from '@cab/core/duty/commands';
import { syncItem, type Verdict } from '@cab/core/sync/schema';
import { type Fix, toFix } from '@cab/core/tracking/fix-rules';
import { z } from 'zod';
import { parserAllowingBlanks } from '../http/blanks.ts';

export interface FixEntry {
  fix: Fix;
  command?: undefined;
  verdict: Verdict;
}

/** An item of a batch, and the verdict on it so far. A malformed one is neither fix nor command. */
export type Entry = FixEntry | { fix?: undefined; command?: DriverCommand; verdict: Verdict };

const parseItem = parserAllowingBlanks(syncItem, null);
const named = z.object({ clientId: z.string().max(100) });

export function readItem(sent: unknown): Entry {
  const { data, error } = parseItem(sent);
  if (error) {
    const { problem } = invalid(fieldErrors(error.issues));
    return {
      verdict: { clientId: named.safeParse(sent).data?.clientId ?? null, outcome: 'refused', problem },
    };
  }
  // As it was sent, in either letter case, so that the caller finds it.
  const verdict: Verdict = { clientId: (sent as typeof data).clientId, outcome: 'applied' };
  return data.type === 'fix' ? { fix: toFix(data), verdict } : { command: data, verdict };
}

export function isFix(entry: Entry): entry is FixEntry {
  return entry.fix !== undefined;
}

export function refuse({ verdict }: Entry, problem: Problem): void {
  verdict.outcome = 'refused';
  verdict.problem = problem;
}
