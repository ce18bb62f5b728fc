// Keeps a small database and a phone's storage as this release writes them, for later releases to open.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { getMe } from '@cab/core/auth/schema';
import { cars } from '@cab/core/fleet/cars';
import { MINUTE } from '@cab/core/time/calendar';
import { expect, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { openDepot } from '../phone/depot.ts';
import { busyFirm } from '../support/busy-firm.ts';
import { officeOutboxOn, PHONE_FILE, readAs, RELEASES, SERVER_URL } from './kept.ts';

const { site, hire } = await openDepot();

function dumpDatabase() {
  const env = { ...process.env, PGOPTIONS: '-c app.all_companies=on' };
  const dump = execFileSync('pg_dump', ['--enable-row-security', '--inserts', site.database.url], {
    env,
    encoding: 'utf8',
  });
  return dump.replace(/^(--.*|\\.*|SET transaction_timeout.*|)\n/gm, '');
}

function dumpPhone(folder: string) {
  using file = new DatabaseSync(join(folder, PHONE_FILE), { returnArrays: true });
  const all = (query: string) => file.prepare(query).all().flat();
  const ours = "from sqlite_schema where name not like 'sqlite%'";
  const rows = all(`select name ${ours} and type = 'table'`).flatMap((table) => {
    const values = all(`select 'quote(' || name || ')' from pragma_table_info('${table}')`);
    return all(`select 'insert into ${table} values (' || concat_ws(', ', ${values}) || ')' from ${table}`);
  });
  const statements = [
    ...all(`select sql ${ours}`),
    ...rows,
    `pragma user_version = ${all('pragma user_version')}`,
  ];
  return `${statements.join(';\n')};\n`.replaceAll(site.url, SERVER_URL);
}

test(`release ${manifest.version} is kept`, async () => {
  const firm = await busyFirm(site, 'Test');
  await firm.book({ scheduledAt: '2031-07-01T07:00:00Z', repeat: { weekdays: [2, 3], until: '2031-07-02' } });
  const { driver, phone, startTrip, pass, points } = await hire('android', {}, firm);
  const trip = await startTrip();
  await pass(MINUTE, 10);
  phone.network = 'none';
  await pass(MINUTE, 10);
  await phone.tap({ type: 'end', tripId: trip.id, fare: 9.5, payment: 'card' });
  const memberId = (await firm.owner.call(getMe)).member!.id;
  const queued = await phone.inApp(({ services }) =>
    officeOutboxOn(services, memberId, firm.owner.token).send(
      cars.create,
      { body: { plate: 'UNSENT 1', model: 'Test Estate', seats: 6 } },
      { clientId: crypto.randomUUID(), meta: { title: 'Add UNSENT 1' }, offline: true },
    ),
  );
  const { waitingFixes, waitingTaps } = await phone.view();
  expect([queued?.status, waitingTaps.length, waitingFixes > 0]).toEqual(['queued', 1, true]);

  const lists = [
    '/me',
    '/staff',
    '/drivers',
    '/cars',
    '/customers',
    '/places',
    '/alerts',
    '/trips',
    '/trips?q=passenger',
  ];
  const paths = [...lists, `/trips/${firm.done.id}/events`, `/trips/${trip.id}/points`];
  const answers = await Promise.all(
    paths.map(async (path) => [path, await readAs(site, firm.owner.token, path)]),
  );
  const facts = {
    at: site.clock.at(),
    owner: { token: firm.owner.token, memberId },
    driverToken: driver.token,
    unsent: { tripId: trip.id, endedAt: waitingTaps[0].at, points: (await points()).length + waitingFixes },
    answers: Object.fromEntries(answers),
  };

  const folder = join(RELEASES, manifest.version);
  mkdirSync(folder);
  writeFileSync(join(folder, 'database.sql'), dumpDatabase());
  writeFileSync(join(folder, 'phone.sql'), dumpPhone(phone.folder));
  writeFileSync(join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
});
