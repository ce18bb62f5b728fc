import type { Company } from '@cab/core/companies/schema';
import { inUnit, percentPunctual, TAKINGS_KINDS, takingsNames } from '@cab/core/reports/figures';
import type { Takings, TripFigures } from '@cab/core/reports/schema';
import type { Format } from '@cab/core/text/format';

export const MEASURES = ['Trips', 'Takings', 'Distance'] as const;
export type MeasureName = (typeof MEASURES)[number];

/** What the charts draw. */
export type Measure = {
  name: MeasureName;
  of: (figures: TripFigures) => number;
  spell: (figures: TripFigures) => string;
};

export function measureNamed(name: MeasureName, format: Format, { distanceUnit }: Company): Measure {
  const measures: Record<MeasureName, Omit<Measure, 'name'>> = {
    Trips: { of: (row) => row.completedTrips, spell: (row) => format.count(row.completedTrips, 'trip') },
    Takings: { of: (row) => row.takings.total, spell: (row) => format.money(row.takings.total) },
    Distance: {
      of: (row) => inUnit(row.distanceKm, distanceUnit),
      spell: (row) => format.distance(row.distanceKm),
    },
  };
  return { name, ...measures[name] };
}

export type Figure = { label: string; value: string };

const MANY_MINUTES = 100 * 60;
const tenths = new Intl.NumberFormat('en', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** The figures of a period's work, in the order in which every report and statement gives them. */
export function workFigures(
  figures: TripFigures & { onDutyMinutes?: number },
  format: Format,
  { inHours = false } = {},
): Figure[] {
  const { completedTrips, onDutyMinutes } = figures;
  const punctual = percentPunctual(figures);
  // Both times take one unit, so that they can be compared.
  const long = inHours || Math.max(figures.onTripMinutes, onDutyMinutes ?? 0) >= MANY_MINUTES;
  const time = (minutes: number): string =>
    long ? `${tenths.format(minutes / 60)} h` : format.duration(minutes);
  return [
    { label: 'Completed', value: format.number(completedTrips) },
    { label: 'Cancelled', value: format.number(figures.cancelledTrips) },
    { label: 'On time', value: punctual === null ? '—' : `${punctual}%` },
    { label: 'Distance', value: format.distance(figures.distanceKm) },
    { label: 'Average trip', value: completedTrips ? format.duration(figures.averageTripMinutes) : '—' },
    { label: 'On trip', value: time(figures.onTripMinutes) },
    ...(onDutyMinutes === undefined ? [] : [{ label: 'On duty', value: time(onDutyMinutes) }]),
  ];
}

export function takingsFigures(takings: Takings, format: Format): Figure[] {
  return TAKINGS_KINDS.filter((kind) => kind !== 'unspecified' || takings[kind] > 0).map((kind) => ({
    label: takingsNames[kind],
    value: format.money(takings[kind]),
  }));
}

export function unpricedWarning({ unpricedTrips }: TripFigures, format: Format): string | undefined {
  return unpricedTrips > 0
    ? `${format.count(unpricedTrips, 'completed trip has', 'completed trips have')} no fare yet.`
    : undefined;
}
