import type { DecimalMark } from '@cab/core/imports/schema';
import { Fault, quoted } from './fault.ts';

const AMOUNT =
  /^(?<before>[\p{L}\p{Sc}]{1,4}(?:(?<=\p{L})\.)?)? ?(?<figures>[\d.,' ’]*\d)(?:[.,/][-–]{1,2})? ?(?<after>[\p{L}\p{Sc}]{1,7})?\.?$/u;
const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^(?<whole>\d*|[1-9]\d{0,2}(?:[,' ’]\d{2,3})*[,' ’]\d{3})(?:\.(?<decimals>\d+))?$/,
  comma: /^(?<whole>\d*|[1-9]\d{0,2}(?:[.' ’]\d{3})+)(?:,(?<decimals>\d+))?$/,
};
/** Everyday marks that Intl doesn't know. */
const LOCAL_MARKS: Record<string, string> = { INR: 'Rs', TRY: 'TL', RUB: 'руб', KES: 'KSh', AED: 'Dhs' };

function partsOf(typed: string): Record<string, string | undefined> {
  return AMOUNT.exec(typed.normalize('NFKC'))?.groups ?? {};
}

/** The amount by each decimal mark under which it makes sense. */
function readings(typed: string): Partial<Record<DecimalMark, number>> {
  const { figures = '?' } = partsOf(typed);
  const read = (mark: DecimalMark): number | undefined => {
    const { whole, decimals = '0' } = SPELLINGS[mark].exec(figures)?.groups ?? {};
    return whole === undefined ? undefined : Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  };
  return { point: read('point'), comma: read('comma') };
}

export function decimalMarkOf(typed: string): DecimalMark | undefined {
  const { point, comma } = readings(typed);
  if ((point === undefined) === (comma === undefined)) return undefined;
  return point === undefined ? 'comma' : 'point';
}

export function isAmbiguousAmount(typed: string): boolean {
  const { point, comma } = readings(typed);
  return point !== undefined && comma !== undefined && point !== comma;
}

/** Reads amounts in a currency, refusing any that is marked as being in another. */
export function amountReader(
  currency: string,
  mark: DecimalMark | undefined,
): (typed: string) => number | Fault {
  const spellings = (['code', 'symbol', 'narrowSymbol', 'name'] as const).map((currencyDisplay) =>
    new Intl.NumberFormat('en-001', { style: 'currency', currency, currencyDisplay }).format(2),
  );
  const ownUnits: string[] =
    [...spellings, LOCAL_MARKS[currency]]
      .join(' ')
      .toUpperCase()
      .match(/[\p{L}\p{Sc}]+/gu) ?? [];
  return (typed) => {
    const { before, after } = partsOf(typed);
    const units = [before, after].flatMap((unit) => unit?.toUpperCase().replace('.', '') ?? []);
    if (
      !units.every((unit) =>
        ownUnits.some((own) => own === unit || (unit.length > 1 && own.startsWith(unit))),
      )
    ) {
      return new Fault(`The fare ${quoted(typed)} is not an amount in ${currency}, your company's currency.`);
    }
    const amounts = readings(typed);
    if (!isAmbiguousAmount(typed)) {
      return amounts.point ?? amounts.comma ?? new Fault(`The fare ${quoted(typed)} is not an amount.`);
    }
    const either = `The fare ${quoted(typed)} could be ${amounts.point} or ${amounts.comma}. Say which mark the decimals have.`;
    return (mark && amounts[mark]) ?? new Fault(either);
  };
}
