import type { Tags } from '../tags.ts';

/** Where a feature is drawn, and the widest zoom at which it is. */
export interface Drawing {
  layer: string;
  kind: string;
  minZoom: number;
}

type Rule = [key: string, values: string, layer: string, kind: string, minZoom: number];

/** The first rule that matches wins. */
function classifier(rules: Rule[]): (tags: Tags) => Drawing | undefined {
  const tests = rules.map(([key, values, layer, kind, minZoom]) => ({
    key,
    values: values === '*' ? undefined : new Set(values.split(' ')),
    drawing: { layer, kind, minZoom },
  }));
  return (tags) =>
    tests.find(({ key, values }) => {
      const value = tags[key];
      return value !== undefined && (values ? values.has(value) : value !== 'no');
    })?.drawing;
}

const THROUGH_ROADS_FROM = 11;

const line = classifier([
  ['natural', 'coastline', 'coast', 'coast', 0],
  ['highway', 'motorway', 'road', 'motorway', 6],
  ['highway', 'trunk', 'road', 'motorway', 7],
  ['highway', 'primary', 'road', 'primary', 8],
  ['highway', 'secondary', 'road', 'secondary', 10],
  ['highway', 'motorway_link trunk_link primary_link', 'road', 'link', 11],
  ['highway', 'tertiary secondary_link tertiary_link', 'road', 'tertiary', 11],
  ['highway', 'residential unclassified living_street road', 'road', 'street', 11],
  ['highway', 'pedestrian', 'road', 'pedestrian', 13],
  ['highway', 'service', 'road', 'service', 14],
  ['highway', 'footway path cycleway track steps', 'road', 'path', 15],
  ['railway', 'rail narrow_gauge light_rail', 'rail', 'rail', 9],
  ['railway', 'tram', 'rail', 'minor', 14],
  ['waterway', 'river', 'waterway', 'river', 9],
  ['waterway', 'canal', 'waterway', 'river', 11],
  ['waterway', 'stream', 'waterway', 'stream', 13],
  ['aeroway', 'runway', 'runway', 'runway', 10],
  ['aeroway', 'taxiway', 'runway', 'taxiway', 12],
]);

export function classifyLine(tags: Tags): Drawing | undefined {
  const drawing = line(tags);
  if (!drawing || tags.area === 'yes' || tags.footway) return undefined;
  if (tags.tunnel === 'yes') {
    return drawing.layer === 'road' && drawing.minZoom <= THROUGH_ROADS_FROM
      ? { ...drawing, kind: 'tunnel' }
      : undefined;
  }
  if (drawing.layer === 'rail' && tags.service) return { layer: 'rail', kind: 'minor', minZoom: 14 };
  return drawing;
}

export const classifyArea = classifier([
  ['building', '*', 'building', 'building', 14],
  ['natural', 'water', 'water', 'water', 4],
  ['waterway', 'riverbank dock', 'water', 'water', 4],
  ['landuse', 'reservoir basin', 'water', 'water', 4],
  ['man_made', 'pier breakwater', 'pier', 'pier', 13],
  ['leisure', 'park garden golf_course pitch stadium', 'land', 'park', 10],
  ['landuse', 'cemetery recreation_ground village_green', 'land', 'park', 11],
  ['landuse', 'grass meadow allotments', 'land', 'grass', 12],
  ['landuse', 'forest', 'land', 'wood', 8],
  ['natural', 'wood', 'land', 'wood', 8],
  ['natural', 'beach', 'land', 'grounds', 12],
  ['aeroway', 'aerodrome', 'land', 'grounds', 9],
  ['aeroway', 'apron', 'land', 'paved', 12],
  ['amenity', 'hospital school college university', 'land', 'grounds', 12],
  ['landuse', 'industrial commercial retail railway', 'land', 'grounds', 11],
]);

export const classifyLabel = classifier([
  ['place', 'city', 'place', 'city', 3],
  ['place', 'town', 'place', 'town', 7],
  ['place', 'village', 'place', 'village', 10],
  ['place', 'suburb borough', 'place', 'suburb', 11],
  ['place', 'quarter neighbourhood', 'place', 'suburb', 14],
  ['place', 'hamlet', 'place', 'village', 13],
  ['iata', '*', 'landmark', 'airport', 8],
  ['aeroway', 'aerodrome terminal', 'landmark', 'airport', 13],
  ['railway', 'station', 'landmark', 'station', 12],
  ['railway', 'halt', 'landmark', 'station', 13],
  ['amenity', 'bus_station ferry_terminal', 'landmark', 'station', 14],
  ['amenity', 'hospital', 'landmark', 'hospital', 14],
  ['tourism', 'hotel', 'landmark', 'hotel', 15],
  ['amenity', 'school college university theatre townhall casino', 'landmark', 'venue', 15],
  ['tourism', 'museum zoo', 'landmark', 'venue', 15],
  ['shop', 'mall', 'landmark', 'venue', 15],
  ['leisure', 'stadium', 'landmark', 'venue', 14],
  ['leisure', 'park', 'landmark', 'park', 14],
]);
