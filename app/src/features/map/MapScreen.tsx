import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { DriverList } from '../../map/DriverList';
import { FleetMap } from '../../map/FleetMap';
import { useParams } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Split } from '../../ui/Split';
import { EmptyState } from '../../ui/states';
import { makeStyles, useTheme } from '../../ui/theme';
import { DriverCard } from './DriverCard';
import { Legend } from './Legend';

export function MapScreen(): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const [{ driverId }, setParams] = useParams<'Map'>();
  const [listing, setListing] = useState(false);
  const [cardHeight, setCardHeight] = useState(0);

  const select = (id: string | null): void => {
    setParams({ driverId: id ?? undefined });
    setListing(false);
  };

  const list = <DriverList selectedDriverId={driverId} onSelect={select} />;
  const map = (
    <>
      <Legend />
      <View style={styles.fill}>
        <FleetMap
          selectedDriverId={driverId}
          onSelect={select}
          covered={desk ? 0 : cardHeight}
          instead={
            desk ? (
              <EmptyState
                drawing="map"
                title="The list is still live"
                body="Pick a driver for their speed, heading and place."
              />
            ) : undefined
          }
        />
        {!!driverId && (
          <ScrollView
            style={styles.card}
            onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          >
            <DriverCard driverId={driverId} onClose={() => select(null)} />
          </ScrollView>
        )}
      </View>
    </>
  );
  const toggle = (
    <Button
      kind="outline"
      size="small"
      icon={listing ? MapIcon : ListIcon}
      label={listing ? 'Show map' : 'List drivers'}
      onPress={() => setListing(!listing)}
    />
  );

  return (
    <Screen title="Map" scroll={false} actions={!desk && toggle}>
      <Split listWidth={320} list={desk || listing ? list : map} detail={map} />
    </Screen>
  );
}

const useStyles = makeStyles(({ desk }) => ({
  fill: { flex: 1 },
  card: desk
    ? { position: 'absolute', left: 12, bottom: 24, width: 360, maxHeight: '90%' }
    : { position: 'absolute', left: 8, right: 8, bottom: 22, maxHeight: '64%' },
}));
