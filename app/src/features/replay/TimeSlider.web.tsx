import type { ReactNode } from 'react';
import { useTheme } from '../../ui/theme';
import type { TimeSliderProps } from './TimeSlider';

/** The browser's own slider, which the keyboard can work. */
export function TimeSlider({ notches, value, text, onChange }: TimeSliderProps): ReactNode {
  const { colors, target } = useTheme();
  return (
    <input
      type="range"
      aria-label="Time"
      aria-valuetext={text}
      max={notches}
      value={value}
      onChange={({ target: input }) => onChange(input.valueAsNumber)}
      style={{ position: 'relative', height: target, margin: 0, accentColor: colors.ink, cursor: 'pointer' }}
    />
  );
}
