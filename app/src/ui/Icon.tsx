import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type Tone } from './theme';

/** Import each from 'lucide-react-native/icons/<name>': the package's root would add every icon to the bundle. */
export type Glyph = LucideIcon;

type Props = { icon: Glyph; tone?: Tone; size?: number };

export const Icon = memo(function Icon({ icon: Shape, tone = 'ink', size }: Props): ReactNode {
  const { colors, desk } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[tone]} size={size ?? (desk ? 16 : 20)} />
    </View>
  );
});
