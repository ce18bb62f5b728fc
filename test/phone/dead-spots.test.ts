import { getMe } from '@cab/core/auth/schema';
import { cars } from '@cab/core/fleet/cars';
import { drivers } from '@cab/core/fleet/drivers';
import { MINUTE, SECOND } from '@cab/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { openDepot } from './depot.ts';
import { SYSTEMS } from './doubles/hardware.ts';

// Only now are the libraries' doubles in place.
const { openSession, signOut } = await import('../../app/src/store/account.ts');
const { site, firm, hire, buyPhone } = await openDepot();

describe.each(SYSTEMS)('on %s, a closed app that is not tracking', (system) => {
  test('sends an End and Not Available when the network returns, takes no position, and then rests', async () => {
    const { phone, pass, startTrip, marker, points } = await hire(system);
    const trip = await startTrip();
    phone.network = 'none';
    await pass(MINUTE, 10);
    await phone.tap({ type: 'end', tripId: trip.id });
    await phone.tap({ type: 'status', status: 'not_available' });
    const offDuty = site.clock.at();
    Object.assign(phone, { deliveries: 0, starts: [] });
    // As when the battery runs out, the app hears nothing of its end.
    phone.kill();
    phone.close();
    await pass(5 * MINUTE, 10);
    phone.network = 'server error';
    await pass(3 * MINUTE, 10);
    expect((await trip.read()).state).toBe('started');

    phone.network = 'fine';
    await pass(MINUTE, 10);
    expect(await trip.read()).toMatchObject({ state: 'completed', distanceKm: expect.closeTo(0.6, 2) });
    expect((await marker()).status).toBe('not_available');
    expect((await points()).filter((point) => point.recorded_at > offDuty)).toEqual([]);

    phone.requests.length = 0;
    await pass(5 * MINUTE, 10);
    expect(phone).toMatchObject({ requests: [], updates: null, deliveries: 0, starts: [] });
    if (system === 'ios') await phone.open();
    expect(phone.networkTask).toBeNull();
  });

  test('tells the server of a sign-out', async () => {
    const { phone, pass, marker } = await hire(system);
    phone.network = 'none';
    await phone.inApp(({ dispatch }) => dispatch(signOut()));
    await expect.poll(() => phone.networkTask).not.toBeNull();
    phone.close();
    phone.network = 'fine';
    expect((await marker()).status).toBe('available');
    await pass(MINUTE);
    expect((await marker()).status).toBe('not_available');
  });

  test('sends what the office saved', async () => {
    const phone = Object.assign(buyPhone(system), { appState: 'active' });
    const { member } = await firm.owner.call(getMe);
    const clientId = crypto.randomUUID();
    await phone.inApp(async ({ services, dispatch, outboxOf }) => {
      await services.token!.write(firm.owner.token);
      await dispatch(openSession());
      phone.network = 'none';
      const body = { plate: system, model: 'Test Estate', seats: 4 };
      await outboxOf(member!.id).send(cars.create, { body }, { clientId, meta: { title: 'Add a car' } });
    });
    await expect.poll(() => phone.networkTask).not.toBeNull();
    phone.kill();
    phone.close();
    phone.network = 'fine';
    site.clock.advance(MINUTE);
    await phone.tick();
    expect(await firm.owner.call(cars.get, { params: { id: clientId } })).toMatchObject({ seats: 4 });
  });

  test('stops trying once the driver is removed', async () => {
    const { driver, phone, pass } = await hire(system);
    phone.network = 'none';
    await phone.tap({ type: 'status', status: 'not_available' });
    phone.close();
    await firm.owner.call(drivers.remove, { params: { id: driver.id } });
    phone.network = 'fine';
    phone.requests.length = 0;
    await pass(5 * MINUTE, 0, 10 * SECOND);
    expect(phone.requests).toHaveLength(1);
  });
});
