import type { Feature } from 'geojson';
import { area, blob, corners, node, railY, range, riverY, TOWN_NAME, way } from './plan.ts';
import type { Plot, Spot, Tags } from './plan.ts';

/** Ground that side streets and houses keep off. */
export const GROUNDS: [Plot, Tags][] = [
  [[-5, 0, -2, 3], { leisure: 'park', name: 'Victoria Park' }],
  [[5, -9, 8, -7], { leisure: 'park', name: 'Southfield Common' }],
  [[1, 7, 4, 9], { leisure: 'park', name: 'Jubilee Gardens' }],
  [[-12, 0, -10, 2], { landuse: 'cemetery', name: 'Westgate Cemetery' }],
  [[5, 0, 7, 2], { amenity: 'hospital', emergency: 'yes', name: 'Wrenford General Hospital' }],
  [[-5, -9, -3, -7], { amenity: 'school', name: 'Millbrook Primary School' }],
  [[-8, 5, -6, 7], { amenity: 'college', name: 'Wrenford College' }],
  [[7, 3, 10, 4.4], { landuse: 'industrial', name: 'Sidings Trading Estate' }],
];

const PLACES: [Spot, Tags][] = [
  [[0.5, 0.9], { place: 'town', name: TOWN_NAME, population: '48000' }],
  [[-9, 1.5], { place: 'suburb', name: 'Westgate' }],
  [[10, 1.4], { place: 'suburb', name: 'Eastleigh Green' }],
  [[-2.5, 8.4], { place: 'suburb', name: 'Northcote' }],
  [[7.5, 6], { place: 'suburb', name: 'Kiln Hill' }],
  [[-7, -6], { place: 'suburb', name: 'Millbrook' }],
  [[3, -6], { place: 'suburb', name: 'Southfield' }],
  [[-23, 0.5], { place: 'village', name: 'Little Harden' }],
  [[0.5, -18.5], { place: 'village', name: 'Oxley' }],
  [[0.6, 4.4], { railway: 'station', name: 'Wrenford Station' }],
  [[-0.5, 2.7], { amenity: 'bus_station', name: 'Wrenford Bus Station' }],
  [[1.5, 0.3], { tourism: 'hotel', name: 'The Crown Hotel' }],
  [[1.5, 3.3], { tourism: 'hotel', name: 'Railway Hotel' }],
  [[-0.3, -2.2], { tourism: 'hotel', name: 'Riverside Inn' }],
  [[22, 0.3], { tourism: 'hotel', name: 'Airport Lodge' }],
  [[-1.5, -0.3], { amenity: 'theatre', name: 'Corn Exchange' }],
  [[-0.3, 0.5], { amenity: 'townhall', name: 'Wrenford Town Hall' }],
  [[3.5, -0.3], { amenity: 'pub', name: 'The Wheatsheaf' }],
  [[9.7, -0.5], { shop: 'supermarket', name: 'Eastleigh Green Market' }],
];

const WOODS: [Spot, number, number][] = [
  [[-20, 11], 4, 2.6],
  [[-17, -12], 3.6, 2.4],
  [[13, -14], 4.4, 2.2],
  [[9, 16], 4.6, 2],
  [[-7, 17], 3, 1.8],
  [[25, -9], 3.2, 2],
];

function river(): Feature[] {
  const course = range(-30, 32, 0.25);
  const bank = (side: number): Spot[] =>
    course.map((x) => [x, riverY(x) + side * (0.17 + 0.04 * Math.sin(x * 1.3 + side))]);
  return [
    area([...bank(-3), ...bank(3).reverse()], { landuse: 'meadow' }),
    area([...bank(-1), ...bank(1).reverse()], { natural: 'water', water: 'river' }),
    way(bank(0), { waterway: 'river', name: 'River Wren' }),
  ];
}

function airport(): Feature[] {
  const runway = range(20, 31).map((x): Spot => [x, 2.7]);
  return [
    area(corners([19.4, 0.6, 31.6, 3.4]), { aeroway: 'aerodrome', name: 'Wrenford Airport', iata: 'XWR' }),
    area(corners([24, 1.2, 27, 2]), { aeroway: 'apron' }),
    area(corners([24.5, 0.7, 26.5, 1.15]), { aeroway: 'terminal', building: 'yes' }),
    way(runway, { aeroway: 'runway' }),
    way([[20.5, 2.7], ...corners([20.5, 2, 30.5, 2.7]).slice(0, 3)], { aeroway: 'taxiway' }),
  ];
}

export function landmarks(): Feature[] {
  const track = range(-27, 27, 0.5).map((x): Spot => [x, railY(x)]);
  return [
    ...GROUNDS.map(([plot, tags]) => area(corners(plot, 0.07), tags)),
    ...PLACES.map(([spot, tags]) => node(spot, tags)),
    ...WOODS.map((wood) => area(blob(...wood), { natural: 'wood' })),
    area(blob([-3.7, 1.1], 0.7, 0.45), { natural: 'water', name: 'Boating Lake' }),
    area(blob([-13, 14], 2.4, 1.3), { natural: 'water', name: 'Harden Reservoir' }),
    area(corners([5.3, 0.4, 6.6, 1.3]), { building: 'hospital' }),
    area(corners([-4.6, -7.8, -3.5, -7.3]), { building: 'school' }),
    way(track, { railway: 'rail', usage: 'main' }),
    ...river(),
    ...airport(),
  ];
}
