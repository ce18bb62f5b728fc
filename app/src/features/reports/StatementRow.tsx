import type { StatementLine } from '@cab/core/reports/schema';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useFormat } from '../../store/member';
import { StopMark } from '../../ui/Docket';
import { Row, Stack } from '../../ui/layout';
import { Press } from '../../ui/Press';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { wordLine } from './statement-lines';

/** Opens its trip, where the fare can be corrected. */
export function StatementRow({ line, first }: { line: StatementLine; first: boolean }): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const go = useGo();
  const { date, time, detail, payment, amount } = wordLine(line, useFormat());
  const when = (
    <Stack gap={2} style={styles.side}>
      <Text variant="figure">{time}</Text>
      <Text variant="label">{date}</Text>
    </Stack>
  );
  const charge = (
    <Stack gap={2} align="flex-end" style={styles.side}>
      <Text variant="figure" tone={line.fare === null ? 'amber' : 'ink'}>
        {amount}
      </Text>
      <Text variant="label">{payment}</Text>
    </Stack>
  );
  return (
    <Press onPress={() => go.to('Trip', { tripId: line.id })} style={[styles.row, !first && styles.next]}>
      {desk ? (
        when
      ) : (
        <Row wrap align="flex-start" justify="space-between">
          {when}
          {charge}
        </Row>
      )}
      <Stack gap={0} grow={desk}>
        {(['pickup', 'drop'] as const).map((stop) => (
          <Row key={stop}>
            <StopMark kind={stop} />
            <Text variant={stop === 'pickup' ? 'strong' : 'body'} numberOfLines={1} grow>
              {line[`${stop}Text`]}
            </Text>
          </Row>
        ))}
      </Stack>
      <Text variant="small" tone="faint" numberOfLines={2} grow={desk}>
        {detail}
      </Text>
      {desk && charge}
    </Press>
  );
}

const useStyles = makeStyles(({ colors, desk, gutter }) => ({
  row: {
    ...(desk ? { flexDirection: 'row', alignItems: 'center', gap: 16 } : { gap: 6 }),
    marginHorizontal: gutter,
    paddingHorizontal: 16,
    paddingVertical: desk ? 6 : 12,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  next: { borderTopWidth: 0 },
  side: { minWidth: 96 },
}));
