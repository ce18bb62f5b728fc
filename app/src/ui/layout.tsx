import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
};

export function Stack({ gap = 12, align, justify, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Rule({ grow }: { grow?: boolean }): ReactNode {
  return <View style={[{ height: 1, backgroundColor: useTheme().colors.rule }, grow && { flex: 1 }]} />;
}
