import { reversePlace, searchPlaces } from '@cab/core/geo/schema';
import { registerFirm } from '@cab/test/support/firm';
import { startServer } from '@cab/test/support/server';
import { expect, onTestFinished, test } from 'vitest';
import { fakeGeo } from './fake-geo.ts';

test('the server answers from whichever GeoService it is handed', async () => {
  const site = await startServer({ geo: fakeGeo });
  onTestFinished(site.close);
  const { owner } = await registerFirm(site);
  const station = { lat: 52.517, lng: 13.3889, name: 'Central Station', city: 'Berlin', country: 'Germany' };
  expect((await owner.call(searchPlaces, { query: { q: 'central' } })).items).toMatchObject([station]);
  expect(await owner.call(reversePlace, { query: { lat: 52.516, lng: 13.388 } })).toMatchObject(station);
});
