interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Options<Job> {
  /** How many groups may be under way at once. */
  lanes: number;
  /** A group takes no more jobs once their sizes add up to this. */
  fullAt: number;
  sizeOf?(job: Job): number;
}

/**
 * Lets jobs share a trip to the database. Those that arrive while the lanes are busy go together in the next group,
 * with no timer: a lone job waits for nothing, and groups grow with the load. `run` answers in the jobs' order.
 * A job never joins a group that has left, so it sees all that was committed before it came.
 */
export function grouped<Job, Result>(
  run: (jobs: Job[]) => Promise<Result[]>,
  { lanes, fullAt, sizeOf = () => 1 }: Options<Job>,
): (job: Job) => Promise<Result> {
  const waiting: Waiting<Job, Result>[] = [];
  let free = lanes;
  let boarding = false;

  function board(): void {
    if (boarding || free === 0 || waiting.length === 0) return;
    boarding = true;
    setImmediate(() => void leave());
  }

  async function leave(): Promise<void> {
    let size = 0;
    const last = waiting.findIndex(({ job }) => (size += sizeOf(job)) >= fullAt);
    const group = waiting.splice(0, last + 1 || waiting.length);
    boarding = false;
    free -= 1;
    board();
    try {
      const results = await run(group.map(({ job }) => job));
      group.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    free += 1;
    board();
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      board();
    });
}
