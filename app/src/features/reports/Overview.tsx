import type { DayFigures, WorkFigures } from '@cab/core/reports/schema';
import type { ReactNode } from 'react';
import { useFormat } from '../../store/member';
import type { Read } from '../../store/read';
import { Segmented } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Slip } from '../../ui/Slip';
import { Loaded } from '../../ui/states';
import { makeStyles } from '../../ui/theme';
import { DayChart } from './DayChart';
import { MEASURES, workFigures, type Measure, type MeasureName } from './measures';
import { FigureBoxes, TakingsSlip } from './Totals';

type Props = {
  totals: WorkFigures;
  days: Read<{ items: DayFigures[] }>;
  measure: Measure;
  onMeasure: (name: MeasureName) => void;
  onUnpriced: () => void;
};

const measureOptions = MEASURES.map((name) => ({ value: name, label: name }));

export function Overview({ totals, days, measure, onMeasure, onUnpriced }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <FigureBoxes figures={workFigures(totals, useFormat())} />
      <Stack gap={20} style={styles.pair}>
        <Section title="Takings" style={styles.takings}>
          <TakingsSlip totals={totals} onUnpriced={onUnpriced} style={styles.fill} />
        </Section>
        <Section title="Per day" style={styles.chart}>
          <Slip style={styles.fill}>
            <Stack style={styles.measures}>
              <Segmented
                label="What the charts show"
                options={measureOptions}
                value={measure.name}
                onChange={onMeasure}
              />
            </Stack>
            <Loaded read={days}>{({ items }) => <DayChart days={items} measure={measure} />}</Loaded>
          </Slip>
        </Section>
      </Stack>
    </>
  );
}

const useStyles = makeStyles(({ desk }) => ({
  pair: { flexDirection: desk ? 'row' : 'column' },
  takings: desk ? { width: 300 } : {},
  chart: desk ? { flex: 1 } : {},
  fill: { flexGrow: 1 },
  measures: desk ? { alignSelf: 'flex-end', marginBottom: -32, zIndex: 1 } : {},
}));
