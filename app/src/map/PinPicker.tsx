import type { LatLng } from '@cab/core/geo/schema';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import type { Camera } from './canvas-contract';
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
  const pin = (point: LatLng): void =>
    onChange({ lat: Number(point.lat.toFixed(6)), lng: Number(point.lng.toFixed(6)) });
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
          <PinCentre camera={camera} onPin={pin} />
        </>
      )}
    </MapPanel>
  );
}

/** A map that is still loading has no centre, so a press waits for the camera that has one. */
function PinCentre({ camera, onPin }: { camera: Camera; onPin: (point: LatLng) => void }): ReactNode {
  const [waiting, setWaiting] = useState(false);
  const take = (centre?: LatLng): void => {
    setWaiting(!centre);
    if (centre) onPin(centre);
  };
  const takeLate = useEffectEvent(take);
  useEffect(() => {
    if (waiting) void camera.centre().then((centre) => centre && takeLate(centre));
  }, [waiting, camera]);
  return (
    <Button
      label="Pin the centre"
      kind="outline"
      size="small"
      icon={Crosshair}
      busy={waiting}
      style={styles.button}
      onPress={() => camera.centre().then(take)}
    />
  );
}

const styles = StyleSheet.create({
  sight: { position: 'absolute', top: '50%', left: '50%', margin: -14, pointerEvents: 'none' },
  button: { position: 'absolute', left: 8, bottom: 26 },
});
