import { metresBetween } from '@cab/core/tracking/haversine';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sketch, startGazetteer, type TestGazetteer } from '../../../../test/support/gazetteer.ts';

const de = sketch({ lat: 51, lng: 12 });
const us = sketch({ lat: 39, lng: -76 });
const abroad = sketch({ lat: 35, lng: 100 });
const inAltstadt = { 'addr:postcode': '04105', 'addr:country': 'DE' };
const inHarborton = {
  'addr:city': 'Harborton',
  'addr:state': 'MD',
  'addr:postcode': '21231',
  'addr:country': 'US',
};
const SCRIPTS = [
  'улица Щорса',
  'Οδός Ερμού',
  '南京东路',
  '세종대로',
  'شارع التحرير',
  'रानी मार्ग',
  'ถนนสุขุมวิท',
  'さくら通り',
];

let geo: TestGazetteer;

beforeAll(async () => {
  geo = await startGazetteer();
  await geo.load('de.geojsonseq', [
    de.point([0, 0], { place: 'city', name: 'Altstadt', 'name:it': 'Cittavecchia' }),
    ...de.area([-5000, -5000], [5000, 5000], {
      boundary: 'administrative',
      admin_level: '6',
      name: 'Altstadt',
    }),
    de.point([12_000, 0], { place: 'town', name: 'Neudorf' }),
    de.street('Gerberstraße', [
      [0, 100],
      [400, 100],
    ]),
    de.street('Gerberstraße', [
      [400, 100],
      [900, 100],
    ]),
    de.street('Gerberstraße', [
      [1500, 100],
      [1700, 100],
    ]),
    de.house('Gerberstr.', '15', [50, 120], inAltstadt),
    de.house('Gerberstraße', '17a', [80, 120], inAltstadt),
    de.house('Gerberstraße', '40-44', [800, 80], inAltstadt),
    de.street('Gerberstraße', [
      [12_000, 100],
      [12_400, 100],
    ]),
    de.house('Gerberstraße', '15', [12_050, 120], { 'addr:postcode': '04416', 'addr:city': 'Neudorf' }),
    de.point([420, 105], { highway: 'bus_stop', name: 'Gerberstraße' }),
    de.street('Käthe-Kollwitz-Straße', [
      [0, 600],
      [500, 600],
    ]),
    de.street('Straße des 18. Oktober', [
      [0, 900],
      [500, 900],
    ]),
    de.house('Straße des 18. Oktober', '18', [100, 920]),
    de.street('Flughafenallee', [
      [0, 1200],
      [500, 1200],
    ]),
    de.house('Flughafenallee', '59', [20, 1220]),
    de.house('Flughafenallee', '59', [420, 1220]),
    ...de.area([30, 110], [70, 130], {
      tourism: 'hotel',
      name: 'The Regent',
      'addr:street': 'Gerberstraße',
      'addr:housenumber': '15',
    }),
    de.point([600, 300], { railway: 'station', name: 'Altstadt Hauptbahnhof' }),
    de.point([-4500, 4500], {
      aeroway: 'aerodrome',
      iata: 'XAL',
      name: 'Flughafen Altstadt',
      'name:en': 'Altstadt Airport',
    }),
    de.point([-900, 0], { amenity: 'hospital', name: 'Sankt Georg' }),
    de.point([-3000, -3000], { place: 'suburb', name: 'Westend' }),
    de.point([3000, -3000], { place: 'suburb', name: 'Ostend' }),
    de.point([-3000, -3100], { shop: 'supermarket', name: 'Kaufgut' }),
    de.point([3000, -3100], { shop: 'supermarket', name: 'Kaufgut' }),
  ]);
  await geo.load('us.geojsonseq', [
    us.street('East Pratt Street', [
      [0, 0],
      [900, 0],
    ]),
    us.house('E Pratt St', '750', [100, 20], { ...inHarborton, amenity: 'cafe', name: "Miss Molly's Cafe" }),
    us.street('West 42nd Street', [
      [0, 300],
      [900, 300],
    ]),
    us.house('West 42nd Street', '42', [100, 320], inHarborton),
    us.street('5th Avenue', [
      [0, 600],
      [900, 600],
    ]),
  ]);
  await geo.load('abroad.geojsonseq', [
    ...SCRIPTS.map((name, index) =>
      abroad.street(name, [
        [0, index * 500],
        [300, index * 500],
      ]),
    ),
    abroad.house('Gerberweg', '2', [0, -20_000]),
    abroad.house('улица Щорса', '18 к1', [20, 20], { 'addr:country': 'RU' }),
    abroad.house('Leather Lane', '50', [0, -50_000], {
      'addr:postcode': 'WX1N 7TP',
      'addr:city': 'Wexton',
      'addr:country': 'UK',
    }),
    ...Array.from({ length: 400 }, (_, index) =>
      abroad.house('Church Lane', '1', [index * 5000, 50_000], {
        'addr:city': `Parish${'x'.repeat(index % 2)}`,
        'addr:postcode': `P${index}`,
      }),
    ),
  ]);
});

afterAll(() => geo.close());

