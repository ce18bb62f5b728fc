import { join } from '@cab/core/auth/schema';
import { registerCompany } from '@cab/core/companies/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { inviteStaff } from '@cab/core/staff/schema';
import { createTrip } from '@cab/core/trips/endpoints';
import { type Site, signIn } from './site.ts';

let serial = 0;

export function restartNumbering() {
  serial = 0;
}

/** A valid London number from the range that Ofcom keeps for fiction. */
export function newPhone() {
  return `+442079460${String(serial++ % 1000).padStart(3, '0')}`;
}

export type Firm = Awaited<ReturnType<typeof registerFirm>>;

/** A new company, British unless told otherwise, made through the API. */
export async function registerFirm(site: Site, fields = {}) {
  const owner = await signIn(site);
  const body = { name: 'Test Cabs', phone: newPhone(), country: 'GB', timezone: 'Europe/London', ...fields };
  const company = await owner.call(registerCompany, { body });

  async function joinWith(code: string | null) {
    const session = await signIn(site);
    await session.call(join, { body: { code: code! } });
    return session;
  }

  const inviteDriver = (driver = {}) =>
    owner.call(drivers.create, { body: { name: `Test Driver ${serial}`, phone: newPhone(), ...driver } });

  return {
    company,
    owner,
    /** A driver's record, with its invite unused. */
    inviteDriver,
    /** A driver who has joined on a phone: the session, with the record's id and name. */
    async addDriver(driver = {}) {
      const { id, name, inviteCode } = await inviteDriver(driver);
      return { ...(await joinWith(inviteCode)), id, name };
    },
    async addStaff(role: 'owner' | 'dispatcher' = 'dispatcher', name = `Test Dispatcher ${serial++}`) {
      const { id, inviteCode } = await owner.call(inviteStaff, { body: { name, role } });
      return { ...(await joinWith(inviteCode)), id, name };
    },
    /** Unassigned and due now unless told otherwise. */
    bookTrip(trip = {}, clientId?: string) {
      const usual = {
        customer: { name: 'Test Customer A', phone: '020 7946 0999' },
        pickupText: '12 High Street',
        dropText: 'Airport',
        scheduledAt: new Date().toISOString(),
      };
      return owner.call(createTrip, { body: { ...usual, ...trip } }, clientId);
    },
    addCar: (car = {}) =>
      owner.call(cars.create, {
        body: { plate: `TEST ${serial++}`, model: 'Test Saloon', seats: 4, ...car },
      }),
  };
}
