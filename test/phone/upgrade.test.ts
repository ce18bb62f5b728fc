import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { expect, test } from 'vitest';
import { registerFirm } from '../support/firm.ts';
import { openDepot } from './depot.ts';

const { site, hire, buyPhone } = await openDepot();

test('an outbox that release 1.0 wrote still opens, shows its trip and uploads', async () => {
  site.clock.set('2031-07-14T09:00:00Z');
  const { driver, phone, assign, points } = await hire('android', {}, await registerFirm(site));
  const trip = await assign();
  site.clock.set('2031-07-14T11:00:00Z');

  const names = { server: site.url, member: driver.memberId, driver: driver.id, trip: trip.id };
  const dump = readFileSync(join(import.meta.dirname, 'outbox-1.0.sql'), 'utf8');
  const updated = Object.assign(buyPhone('android'), { keychain: phone.keychain });
  const database = new DatabaseSync(join(updated.folder, 'cab-fleet.db'));
  database.exec(dump.replace(/\{(\w+)\}/g, (_, name) => names[name]));
  database.close();

  expect(await updated.view()).toMatchObject({ ended: [{ id: trip.id, fare: 9.5 }], waitingFixes: 4 });
  await updated.open();
  expect(await trip.read()).toMatchObject({ state: 'completed', fare: 9.5, distanceKm: 0.3 });
  expect(await points()).toHaveLength(4);
});
