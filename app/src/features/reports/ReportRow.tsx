import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import type { Figure } from './measures';

/** A driver, customer or day in a report's list. */
export type ReportLine = {
  title: string;
  /** The length of its bar, from 0 to 1. */
  share: number;
  /** A wide window shows these as columns. */
  figures: Figure[];
  /** A narrow one shows these. */
  headline: string;
  summary: string;
  onPress: () => void;
  onStatement?: () => void;
};

const NARROW = ['Trips', 'Completed', 'Cancelled', 'On time'];

function widthOf(label: string): { width: number } {
  return { width: NARROW.includes(label) ? 80 : 100 };
}

/** A narrow desk has no room for both the columns and a name. */
function useColumns(): boolean {
  return useWindowDimensions().width >= 1240;
}

export function ReportHeadings({ title, figures }: Pick<ReportLine, 'title' | 'figures'>): ReactNode {
  const styles = useStyles();
  if (!useColumns()) return <View style={styles.headings} />;
  return (
    <Row aria-hidden gap={4} style={styles.headings}>
      <Text variant="label" grow>
        {title}
      </Text>
      {figures.map(({ label }) => (
        <Text key={label} variant="label" align="right" style={widthOf(label)}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

export function ReportRow({ line }: { line: ReportLine }): ReactNode {
  const { title, share, figures, headline, summary, onPress, onStatement } = line;
  const styles = useStyles();
  const columns = useColumns();
  const name = (
    <Text variant="strong" numberOfLines={columns ? 1 : 2} grow={!columns}>
      {title}
    </Text>
  );
  const bar = (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${100 * share}%` }]} />
    </View>
  );
  return (
    <Row gap={0} style={styles.row}>
      <Press onPress={onPress} style={styles.face}>
        {columns ? (
          <>
            <Stack gap={2} grow>
              {name}
              {bar}
            </Stack>
            {figures.map(({ label, value }) => (
              <Text
                key={label}
                aria-label={`${label} ${value}`}
                variant="figure"
                size={13}
                align="right"
                style={widthOf(label)}
              >
                {value}
              </Text>
            ))}
          </>
        ) : (
          <Stack gap={6} grow>
            <Row>
              {name}
              <Text variant="figure">{headline}</Text>
            </Row>
            {bar}
            <Text variant="small" tone="faint">
              {summary}
            </Text>
          </Stack>
        )}
      </Press>
      <View style={styles.action}>
        {onStatement && <IconButton icon={FileText} label={`Statement for ${title}`} onPress={onStatement} />}
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, desk, gutter, target }) => ({
  headings: {
    marginHorizontal: gutter,
    paddingLeft: 13,
    paddingRight: target + 9,
    paddingBottom: desk ? 6 : 0,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  row: {
    marginHorizontal: gutter,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.rule,
  },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: desk ? 7 : 12,
  },
  track: { backgroundColor: colors.sunken },
  bar: { height: 5, backgroundColor: colors.ink },
  action: { minWidth: desk ? target : 4 },
}));
