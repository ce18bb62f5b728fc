import { overloaded } from '@cab/core/api/problem';

interface Line {
  running: number;
  waiting: Set<() => void>;
}

function turnIn({ waiting }: Line, patienceMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      waiting.delete(begin);
      reject(overloaded());
    }, patienceMs);
    function begin(): void {
      waiting.delete(begin);
      clearTimeout(timer);
      resolve();
    }
    waiting.add(begin);
  });
}

/**
 * Keeps one company from taking all of something that companies share, such as a pool's connections. Past its share,
 * its jobs wait in a line of its own, and not ahead of everyone else's.
 */
export function takingTurns(
  share: number,
  patienceMs: number,
): <T>(companyId: string, job: () => Promise<T>) => Promise<T> {
  const lines = new Map<string, Line>();
  return async (companyId, job) => {
    const line = lines.get(companyId) ?? { running: 0, waiting: new Set() };
    lines.set(companyId, line);
    if (line.running < share) line.running += 1;
    else await turnIn(line, patienceMs);
    try {
      return await job();
    } finally {
      const [next] = line.waiting;
      if (next) next();
      else if (--line.running === 0) lines.delete(companyId);
    }
  };
}
