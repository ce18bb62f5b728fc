import { Unreachable } from '@cab/client/api/caller';
import { problemOf, Refusal, type Problem } from '@cab/core/api/problem';

const unreachable = problemOf(
  503,
  'unreachable',
  'The server can’t be reached. Check your connection and try again.',
);

/** What the caller threw, as something to show. Anything else is a fault of ours, and is thrown on. */
export function problemFrom(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  if (error instanceof Unreachable) return unreachable;
  throw error;
}
