import type { Call } from '@cab/client/api/caller';
import { join, updateMe } from '@cab/core/auth/schema';
import { registerCompany, type Company } from '@cab/core/companies/schema';
import { customers } from '@cab/core/customers/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers, type DriverStatus } from '@cab/core/fleet/drivers';
import { sync } from '@cab/core/sync/schema';
import { toInstant } from '@cab/core/time/calendar';
import { rawTimeZones } from '@vvo/tzdb';
import type { Sessions } from './sessions.ts';

export const OWNER = { name: 'Demo Owner', email: 'owner@demo.example' };

const DRIVERS = Array.from({ length: 13 }, (_, index) => ({
  name: `Demo Driver ${String(index + 1).padStart(2, '0')}`,
  email: `driver${index + 1}@demo.example`,
}));
export const SIMULATED_DRIVERS = DRIVERS.slice(0, -1);
export const VISITING_DRIVER = DRIVERS.at(-1)!;

const MODELS: [model: string, seats: number][] = [
  ['Toyota Corolla', 4],
  ['Skoda Octavia', 4],
  ['Kia Niro', 4],
  ['Ford Tourneo', 8],
];
const CUSTOMERS = [
  ...Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ', (letter) => `Demo Customer ${letter}`),
  ...['Hotel', 'Clinic', 'School'].map((trade) => `Demo ${trade} Account`),
];

/** From the London range that Ofcom keeps for fiction. */
const phoneNumber = (serial: number): string => `+442079460${serial + 100}`;

export async function setStatus(driver: Call, status: DriverStatus): Promise<void> {
  const tap = { type: 'status', status, clientId: crypto.randomUUID(), at: toInstant(Date.now()) };
  await driver(sync, { body: { permission: 'always', items: [tap] } });
}

export async function foundCompany(
  { inBrowser }: Sessions,
  country: string,
): Promise<{ company: Company; owner: Call }> {
  const { call: owner } = await inBrowser(OWNER.email);
  const timezone = rawTimeZones.findLast((zone) => zone.countryCode === country)?.name ?? 'Europe/London';
  const company = await owner(registerCompany, {
    body: { name: 'Demo Cabs', phone: phoneNumber(0), country, timezone },
  });
  await owner(updateMe, { body: { name: OWNER.name } });
  const hire = async ({ name, email }: (typeof DRIVERS)[number], index: number): Promise<void> => {
    const [model, seats] = MODELS[index % MODELS.length]!;
    const driver = await owner(drivers.create, {
      body: { name, phone: phoneNumber(index + 1), licenceNo: `DEMO-${4101 + index}` },
    });
    await owner(cars.create, {
      body: { plate: `DM${61 + index} CAB`, model, seats, defaultDriverId: driver.id },
    });
    const { call } = await inBrowser(email);
    await call(join, { body: { code: driver.inviteCode! } });
    await setStatus(call, 'not_available');
  };
  await Promise.all(DRIVERS.map(hire));
  await Promise.all(
    CUSTOMERS.map((name, index) =>
      owner(customers.create, { body: { name, phone: phoneNumber(index + 101) } }),
    ),
  );
  return { company, owner };
}
