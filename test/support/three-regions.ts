import { sketch, startGazetteer } from './gazetteer.ts';

export const de = sketch({ lat: 51, lng: 12 });
const us = sketch({ lat: 39, lng: -76 });
export const abroad = sketch({ lat: 35, lng: 100 });
const inAltstadt = { 'addr:postcode': '04105', 'addr:country': 'DE' };
const inHarborton = {
  'addr:city': 'Harborton',
  'addr:state': 'MD',
  'addr:postcode': '21231',
  'addr:country': 'US',
};
export const SCRIPTS = [
  'улица Щорса',
  'Οδός Ερμού',
  '南京东路',
  '세종대로',
  'شارع التحرير',
  'रानी मार्ग',
  'ถนนสุขุมวิท',
  'さくら通り',
];

/** A gazetteer with a made-up German city, an American one, and streets in many scripts. */
export async function startThreeRegions() {
  const geo = await startGazetteer();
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
  return geo;
}
