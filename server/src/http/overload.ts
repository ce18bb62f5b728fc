import { overloaded } from '@cab/core/api/problem';

export type Gate = <T>(job: () => Promise<T>, weight?: number) => Promise<T>;

/**
 * Runs jobs while few enough are under way, and refuses the rest at once, so that memory stays bounded when the
 * database is slow. It counts the server's own work only: a client that sends slowly holds no place.
 */
export function overloadGate(most: number): Gate {
  let underWay = 0;
  return async (job, weight = 1) => {
    if (underWay + weight > most) throw overloaded();
    underWay += weight;
    try {
      return await job();
    } finally {
      underWay -= weight;
    }
  };
}
