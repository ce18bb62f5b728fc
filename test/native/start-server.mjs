import { savedPlaces } from '@cab/core/places/schema';
import { registerFirm } from '../support/firm.ts';
import { startProduction } from '../support/production.ts';
import { assignTrip, roadFrom, upload } from '../support/road.ts';
import { signIn } from '../support/site.ts';

/** For Jest: a real server with a small firm on it, described to the tests in `FIRM`. */
export default async function startServer() {
  const site = (globalThis.site = await startProduction());
  const firm = await registerFirm(site);
  const car = await firm.addCar({ plate: 'TEST 1' });
  const driver = await firm.addDriver({ name: 'Test Driver A', carId: car.id });
  const invited = await firm.inviteDriver({ name: 'Test Driver B' });
  const place = await firm.owner.call(savedPlaces.create, { body: { name: 'Test Depot', lat: 52, lng: -1 } });

  const road = roadFrom(Date.now());
  const done = await assignTrip(firm, driver.id, road.at(0));
  await assignTrip(firm, driver.id, road.at(0));
  await upload(driver, [
    road.tap('start', done.id, 0),
    road.fix(0, 0, { tripId: done.id }),
    road.tap('end', done.id, 1),
  ]);

  const tokens = { newcomer: (await signIn(site)).token, office: firm.owner.token, driver: driver.token };
  const period = { from: road.at(-86_400).slice(0, 10), to: road.at(86_400).slice(0, 10) };
  process.env.FIRM = JSON.stringify({
    url: site.url,
    tokens,
    period,
    car,
    driverId: driver.id,
    invited,
    place,
    done,
  });
  // Expo's own fetch is native code, which Jest lacks. This documented setting leaves Node's in place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
