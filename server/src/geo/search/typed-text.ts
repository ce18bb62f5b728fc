const UNIT =
  /\b(apt|apartment|flat|unit|suite|room|whg|wohnung|zimmer)[.#\s]+(\d+[a-z]?|[a-z]\d*)(?![\p{L}\d])/iu;
const NUMBER_SIGN = /(?<!\p{L})(nr|no|n°|дом|д)[.\s]*(?=\d)/giu;

/** Parts what the map can answer from a flat or suite, which only the driver needs. */
export function readTypedText(typed: string): { text: string; unit?: string } {
  const whole = typed.normalize('NFKC').replace(NUMBER_SIGN, '').trim();
  const text = whole.replace(UNIT, '').replace(/^[\s,]+/, '');
  return text ? { text, unit: UNIT.exec(whole)?.[0] } : { text: whole };
}
