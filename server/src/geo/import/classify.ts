import type { PlaceKind } from '@cab/core/geo/schema';
import type { Tags } from '../tags.ts';

export interface Class {
  kind: PlaceKind;
  /** From 0 to 1: how likely a cab is to be sent there, other things being equal. */
  importance: number;
}

/** The first rule that fits decides. Each gives tags as `key` or `key=value|value`. */
const RULES: [PlaceKind, number, string][] = [
  ['airport', 0.4, 'aeroway=aerodrome|heliport'],
  ['station', 0.4, 'station=subway|light_rail|miniature|funicular'],
  ['station', 0.6, 'railway=station'],
  ['station', 0.5, 'railway=halt amenity=bus_station'],
  ['station', 0.4, 'public_transport=station building=train_station'],
  ['hospital', 0.6, 'amenity=hospital'],
  ['hospital', 0.35, 'amenity=clinic healthcare=hospital|dialysis building=hospital'],
  ['hotel', 0.45, 'tourism=hotel'],
  ['hotel', 0.3, 'tourism=motel|hostel|guest_house building=hotel'],
  ['locality', 0.85, 'place=city'],
  ['locality', 0.7, 'place=town'],
  ['locality', 0.5, 'place=village|suburb|borough'],
  ['locality', 0.35, 'place=hamlet|quarter|neighbourhood'],
  ['street', 0.5, 'highway=trunk|primary|secondary'],
  ['street', 0.45, 'highway=tertiary|pedestrian place=square'],
  ['street', 0.4, 'highway=motorway|residential|living_street|unclassified|road'],
  [
    'street',
    0.3,
    'highway=service|track|footway|path|cycleway|steps|primary_link|secondary_link|tertiary_link',
  ],
  [
    'place',
    0.4,
    'aeroway=terminal amenity=ferry_terminal tourism=museum|zoo|theme_park leisure=stadium shop=mall',
  ],
  ['place', 0.35, 'amenity=university|theatre|conference_centre|exhibition_centre|casino|townhall|cinema'],
  ['place', 0.3, 'tourism=attraction amenity=school|college|nursing_home|nightclub|place_of_worship'],
  ['stop', 0.1, 'highway=bus_stop railway=tram_stop|subway_entrance public_transport=platform amenity=taxi'],
  [
    'place',
    0.1,
    'amenity=parking|parking_entrance|bicycle_rental|car_sharing|atm tourism=information|artwork',
  ],
  ['place', 0.25, 'amenity shop tourism leisure office healthcare craft club highway=services|rest_area'],
  ['place', 0.15, 'building historic landuse man_made natural=beach|peak|water addr:housenumber'],
  ['place', 0.15, 'place=locality|island|farm|isolated_dwelling'],
];

const CONDITIONS = RULES.flatMap(([kind, importance, tags]) =>
  tags.split(' ').map((tag) => {
    const [key = '', values] = tag.split('=');
    return { kind, importance, key, values: values?.split('|') };
  }),
);

/** Places that are written about and translated are the ones that callers ask for. */
function fame(tags: Tags): number {
  const keys = Object.keys(tags);
  const translations = keys.filter((key) => key.startsWith('name:')).length;
  return (keys.some((key) => key.startsWith('wiki')) ? 0.05 : 0) + Math.min(translations, 5) * 0.01;
}

function hasAirlines(tags: Tags): boolean {
  const isInternational = tags['aerodrome:type'] === 'international';
  return tags.aeroway === 'aerodrome' && (isInternational || /^[A-Z]{3}$/.test(tags.iata ?? ''));
}

/** What a named feature is to a cab firm, or null if nobody would be driven there. */
export function classify(tags: Tags): Class | null {
  const rule = CONDITIONS.find(({ key, values }) => {
    const value = tags[key];
    return value && (!values || values.includes(value));
  });
  if (!rule) return null;
  return { kind: rule.kind, importance: hasAirlines(tags) ? 1 : rule.importance + fame(tags) };
}
