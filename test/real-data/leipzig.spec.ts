import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { DRIVER_PHONE, test } from '../support/browser.ts';
import { doMainJob } from '../support/main-job.ts';
import { ROOT } from '../support/production.ts';
import { rowsOf } from '../support/site.ts';

test('a trip from Gerberstraße 15 to the airport goes from booking to End in Leipzig', async ({
  site,
  newDevice,
}) => {
  test.setTimeout(400_000);
  await promisify(execFile)(
    'npm',
    ['run', 'geo:import', '--', join(process.env.REAL_DATA!, 'osm/leipzig.osm.pbf')],
    {
      cwd: ROOT,
      env: { ...process.env, DATABASE_URL: site.database.url },
    },
  );

  const start = { latitude: 51.34661, longitude: 12.3756, accuracy: 8 };
  const owner = await newDevice({ timezoneId: 'Europe/Berlin' });
  const driver = await newDevice({ ...DRIVER_PHONE, geolocation: start });
  await doMainJob(site, owner, driver, {
    pickup: { typed: 'Gerberstraße 15', found: /Gerberstraße 15/ },
    drop: { typed: 'Leipzig airport', found: /Leipzig.Halle/ },
    start,
    place: /Hauptbahnhof|Willy-Brandt-Platz|Leipzig/,
  });

  const [trip] = await rowsOf(site, 'select * from trips');
  expect([trip.pickup_lat, trip.pickup_lng]).toEqual([
    expect.closeTo(51.3466, 3),
    expect.closeTo(12.3756, 3),
  ]);
  expect([trip.drop_lat, trip.drop_lng]).toEqual([expect.closeTo(51.42, 1), expect.closeTo(12.24, 1)]);
});
