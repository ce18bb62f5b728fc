import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from './layout';
import { Press } from './Press';
import { Slip } from './Slip';
import { Text } from './Text';
import { makeStyles } from './theme';

type Props = {
  /** Already formatted in the company's zone. */
  time: string;
  day?: string;
  reference?: string;
  pickup: string;
  drop: string;
  customer?: string;
  /** Driver and car, or whatever else belongs after the customer. */
  detail?: string;
  stamp?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
};

type DocketProps = Props & {
  /** For a phone on a mount: bigger writing, and addresses are never cut short. */
  large?: boolean;
  /** Notes and actions, under the slip's pressable part. */
  children?: ReactNode;
};

export function Docket(props: DocketProps): ReactNode {
  const { time, day, reference, pickup, drop, customer, detail, stamp, onPress, selected, large, children } =
    props;
  const styles = useStyles();
  const lines = large ? undefined : 2;
  const people = [customer, detail].filter(Boolean).join(' · ');
  const face = (
    <>
      <Stack gap={4} style={[styles.stub, large && styles.largeStub]}>
        <Clock time={time} size={large ? 26 : 20} stacked />
        {!!day && (
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {day}
          </Text>
        )}
        {!!reference && (
          <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.reference}>
            {reference}
          </Text>
        )}
      </Stack>
      <TearLine />
      <Stack gap={6} grow style={styles.body}>
        <Stop kind="pickup">
          <Text variant="heading" size={large ? 19 : undefined} numberOfLines={lines} grow>
            {pickup}
          </Text>
        </Stop>
        <Stop kind="drop">
          <Text numberOfLines={lines} grow>
            {drop}
          </Text>
        </Stop>
        {!!people && (
          <Text variant="small" tone="faint" numberOfLines={lines}>
            {people}
          </Text>
        )}
        {!!stamp && (
          <Row wrap gap={6}>
            {stamp}
          </Row>
        )}
      </Stack>
    </>
  );
  return (
    <Slip ruled>
      {onPress ? (
        <Press onPress={onPress} selected={selected} style={styles.face}>
          {face}
        </Press>
      ) : (
        <View style={styles.face}>{face}</View>
      )}
      {!!children && <Stack style={styles.body}>{children}</Stack>}
    </Slip>
  );
}

/** The docket as one ruled row of a desk's list. */
export function DocketRow({
  time,
  day,
  reference,
  pickup,
  drop,
  customer,
  detail,
  stamp,
  onPress,
  selected,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Press onPress={onPress} selected={selected} style={[styles.row, selected && styles.selectedRow]}>
      <Stack gap={2} justify="center" style={styles.rowStub}>
        <Clock time={time} size={15} />
        <Text variant="label" numberOfLines={1}>
          {day ?? reference}
        </Text>
      </Stack>
      <TearLine />
      <Stack gap={0} grow style={styles.rowBody}>
        <Row>
          <StopMark kind="pickup" />
          <Text variant="strong" numberOfLines={1} grow>
            {pickup}
          </Text>
          {stamp}
        </Row>
        <Row>
          <StopMark kind="drop" />
          <Text variant="small" numberOfLines={1} grow>
            {drop}
          </Text>
          <Text variant="small" tone="faint" numberOfLines={1} style={styles.people}>
            {[customer, detail].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      </Stack>
    </Press>
  );
}

/** "PM" is set small, so that a twelve-hour time fits the stub. */
function Clock({ time, size, stacked }: { time: string; size: number; stacked?: boolean }): ReactNode {
  const [figures, ...period] = time.split(/\s/);
  return (
    <Text variant="figure" size={size} maxFontSizeMultiplier={1.1}>
      {figures}
      {period.length > 0 && (
        <Text variant="label" tone="ink">{`${stacked ? '\n' : ' '}${period.join(' ')}`}</Text>
      )}
    </Text>
  );
}

type StopKind = 'pickup' | 'drop';

function Stop({ kind, children }: { kind: StopKind; children: ReactNode }): ReactNode {
  return (
    <Row align="flex-start">
      <View style={useStyles().firstLine}>
        <StopMark kind={kind} />
      </View>
      {children}
    </Row>
  );
}

export function StopMark({ kind }: { kind: StopKind }): ReactNode {
  return <View role="img" aria-label={kind === 'pickup' ? 'From' : 'To'} style={useStyles()[kind]} />;
}

/** iOS dashes only a border that goes all round, so this shows one side of such a box. */
function TearLine(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tear}>
      <View style={styles.dashes} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  face: { flexDirection: 'row' },
  stub: { width: 88, paddingVertical: 12, paddingLeft: 12, paddingRight: 4 },
  largeStub: { width: 104 },
  reference: { marginTop: 'auto' },
  body: { padding: 12 },
  row: {
    flexDirection: 'row',
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  selectedRow: { borderLeftColor: colors.ink },
  rowStub: { width: 92, paddingLeft: 8, paddingRight: 4 },
  rowBody: { paddingHorizontal: 12, paddingVertical: 6 },
  people: { maxWidth: '50%' },
  firstLine: { height: 22, justifyContent: 'center' },
  pickup: { width: 11, height: 11, borderRadius: 6, borderWidth: 2.5, borderColor: colors.ink },
  drop: { width: 9, height: 9, margin: 1, backgroundColor: colors.ink },
  tear: { width: 1, overflow: 'hidden' },
  dashes: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    width: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
}));
