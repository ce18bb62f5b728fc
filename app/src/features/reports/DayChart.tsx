import type { DayFigures } from '@cab/core/reports/schema';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../store/member';
import { Row, Rule, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import type { Measure } from './measures';

const HEIGHT = 120;
const AXIS_WIDTH = 36;
const weekday = new Intl.DateTimeFormat('en', { weekday: 'short', timeZone: 'UTC' });
const month = new Intl.DateTimeFormat('en', { month: 'short', timeZone: 'UTC' });

/** The least round, even number that is at least this, so that the middle line is a whole number too. */
function roundTop(most: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(most, 1)));
  return (
    [1.2, 1.6, 2, 3, 4, 6, 8, 10].map((step) => step * power).find((top) => top >= most && top % 2 === 0) ??
    most
  );
}

function short(value: number): string {
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1000 ? `${value / 1000}K` : String(value);
}

/** Weekdays for a week, Mondays for a month or two, and months for more. */
function tickOf(day: string, count: number, desk: boolean): string | undefined {
  const date = new Date(day);
  if (count <= (desk ? 14 : 7)) return weekday.format(date);
  if (count <= (desk ? 62 : 35))
    return date.getUTCDay() === 1 ? `${date.getUTCDate()} ${month.format(date)}` : undefined;
  const crowded = !desk && count > 200 && date.getUTCMonth() % 2 === 1;
  return date.getUTCDate() === 1 && !crowded ? month.format(date) : undefined;
}

/** A bar for each day. Pointing at one reads it out; the list of days has the same figures as text. */
export function DayChart({ days, measure }: { days: DayFigures[]; measure: Measure }): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const format = useFormat();
  const [pointed, setPointed] = useState<string>();
  const most = Math.max(0, ...days.map(measure.of));
  const top = roundTop(most);
  const chosen = days.find(({ date }) => date === pointed);
  const shown = chosen ?? days.find((day) => most > 0 && measure.of(day) === most);
  const caption = shown
    ? `${chosen ? '' : 'Best day: '}${format.day(shown.date)}, ${measure.spell(shown)}`
    : ' ';

  return (
    <Stack role="img" aria-label={`${measure.name} per day. ${caption}`} gap={16}>
      <Text variant="small" tone="faint">
        {caption}
      </Text>
      <View style={styles.plot}>
        {[0, 0.5, 1].map((share) => (
          <Row key={share} gap={4} style={[styles.gridLine, { bottom: share * HEIGHT - 7 }]}>
            <Text variant="label" align="right" maxFontSizeMultiplier={1} style={styles.axis}>
              {short(share * top)}
            </Text>
            <Rule grow />
          </Row>
        ))}
        {days.map((day) => {
          const tick = tickOf(day.date, days.length, desk);
          const point = (): void => setPointed(day.date);
          return (
            <View key={day.date} style={styles.day} onPointerEnter={point} onTouchStart={point}>
              <View
                style={[
                  styles.bar,
                  day === shown && styles.shownBar,
                  { height: (HEIGHT * measure.of(day)) / top },
                ]}
              />
              {!!tick && (
                <Text variant="label" align="center" maxFontSizeMultiplier={1} style={styles.tick}>
                  {tick}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plot: { flexDirection: 'row', height: HEIGHT, paddingLeft: AXIS_WIDTH + 4, marginBottom: 18 },
  gridLine: { position: 'absolute', left: 0, right: 0 },
  axis: { width: AXIS_WIDTH },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '68%', maxWidth: 48, backgroundColor: colors.edge },
  shownBar: { backgroundColor: colors.ink },
  tick: { position: 'absolute', bottom: -20, width: 56 },
}));
