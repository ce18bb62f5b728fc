import { getTrip } from '@cab/core/trips/endpoints';
import type { Trip } from '@cab/core/trips/schema';
import { expect, type Page } from '@playwright/test';
import { expectAccessible, test } from '../support/browser.ts';
import { driverOnDuty, field, fromPhone, inUse, keys, openTrips, regular } from '../support/desk.ts';
import { newPhone, registerFirm } from '../support/firm.ts';
import { upload } from '../support/road.ts';
import { rowsOf } from '../support/site.ts';

/** Caller, their last trip, now, the best driver, save. */
const REPEAT_BOOKING = '⏎1⏎↓⏎⏎';

const numbered = <T>(length: number, make: (number: number) => Promise<T>) =>
  Promise.all(Array.from({ length }, (_, index) => make(index + 1)));
const national = (phone: string) => phone.replace('+44', '0');
const rowOf = (desk: Page, kind: string, trip: Trip) =>
  desk.getByRole('group', { name: `${kind}: ${trip.customerName}`, exact: true });

test('two dispatchers work a morning at a 30-car firm, and no pickup is missed', async ({
  site,
  signedIn,
}) => {
  test.slow();
  const firm = await registerFirm(site, {
    acceptWithinMinutes: 60,
    lateAfterMinutes: 60,
    silentAfterMinutes: 30,
  });
  const drivers = await numbered(30, (number) => driverOnDuty(firm, number));
  const regulars = await numbered(14, (number) =>
    regular(firm, `Test Regular ${number}.`, drivers[0]!.id, { dropText: `Stand ${number}, Corn Exchange` }),
  );
  // The map is drawn in software here, so it gets fewer pixels and no glides.
  const desks = await numbered(2, async () =>
    signedIn(await firm.addStaff(), { reducedMotion: 'reduce', deviceScaleFactor: 0.5 }),
  );
  const [first, second] = desks as [Page, Page];
  const onBoth = (check: (desk: Page, index: number) => Promise<unknown>) => Promise.all(desks.map(check));
  const latest = ({ id }: Trip) => firm.owner.call(getTrip, { params: { id } });
  const driverOf = (trip: Trip) => drivers.find(({ id }) => id === trip.driverId)!;

  await onBoth(async (desk) => {
    await desk.goto('/board');
    await expect(desk.getByRole('checkbox', { name: '30 Available' })).toBeVisible();
    desk.on('load', () => expect.soft('a reload').toBe('none'));
  });

  await test.step('twenty bookings by keyboard, from both desks at once', async () => {
    expect(`n${REPEAT_BOOKING}`.length).toBeLessThanOrEqual(8);
    await onBoth(async (desk, index) => {
      const calls = [
        ...regulars
          .slice(index * 7, index * 7 + 7)
          .map((trip) => national(trip.customerPhone) + REPEAT_BOOKING),
        ...['A', 'B', 'C'].map(
          (letter) =>
            `${national(newPhone())}⏎Test Caller ${letter}${index}⏎the crown hotel⏎wrenford airport⏎+10⏎↓⏎⏎`,
        ),
      ];
      await keys(desk, 'n');
      for (const call of calls) {
        await keys(desk, call);
        await expect(field(desk, 'Phone')).toBeFocused();
        await expect(field(desk, 'Phone')).toHaveValue('');
      }
    });
  });

  const trips = await openTrips(firm);
  expect(trips.filter(({ state, carPlate }) => state === 'assigned' && carPlate)).toHaveLength(20);
  for (const { customerId, pickupLat, dropText } of regulars) {
    expect(trips.filter((trip) => trip.customerId === customerId)).toMatchObject([{ pickupLat, dropText }]);
  }
  expect(trips.filter((trip) => trip.dropText.startsWith('Wrenford Airport') && trip.dropLat)).toHaveLength(
    6,
  );
  const [declined, stranded, absent, edited] = [
    ...new Map(trips.map((trip) => [trip.driverId, trip])).values(),
  ] as [Trip, Trip, Trip, Trip];

  // The second desk is in the middle of a call for as long as the first one solves problems.
  await keys(second, `${national(newPhone())}⏎Test Slow Caller⏎12 High St`);
  const expectCallUndisturbed = async () => {
    await expect(field(second, 'Pickup')).toBeFocused();
    await expect(field(second, 'Pickup')).toHaveValue('12 High St');
    await expect(field(second, 'Name')).toHaveValue('Test Slow Caller');
    await expect(second.getByRole('option', { selected: true })).toContainText('12 High Street');
  };

  await test.step('a decline', async () => {
    await fromPhone(driverOf(declined), { type: 'decline', tripId: declined.id });
    await onBoth((desk) => expect(rowOf(desk, 'Declined', declined)).toBeVisible());
    await expectAccessible(first);
    await rowOf(first, 'Declined', declined).getByRole('button', { name: 'Reassign' }).click();
    await keys(first, 'driver 30⏎');
    await onBoth((desk) => expect(rowOf(desk, 'Declined', declined)).toBeHidden());
    expect(await latest(declined)).toMatchObject({ driverName: 'Test Driver 30', carPlate: 'TEST 30' });
    await expectCallUndisturbed();
  });

  await test.step('a dead phone', async () => {
    await fromPhone(driverOf(stranded), { type: 'start', tripId: stranded.id });
    await onBoth((desk) => expect(desk.getByRole('checkbox', { name: '1 On Trip' })).toBeVisible());
    // An hour of silence, which no message announces.
    await rowsOf(
      site,
      `update driver_positions set last_contact_at = now() - interval '1 hour', last_fix_at = now() - interval '1 hour'
       where driver_id = $1`,
      stranded.driverId,
    );
    await onBoth((desk) => expect(rowOf(desk, 'Gone silent', stranded)).toBeVisible());
    await rowOf(first, 'Gone silent', stranded).getByRole('button', { name: 'End trip' }).click();
    await first.getByRole('dialog').getByLabel('Fare (GBP)').fill('9,50');
    await keys(first, '⏎');
    await onBoth((desk) => expect(rowOf(desk, 'Gone silent', stranded)).toBeHidden());
    expect(await latest(stranded)).toMatchObject({ state: 'completed', fare: 9.5 });
    // Both desks may have given the stranded driver a trip, and the other one has a row until the phone is back.
    await upload(driverOf(stranded), []);
    await expectCallUndisturbed();
  });

  await test.step('a no-show', async () => {
    await fromPhone(driverOf(absent), { type: 'arrived', tripId: absent.id });
    await fromPhone(driverOf(absent), { type: 'no_show', tripId: absent.id });
    await onBoth((desk) => expect(rowOf(desk, 'No-show', absent)).toBeVisible());
    await expectCallUndisturbed();
    await rowOf(second, 'No-show', absent).getByRole('button', { name: 'Cancel trip' }).click();
    await second.getByRole('dialog').getByLabel('Fee (GBP)').fill('5');
    await keys(second, '⏎');
    await onBoth((desk) => expect(rowOf(desk, 'No-show', absent)).toBeHidden());
    expect(await latest(absent)).toMatchObject({ state: 'cancelled', cancelReason: 'No-show', fare: 5 });
  });

  await test.step('two edits of one trip', async () => {
    await onBoth(async (desk) => {
      await field(desk, 'Search all trips').fill(edited.reference);
      await expect(
        desk.getByRole('region', { name: 'Trips' }).getByRole('button', { name: 'Assigned' }),
      ).toHaveCount(1);
      await keys(desk, '⏎↓');
      await expect(desk.getByRole('region', { name: `Trip ${edited.reference}` })).toBeVisible();
      await keys(desk, 'e');
      await expect(desk.getByRole('heading', { name: `Edit trip ${edited.reference}` })).toBeVisible();
    });
    await field(second, 'Notes').fill('Ring the bell twice');
    await field(first, 'Passengers').fill('3');
    await keys(first, '⏎');

    await expect(inUse(second).getByText('Passengers: 3')).toBeVisible();
    await expect(field(second, 'Notes')).toBeFocused();
    await keys(second, '⏎');
    await expect(second.getByText('Someone else has changed this trip')).toBeVisible();
    await expect(field(second, 'Notes')).toHaveValue('Ring the bell twice');
    await expect(field(second, 'Passengers')).toHaveValue('3');
    await keys(second, '⏎');
    await expect(second.getByText('Trip saved.')).toBeVisible();
    expect(await latest(edited)).toMatchObject({ passengers: 3, notes: 'Ring the bell twice' });
    await expect(field(second, 'Name')).toHaveValue('Test Slow Caller');
  });

  await onBoth((desk) => expect(desk.getByText('Nothing needs attention')).toBeVisible());
});
