import { reportCustomers, reportDays, reportDrivers } from '@cab/core/reports/schema';
import { useState, type ReactNode } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { useCompany, useFormat } from '../../store/member';
import { usePages, useRead } from '../../store/read';
import { Segmented } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { EmptyState, Loaded } from '../../ui/states';
import { useTheme } from '../../ui/theme';
import { ExportButton } from '../exports/ExportButton';
import { keyOf, lineOf, sizeOf, type ReportItem } from './lines';
import { measureNamed, type MeasureName } from './measures';
import { Overview } from './Overview';
import { PeriodPicker } from './PeriodPicker';
import { usePeriod } from './periods';
import { ReportHeadings, ReportRow } from './ReportRow';

const views = [
  { value: 'drivers', label: 'Drivers', heading: 'Driver', report: reportDrivers },
  { value: 'customers', label: 'Customers', heading: 'Paying customer', report: reportCustomers },
  { value: 'days', label: 'Days', heading: 'Day', report: reportDays },
] as const;

const noTrips = (
  <EmptyState
    drawing="chart"
    title="No trips in this period"
    body="A trip counts on the day that it ends or is cancelled. Try a longer period."
  />
);

export function ReportsScreen(): ReactNode {
  const [params, setParams] = useParams<'Reports'>();
  const { period, spelled } = usePeriod(params);
  const { desk, gutter } = useTheme();
  const format = useFormat();
  const go = useGo();
  const [measureName, setMeasure] = useState<MeasureName>('Trips');
  const measure = measureNamed(measureName, format, useCompany());
  const view = views.find(({ value }) => value === params.view) ?? views[0];

  const drivers = useRead(reportDrivers, { query: period });
  const days = useRead(reportDays, { query: period });
  const customers = usePages(reportCustomers, view.value === 'customers' ? period : null);
  const source = {
    drivers: { ...drivers, items: drivers.data?.items.slice().sort((a, b) => measure.of(b) - measure.of(a)) },
    days: { ...days, items: days.data?.items.filter(({ date }) => date <= format.today()) },
    customers,
  }[view.value];
  const items: ReportItem[] = source.items ?? [];
  const setting = {
    period,
    measure,
    format,
    go,
    most: Math.max(0, ...items.map((item) => sizeOf(item, measure))),
  };
  const showUnpriced = (): void =>
    go.to('Trips', { ...period, by: 'finished', state: 'completed', fare: 'none' });

  return (
    <Screen
      title="Reports"
      subtitle={spelled}
      scroll={false}
      actions={
        <ExportButton
          list={view.report}
          input={{ query: period }}
          name={`report ${view.value} ${period.from} to ${period.to}`}
        />
      }
      toolbar={<PeriodPicker period={period} onChange={setParams} />}
    >
      <Loaded read={drivers}>
        {({ items: rows, totals }) =>
          rows.length === 0 ? (
            <List source={{ ...drivers, items: [] }} keyOf={keyOf} renderItem={() => null} empty={noTrips} />
          ) : (
            <List<ReportItem>
              look="bare"
              source={source}
              keyOf={keyOf}
              renderItem={(item) => <ReportRow line={lineOf(item, setting)} />}
              empty={
                <EmptyState
                  drawing="cards"
                  title="Nobody to bill in this period"
                  body="Completed trips and no-show fees show here."
                />
              }
              header={
                <>
                  <Stack gap={20} style={{ paddingHorizontal: gutter, paddingBottom: 12 }}>
                    {totals.completedTrips + totals.cancelledTrips === 0 ? (
                      noTrips
                    ) : (
                      <Overview
                        totals={totals}
                        days={days}
                        measure={measure}
                        onMeasure={setMeasure}
                        onUnpriced={showUnpriced}
                      />
                    )}
                    <Stack align={desk ? 'flex-start' : 'stretch'}>
                      <Segmented
                        label="List by"
                        options={views}
                        value={view.value}
                        onChange={(value) => setParams({ view: value })}
                      />
                    </Stack>
                  </Stack>
                  {items[0] && (
                    <ReportHeadings title={view.heading} figures={lineOf(items[0], setting).figures} />
                  )}
                </>
              }
              footer={<Stack style={{ height: gutter }} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
