import type { Place } from '../geo/schema.ts';
import { limits } from '../api/limits.ts';
import type { Address, ImportRecords, PreviewRow } from './schema.ts';

export const STOPS = ['pickup', 'drop'] as const;

/** An address that the map has candidates for, none of them certain. */
export function isDoubtful({ places }: Address): boolean {
  return places?.[0]?.exact === false;
}

/**
 * Puts the rows' addresses on the map. A certain match adds its position to the typed text, a place that the user
 * chose replaces the text, and anything else stays as typed.
 */
export function placeRows(
  rows: PreviewRow[],
  addresses: Address[],
  chosen: ReadonlyMap<string, Place | null> = new Map(),
): PreviewRow[] {
  const best = new Map(addresses.map(({ text, places }) => [text, places?.find(({ exact }) => exact)]));

  function placed(typed: ImportRecords['trips']): ImportRecords['trips'] {
    const trip = { ...typed };
    for (const stop of STOPS) {
      const text = typed[`${stop}Text`];
      const choice = chosen.get(text);
      const place = choice ?? best.get(text);
      if (!place || typeof typed[`${stop}Lat`] === 'number') continue;
      trip[`${stop}Text`] = choice && choice.label.length <= limits.text.address ? choice.label : text;
      trip[`${stop}Lat`] = place.lat;
      trip[`${stop}Lng`] = place.lng;
    }
    return trip;
  }

  return rows.map((row) =>
    row.record && 'pickupText' in row.record ? { ...row, record: placed(row.record) } : row,
  );
}
