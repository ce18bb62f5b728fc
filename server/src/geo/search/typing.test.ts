import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { de, SCRIPTS, startThreeRegions } from '../../../../test/support/three-regions.ts';

const geo = await startThreeRegions();
afterAll(geo.close);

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