describe('the first result, from the middle of Altstadt', () => {
  test.each([
    ['a number after the street', 'Gerberstraße 15', 'Gerberstraße 15, Altstadt'],
    ['a number before the street', '15 Gerberstrasse', 'Gerberstraße 15, Altstadt'],
    ['a number with no space before it', 'gerberstr15', 'Gerberstraße 15, Altstadt'],
    ['a number with a letter', 'gerberstr. 17 A', 'Gerberstraße 17a, Altstadt'],
    ['a number inside a range', 'gerberstr 42', 'Gerberstraße 42, Altstadt'],
    ['a number that the name has too', 'str des 18 oktober 18', 'Straße des 18. Oktober 18, Altstadt'],
    ['a town further away', 'gerberstr 15 neudorf', 'Gerberstraße 15, Neudorf'],
    ['the beginning of a town', 'gerberstr 15 neu', 'Gerberstraße 15, Neudorf'],
    ['a postcode further away', 'gerberstr 15 04416', 'Gerberstraße 15, Neudorf'],
    ['a postcode alone', '04416', '04416, Neudorf'],
    ['a town alone', 'altstadt', 'Altstadt'],
    ['a town that only addresses name', 'harborton', 'Harborton'],
    ['a name in another language', 'Cittavecchia', 'Altstadt'],
    ['two first letters', 'ge', 'Gerberstraße, Altstadt'],
    ['words cut short', 'kat koll str', 'Käthe-Kollwitz-Straße, Altstadt'],
    ['an umlaut spelled out', 'kaethe kollwitz', 'Käthe-Kollwitz-Straße, Altstadt'],
    ['one word typed as two', 'Gerber Straße 15', 'Gerberstraße 15, Altstadt'],
    ['three words typed as one', 'käthekollwitzstr', 'Käthe-Kollwitz-Straße, Altstadt'],
    ['a slip in a full address', 'Gerbrestraße 15, 04105 Altstadt, Germany', 'Gerberstraße 15, Altstadt'],
    ['two slips in a long word', 'Gerbrestrase 15', 'Gerberstraße 15, Altstadt'],
    ['a slip in an unfinished word', 'hauptbanh', 'Altstadt Hauptbahnhof, Altstadt'],
    ['extra words', 'gerberstr 15 hinterhof bitte klingeln', 'Gerberstraße 15, Altstadt'],
    ['the wrong town', 'Käthe-Kollwitz-Straße Neudorf', 'Käthe-Kollwitz-Straße, Altstadt'],
    ['the wrong street type', '750 East Pratt Avenue', '750 East Pratt Street, Harborton'],
    ['a street type that is right only far away', 'gerberweg 15', 'Gerberstraße 15, Altstadt'],
    ['an abbreviation', 'hbf', 'Altstadt Hauptbahnhof, Altstadt'],
    ["an airport's code", 'xal', 'Flughafen Altstadt, Altstadt'],
    ['the beginning of an airport and of a nearer street', 'flug', 'Flughafen Altstadt, Altstadt'],
    ['a kind of place alone', 'hospital', 'Sankt Georg, Altstadt'],
    ['a kind that the name lacks', 'regent hotel', 'The Regent, Gerberstraße 15, Altstadt'],
    ['an American address', '750 E. Pratt St., Harborton, MD 21231, USA', '750 East Pratt Street, Harborton'],
    ['a flat in the house', '750 E Pratt St Apt. 4B', 'Apt. 4B, 750 East Pratt Street, Harborton'],
    ['a number sign', 'Gerberstraße Nr. 17a', 'Gerberstraße 17a, Altstadt'],
    ['a British postcode in place of the street', '50 wx1n 7tp', '50 Leather Lane, Wexton'],
    ['a Russian building', 'ул. Щорса, дом 18, корпус 1', 'улица Щорса 18 к1'],
    ['a numbered street', '42 w 42 st', '42 West 42nd Street, Harborton'],
    ['an ordinal in words', 'fifth ave', '5th Avenue, Harborton'],
    ['no apostrophe', 'miss mollys', "Miss Molly's Cafe, 750 E Pratt St, Harborton"],
  ])('is right for %s', async (_, text, label) => {
    expect((await geo.labels(text, de.at(0, 0)))[0]).toBe(label);
  });
});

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

test.each(SCRIPTS)('%s is found whole and by its beginning', async (name) => {
  expect((await geo.search(name.toUpperCase()))[0].name).toBe(name);
  expect((await geo.search(name.slice(0, -1)))[0].name).toBe(name);
});

test.each([
  ['ул. Шорса', 'улица Щорса'],
  ['shchorsa', 'улица Щорса'],
  ['ερμυο', 'Οδός Ερμού'],
])('"%s" finds %s', async (text, name) => {
  expect((await geo.search(text))[0].name).toBe(name);
});

test('any one slip in a street still finds the house', async () => {
  const street = 'East Pratt Street';
  const slips = fc.tuple(fc.nat(street.length - 2), fc.constantFrom(...'aeknrx')).chain(([at, letter]) => {
    const [before, here, after] = [street.slice(0, at), street[at], street.slice(at + 1)];
    return fc.constantFrom(
      before + after,
      before + letter + after,
      before + letter + here + after,
      before + after[0] + here + after.slice(1),
    );
  });
  await fc.assert(
    fc.asyncProperty(slips, async (typed) => {
      expect(await geo.labels(`750 ${typed}`)).toContain('750 East Pratt Street, Harborton');
    }),
    { seed: 1, numRuns: 80 },
  );
});

test.each(['', '  ', 'xqzzy', "'&|!:*()\\", 'Gate behind the old mill'])(
  '"%s" finds nothing',
  async (text) => {
    expect(await geo.search(text)).toEqual([]);
  },
);

test('any text gets five places at most, and no error', async () => {
  const word = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('church', 'st', '1', 'e', '99999999999999', '5th', '½', 'hotel'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 25 }), async (words) => {
      expect((await geo.search(words.join(' '), de.at(0, 0))).length).toBeLessThanOrEqual(5);
    }),
    { seed: 1, numRuns: 60 },
  );
});
