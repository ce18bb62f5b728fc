import type { LatLng } from '@cab/core/geo/schema';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { MapPanel } from './MapPanel';
import { stopsOverlay } from './overlays';
import { useStreets } from './streets';

type Props = {
  kind: 'pickup' | 'drop';
  value: LatLng | null;
  /** Where to start when there is no pin yet. */
  near?: LatLng | null;
  onChange: (point: LatLng) => void;
};

/** A tap drops the pin. From the keyboard, the arrows move the map and a button pins its centre. */
export function PinPicker({ kind, value, near, onChange }: Props): ReactNode {
  const streets = useStreets();
  const [start] = useState([value ?? near].filter((point) => !!point));
  const pin = (point?: LatLng): void => {
    if (point) onChange({ lat: Number(point.lat.toFixed(6)), lng: Number(point.lng.toFixed(6)) });
  };
  return (
    <MapPanel
      label="Map for the pin"
      streets={streets}
      everything={value ? [value] : start}
      aim={{ points: start }}
      overlays={[stopsOverlay(kind === 'pickup' ? value : null, kind === 'drop' ? value : null, streets.ink)]}
      onPress={pin}
    >
      {(camera) => (
        <>
          <View style={styles.sight}>
            <Icon icon={Crosshair} tone="faint" size={28} />
          </View>
          <Button
            label="Pin the centre"
            kind="outline"
            size="small"
            icon={Crosshair}
            style={styles.button}
            onPress={() => camera.centre().then(pin)}
          />
        </>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  sight: { position: 'absolute', top: '50%', left: '50%', margin: -14, pointerEvents: 'none' },
  button: { position: 'absolute', left: 8, bottom: 26 },
});
