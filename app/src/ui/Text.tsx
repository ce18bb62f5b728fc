import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { faces } from './fonts';
import { makeStyles, useTheme, type Tone } from './theme';

type Props = TextProps & {
  variant?: 'title' | 'heading' | 'body' | 'strong' | 'small' | 'label' | 'figure';
  tone?: Tone;
  /** For figures, which run from 15 to 34. */
  size?: number;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
};

export const Text = memo(function Text({
  variant = 'body',
  tone,
  size,
  align,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[tone ?? (variant === 'label' ? 'faint' : 'ink')];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        { color },
        size !== undefined && { fontSize: size, lineHeight: Math.round(size * 1.25) },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
});

const useStyles = makeStyles(({ desk }) => {
  const body = desk ? { fontSize: 14, lineHeight: 20 } : { fontSize: 16, lineHeight: 22 };
  return {
    title: { ...faces.bold, fontSize: 22, lineHeight: 28 },
    heading: { ...faces.bold, ...body, fontSize: body.fontSize + 1 },
    body: { ...faces.regular, ...body },
    strong: { ...faces.bold, ...body },
    small: { ...faces.regular, fontSize: 13, lineHeight: 18 },
    label: { ...faces.mono, fontSize: 11, lineHeight: 14, letterSpacing: 0.6, textTransform: 'uppercase' },
    figure: { ...faces.mono, fontSize: 15, lineHeight: 20 },
    grow: { flex: 1, minWidth: 0 },
  };
});
