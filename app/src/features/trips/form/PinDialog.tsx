import { reversePlace, type LatLng } from '@cab/core/geo/schema';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PinPicker } from '../../../map/PinPicker';
import { useRead } from '../../../store/read';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { TextField } from '../../../ui/TextField';
import { useTheme } from '../../../ui/theme';
import type { StopKind } from './values';

type Props = {
  kind: StopKind;
  text: string;
  point: LatLng | null;
  near: LatLng | null;
  onPin: (text: string, point: LatLng) => void;
  onClose: () => void;
};

export function PinDialog({ kind, near, onPin, onClose, ...opened }: Props): ReactNode {
  const { desk } = useTheme();
  const [point, setPoint] = useState(opened.point);
  const [typed, setTyped] = useState(opened.text || undefined);
  const [tried, setTried] = useState(false);
  const nearest = useRead(reversePlace, point && { query: point }).data?.label;
  const text = typed ?? nearest ?? '';

  const finish = (): void => {
    setTried(true);
    if (!point || !text.trim()) return;
    onPin(text, point);
    onClose();
  };

  return (
    <Dialog
      title={`Pin the ${kind}`}
      width={720}
      onClose={onClose}
      actions={<Button label="Use this pin" disabled={!point} onPress={finish} />}
    >
      <View style={{ height: desk ? 420 : 300 }}>
        <PinPicker kind={kind} value={point} near={near} onChange={setPoint} />
      </View>
      <TextField
        label="What the driver reads"
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        hint={point ? nearest && `The pin is near ${nearest}.` : 'Tap the map to place the pin.'}
        error={tried && !text.trim() ? 'Describe the place for the driver.' : undefined}
      />
    </Dialog>
  );
}
