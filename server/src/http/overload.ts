import { limits } from '@cab/core/api/limits';
import { refusal } from '@cab/core/api/problem';

/**
 * Runs jobs while few enough are under way, and refuses the rest at once, so that memory stays bounded when the
 * database is slow. It counts the server's own work only: a client that sends slowly holds no place.
 */
export function overloadGate(): <T>(job: () => Promise<T>) => Promise<T> {
  let underWay = 0;
  return async (job) => {
    if (underWay >= limits.requestsInFlight)
      throw refusal(503, 'overloaded', 'The server is busy. Try again shortly.');
    underWay += 1;
    try {
      return await job();
    } finally {
      underWay -= 1;
    }
  };
}
