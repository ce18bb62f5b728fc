import { setTimeout as sleep } from 'node:timers/promises';
import { Unreachable } from '@cab/client/api/caller';
import { Refusal } from '@cab/core/api/problem';
import { getMe } from '@cab/core/auth/schema';
import { SECOND } from '@cab/core/time/calendar';
import { SetupError } from '@cab/server/settings/setup-error';
import { seededChance } from '../town/chance.ts';
import type { Area } from './area.ts';
import { OWNER, SIMULATED_DRIVERS } from './company.ts';
import { clockOn } from './driver.ts';
import { simulatedOffice, type Office } from './office.ts';
import type { Sessions } from './sessions.ts';

export interface Simulation {
  area: Area;
  office: Office;
  stop(): Promise<unknown>;
}

async function repeat(step: () => Promise<void>, everyMs: number, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await step().catch((error: unknown) => {
      // The visitor works the same trips, and may get there first.
      if (!(error instanceof Refusal || error instanceof Unreachable)) throw error;
    });
    await sleep(everyMs, null, { signal }).catch(() => null);
  }
}

export async function startSimulation({ serverUrl, onPhone }: Sessions, area: Area): Promise<Simulation> {
  const { call: owner } = await onPhone(OWNER.email);
  if (!(await owner(getMe, {})).company)
    throw new SetupError('The demo company was deleted. Run `npm run dev -- --reset`.');
  const chance = seededChance(Math.random());
  const drivers = await Promise.all(
    SIMULATED_DRIVERS.map(async ({ email }, index) =>
      clockOn(serverUrl, (await onPhone(email)).call, area, area.stops.at(-1 - index)!, chance),
    ),
  );
  const office = simulatedOffice(owner, area, chance);
  await office.open();

  const closing = new AbortController();
  const loops = [
    ...drivers.map((step) => repeat(step, SECOND, closing.signal)),
    repeat(() => office.work(), 20 * SECOND, closing.signal),
  ];
  return {
    area,
    office,
    stop() {
      closing.abort();
      return Promise.all(loops);
    },
  };
}
