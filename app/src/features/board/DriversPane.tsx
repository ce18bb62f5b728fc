import { driverStatus, statusNames, type DriverStatus } from '@cab/core/fleet/drivers';
import { isStale, troublesOf } from '@cab/core/map/sighting';
import { getFleet, type FleetDriver } from '@cab/core/tracking/endpoints';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { useLiveDriver } from '../../store/fleet';
import { useFormat } from '../../store/member';
import { useRead } from '../../store/read';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/choices';
import { List } from '../../ui/List';
import { Press } from '../../ui/Press';
import { driverStamps, Stamp } from '../../ui/Stamp';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useNow } from '../../ui/timing';
import { useKeepInSight } from '../trips/list/in-sight';
import { Pane } from './Pane';

type Props = { selectedId?: string | null; onSelect: (driverId: string) => void };

/** In order of name, so that a change of status moves no row. */
export function DriversPane({ selectedId, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const now = useNow();
  const fleet = useRead(getFleet, {});
  const list = useRef<FlashListRef<FleetDriver>>(null);
  const [only, setOnly] = useState<DriverStatus>();
  const all = fleet.data?.items;
  const items = useMemo(
    () => all?.filter(({ id, status }) => !only || status === only || id === selectedId),
    [all, only, selectedId],
  );
  useKeepInSight(list, items, selectedId);

  const counts = driverStatus.options.map((value) => ({
    value,
    label: `${all?.filter(({ status }) => status === value).length ?? 0} ${value === 'not_available' ? 'Off' : statusNames[value]}`,
  }));
  const empty = only ? (
    <EmptyState drawing="driver" title={`No driver is ${statusNames[only]}`} />
  ) : (
    <EmptyState drawing="driver" title="No driver has joined yet">
      <Button label="Invite drivers" kind="outline" onPress={() => go.to('Manage', { list: 'drivers' })} />
    </EmptyState>
  );
  return (
    <Pane
      title="Drivers"
      style={styles.pane}
      action={
        <Chips
          label="Status"
          options={counts}
          value={only ? [only] : []}
          onChange={(status) => setOnly(status === only ? undefined : status)}
        />
      }
    >
      <List
        ref={list}
        look="rows"
        source={{ ...fleet, items }}
        keyOf={({ id }) => id}
        renderItem={(driver) => (
          <DriverRow
            driver={driver}
            now={now}
            selected={driver.id === selectedId}
            onPress={() => onSelect(driver.id)}
          />
        )}
        empty={empty}
      />
    </Pane>
  );
}

type RowProps = { driver: FleetDriver; now: number; selected: boolean; onPress: () => void };

function DriverRow({ now, selected, onPress, ...props }: RowProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const driver = useLiveDriver(props.driver);
  const onDuty = driver.status !== 'not_available';
  const lastSeen = driver.lastFixAt ? `Last seen ${format.ago(driver.lastFixAt, now)}` : 'No position yet';
  const doubt =
    troublesOf(driver).find(({ stopsTracking }) => stopsTracking)?.title ??
    (isStale(driver, now) && lastSeen);
  return (
    <Press
      selected={selected}
      aria-current={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {driver.name}
      </Text>
      <Text variant="small" tone={doubt ? 'amber' : 'faint'} numberOfLines={1} grow>
        {onDuty && (doubt || driver.lastPlace)}
      </Text>
      <Stamp {...driverStamps[driver.status]} />
    </Press>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  pane: { height: '40%', borderTopWidth: 1, borderTopColor: colors.edge },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: target,
    paddingLeft: 9,
    paddingRight: 12,
    backgroundColor: colors.paper,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  selected: { borderLeftColor: colors.ink },
  name: { width: '34%' },
}));
