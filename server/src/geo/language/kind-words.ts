import type { PlaceKind } from '@cab/core/geo/schema';
import { plainWords } from './words.ts';

const WORDS: [PlaceKind, string][] = [
  [
    'airport',
    `airport flughafen aéroport aeropuerto aeroporto luchthaven vliegveld flygplats lufthavn lentoasema
     lentokenttä lotnisko letiště havalimanı аэропорт αεροδρόμιο`,
  ],
  [
    'station',
    `station stn railway train bahnhof bhf gare estación estação stazione asema rautatieasema dworzec
     nádraží вокзал станция`,
  ],
  ['hotel', 'hotel hotell hotelli motel hostel albergo otel отель гостиница'],
  [
    'hospital',
    `hospital clinic krankenhaus klinik klinikum spital hôpital ospedale ziekenhuis sjukhus sykehus sairaala
     szpital nemocnice hastane больница`,
  ],
];

const kinds = new Map(WORDS.flatMap(([kind, words]) => plainWords(words).map((word) => [word, kind])));

/** The kind of place that a word names: "westin hotel" finds The Westin, and "airport" the nearest one. */
export function kindNamedBy(word: string): PlaceKind | undefined {
  return kinds.get(word);
}
