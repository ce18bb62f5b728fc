import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { HOUR } from '@cab/core/time/calendar';
import { describe, expect, test } from 'vitest';
import { openDepot } from '../phone/depot.ts';
import { officeOutboxOn, PHONE_FILE, readAs, RELEASES, SERVER_URL } from './kept.ts';

describe.each(readdirSync(RELEASES))('what release %s stored', async (release) => {
  const kept = (name) => readFileSync(join(RELEASES, release, name), 'utf8');
  const { at, owner, driverToken, unsent, answers } = JSON.parse(kept('facts.json'));
  const { site, buyPhone } = await openDepot({ restore: kept('database.sql') });
  site.clock.set(at);
  const read = (path) => readAs(site, owner.token, path);

  test('the database opens through the migrations, and gives the answers that it gave', async () => {
    for (const [path, answer] of Object.entries(answers))
      expect(await read(path), path).toMatchObject(answer);
  });

  test("the phone's outbox opens, and all that waited in it arrives", async () => {
    site.clock.advance(HOUR);
    const phone = buyPhone('android');
    const file = new DatabaseSync(join(phone.folder, PHONE_FILE));
    file.exec(kept('phone.sql').replaceAll(SERVER_URL, site.url));
    file.close();
    await phone.inApp(({ services }) => services.token.write(driverToken));
    expect(await phone.view()).toMatchObject({ ended: [{ id: unsent.tripId, fare: 9.5 }] });
    await phone.open();
    await phone.inApp(({ services }) => officeOutboxOn(services, owner.memberId, owner.token).drainNow());

    const trip = await read(`/trips/${unsent.tripId}`);
    expect(trip).toMatchObject({
      state: 'completed',
      endedAt: unsent.endedAt,
      fare: 9.5,
      distanceKm: expect.closeTo(1.2, 1),
    });
    expect((await read(`/trips/${trip.id}/points`)).items).toHaveLength(unsent.points);
    expect((await read('/cars?q=unsent')).items).toMatchObject([{ plate: 'UNSENT 1' }]);
  });
});
