import { metresBetween } from '@cab/core/tracking/haversine';
import { afterAll, expect, test } from 'vitest';
import { abroad, de, startThreeRegions } from '../../../../test/support/three-regions.ts';

const geo = await startThreeRegions();
afterAll(geo.close);

test('one street is one result, with its town, and the nearer town comes first', async () => {
  expect(await geo.labels('Gerberstraße', de.at(0, 0))).toEqual([
    'Gerberstraße, Altstadt',
    'Gerberstraße, Neudorf',
  ]);
  expect(await geo.labels('Gerberstraße', de.at(11_000, 0))).toEqual([
    'Gerberstraße, Neudorf',
    'Gerberstraße, Altstadt',
  ]);
});

test('an address has its door, street, town and country', async () => {
  const [found] = await geo.search('gerberstr 17a');
  expect(found).toMatchObject({
    kind: 'address',
    name: 'Gerberstraße 17a',
    street: 'Gerberstraße',
    city: 'Altstadt',
    country: 'Germany',
  });
  expect(metresBetween(found, de.at(80, 120))).toBeLessThan(1);
});

test('places of one name in one town are told apart by their district', async () => {
  expect(await geo.labels('kaufgut', de.at(-1000, 0))).toEqual([
    'Kaufgut, Westend, Altstadt',
    'Kaufgut, Ostend, Altstadt',
  ]);
});

test('a campus with one address on several buildings is one result', async () => {
  expect(await geo.labels('Flughafenallee 59')).toEqual(['Flughafenallee 59, Altstadt']);
});

test('an unknown house number gives the street and stays in the label', async () => {
  const [found] = await geo.search('kollwitzstr 99b');
  expect(found).toMatchObject({ kind: 'street', label: 'Käthe-Kollwitz-Straße 99b, Altstadt', exact: false });
  expect(metresBetween(found, de.at(250, 600))).toBeLessThan(1);
});

test('an unknown house number is put beside a known neighbour', async () => {
  const [found] = await geo.search('gerberstr 46 altstadt');
  expect(found.label).toBe('Gerberstraße 46, Altstadt');
  expect(metresBetween(found, de.at(800, 80))).toBeLessThan(1);
});

test('an unknown postcode is not taken for a house number', async () => {
  expect(await geo.labels('kollwitzstr 99999')).toEqual(['Käthe-Kollwitz-Straße, Altstadt']);
});

test('of hundreds of streets with one name, the nearest is found, and so is any by its postcode', async () => {
  const last = abroad.at(399 * 5000, 50_000);
  expect(metresBetween((await geo.search('church lane', last))[0], last)).toBeLessThan(1);
  expect(metresBetween((await geo.search('church lane P399', abroad.at(0, 0)))[0], last)).toBeLessThan(1);
});

test.each([
  ['Gerberstr. 17a', true],
  ['Gerberstr. 15, Neudorf', true],
  ['Hbf', true],
  ['Flughafen', true],
  ["Miss Molly's Cafe, 750 E Pratt St, Harborton MD;", true],
  ['Gerberstr. 15', false],
  ['Gerbrestr. 17a', false],
  ['Gerberstr. 17a Neudorf', false],
  ['Gerberstr. 17a rear gate', false],
  ['Käthe', false],
  ['hotel', false],
])('"%s" is a sure match: %s', async (text, exact) => {
  expect((await geo.search(text, de.at(0, 0)))[0].exact).toBe(exact);
});
