import { NO_DRIVER, TAKINGS_KINDS, takingsNames } from '@cab/core/reports/figures';
import type { DayFigures, DriverFigures, PayerFigures, Period } from '@cab/core/reports/schema';
import type { Format } from '@cab/core/text/format';
import type { Go } from '../../navigation/go';
import { workFigures, type Figure, type Measure } from './measures';
import type { ReportLine } from './ReportRow';

export type ReportItem = DriverFigures | PayerFigures | DayFigures;

type Setting = { period: Period; measure: Measure; most: number; format: Format; go: Go };

export function keyOf(item: ReportItem): string {
  if ('customerId' in item) return item.customerId;
  return 'date' in item ? item.date : (item.driverId ?? 'none');
}

export function sizeOf(item: ReportItem, measure: Measure): number {
  return 'customerId' in item ? item.takings.total : measure.of(item);
}

/** Each figure stays on one line with its label. */
function summaryOf(figures: Figure[]): string {
  const known = figures.filter(({ value }) => /[1-9%]/.test(value));
  return known.map(({ label, value }) => `${label} ${value}`.replaceAll(' ', '\u00a0')).join('\u00a0· ');
}

export function lineOf(item: ReportItem, { period, measure, most, format, go }: Setting): ReportLine {
  const share = most > 0 ? sizeOf(item, measure) / most : 0;
  const total = format.money(item.takings.total);

  if ('customerId' in item) {
    const figures = [
      { label: 'Trips', value: format.number(item.trips) },
      ...TAKINGS_KINDS.map((kind) => ({
        label: takingsNames[kind],
        value: item.takings[kind] ? format.money(item.takings[kind]) : '—',
      })),
    ];
    const open = (): void => go.to('Statement', { ...period, customerId: item.customerId });
    const shown = {
      figures: [...figures, { label: 'Total', value: total }],
      headline: total,
      summary: summaryOf(figures),
    };
    return { ...shown, share, title: item.customerName, onPress: open, onStatement: open };
  }

  const figures = [...workFigures(item, format, { inHours: true }), { label: 'Takings', value: total }];
  const inHeadline = measure.name === 'Trips' ? 'Completed' : measure.name;
  const shown = {
    share,
    figures,
    headline: measure.spell(item),
    summary: summaryOf(figures.filter(({ label }) => label !== inHeadline)),
  };
  if ('date' in item) {
    return {
      ...shown,
      title: format.day(item.date),
      onPress: () => go.to('Trips', { from: item.date, to: item.date, by: 'finished' }),
    };
  }
  const { driverId, driverName, archived } = item;
  return {
    ...shown,
    title: archived ? `${driverName} (archived)` : (driverName ?? NO_DRIVER),
    onPress: () => go.to('Trips', { ...period, driverId: keyOf(item), by: 'finished' }),
    onStatement: driverId ? () => go.to('Statement', { ...period, driverId }) : undefined,
  };
}
