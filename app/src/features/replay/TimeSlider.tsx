import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from '../../ui/theme';

export type TimeSliderProps = {
  notches: number;
  value: number;
  /** The value as a time, for a screen reader. */
  text: string;
  onChange: (notch: number) => void;
};

export function TimeSlider({ notches, value, text, onChange }: TimeSliderProps): ReactNode {
  const { colors, target } = useTheme();
  return (
    <Slider
      accessibilityLabel="Time"
      accessibilityValue={{ text }}
      maximumValue={notches}
      step={1}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.edge}
      thumbTintColor={colors.ink}
      style={{ height: target }}
    />
  );
}
