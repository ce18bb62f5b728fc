import { setImmediate } from 'node:timers/promises';

const LONGEST_GATHERING_MS = 5;

interface Group<Job, Result> extends PromiseWithResolvers<Result[]> {
  jobs: Job[];
  size: number;
}

interface Options<Job> {
  /** How many groups may be under way at once, when full ones are waiting. */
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
  const waiting: Group<Job, Result>[] = [];
  let free = lanes;

  /** Lets in the requests that have already arrived, for as long as each turn of the event loop brings more. */
  async function gather(): Promise<void> {
    const until = performance.now() + LONGEST_GATHERING_MS;
    let size: number | undefined;
    do {
      size = waiting[0]?.size;
      await setImmediate();
    } while (size !== waiting[0]?.size && performance.now() < until);
  }

  async function drive(): Promise<void> {
    free -= 1;
    // Small groups cost more per job, so a group that is still filling is left to the last busy lane.
    while (waiting.length > (free === lanes - 1 ? 0 : 1)) {
      await gather();
      const group = waiting.shift();
      if (group) await run(group.jobs.splice(0)).then(group.resolve, group.reject);
    }
    free += 1;
  }

  return (job) => {
    let group = waiting.at(-1);
    if (!group || group.size >= fullAt)
      waiting.push((group = { jobs: [], size: 0, ...Promise.withResolvers() }));
    const index = group.jobs.push(job) - 1;
    group.size += sizeOf(job);
    if (free === lanes || (free > 0 && waiting.length > 1)) void drive();
    return group.promise.then((results) => results[index] as Result);
  };
}
