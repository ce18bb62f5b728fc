import { troublesOf } from '@cab/core/map/sighting';
import { fold } from '@cab/core/text/words';
import type { FleetDriver } from '@cab/core/tracking/endpoints';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '../navigation/go';
import { useFormat } from '../store/member';
import { Button } from '../ui/Button';
import { Row } from '../ui/layout';
import { List } from '../ui/List';
import { Press } from '../ui/Press';
import { driverStamps, Stamp } from '../ui/Stamp';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { SearchField } from '../ui/TextField';
import { makeStyles } from '../ui/theme';
import { useNow } from '../ui/timing';
import { useLiveFleet } from './live-fleet';

type Props = { selectedDriverId?: string | null; onSelect: (driverId: string) => void };

/** All that the map tells, as words. It keeps the drivers in order of name, so that no row moves under the hand. */
export function DriverList({ selectedDriverId, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const now = useNow(5000);
  const fleet = useLiveFleet();
  const [typed, setTyped] = useState('');
  const sought = fold(typed.trim());
  const items = fleet.data?.filter(({ name, carPlate }) =>
    fold(`${name} ${carPlate ?? ''}`).includes(sought),
  );

  return (
    <View style={styles.fill}>
      {!!fleet.data?.length && (
        <SearchField
          label="Find a driver or plate"
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
      )}
      <List
        look="rows"
        source={{ ...fleet, items }}
        keyOf={({ id }) => id}
        renderItem={(driver) => (
          <DriverRow
            driver={driver}
            now={now}
            selected={driver.id === selectedDriverId}
            onPress={() => onSelect(driver.id)}
          />
        )}
        empty={
          sought ? (
            <EmptyState drawing="search" title="No driver matches" body="Try part of a name or a plate." />
          ) : (
            <EmptyState
              drawing="map"
              title="No drivers on the map yet"
              body="Drivers show here once they have joined with their invite code."
            >
              <Button
                label="Go to drivers"
                kind="outline"
                onPress={() => go.to('Manage', { list: 'drivers' })}
              />
            </EmptyState>
          )
        }
      />
    </View>
  );
}

type RowProps = { driver: FleetDriver; now: number; selected: boolean; onPress: () => void };

function DriverRow({ driver, now, selected, onPress }: RowProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const [trouble] = troublesOf(driver);
  const seen = driver.lastFixAt ? [format.ago(driver.lastFixAt, now), driver.lastPlace] : ['No position yet'];
  return (
    <Press selected={selected} onPress={onPress} style={styles.row}>
      <Row>
        <Text variant="strong" numberOfLines={2} grow>
          {driver.name}
        </Text>
        <Stamp {...driverStamps[driver.status]} />
      </Row>
      <Text variant="small" tone="faint" numberOfLines={1}>
        {seen.filter(Boolean).join(' · ')}
      </Text>
      {trouble && (
        <Text variant="small" tone={trouble.stopsTracking ? 'red' : 'amber'}>
          {trouble.title}
        </Text>
      )}
    </Press>
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  fill: { flex: 1 },
  search: { paddingHorizontal: 16, paddingVertical: 12 },
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: desk ? 8 : 12, backgroundColor: colors.paper },
}));
