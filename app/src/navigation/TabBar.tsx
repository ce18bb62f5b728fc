import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { CORNER, makeStyles, useTheme } from '../ui/theme';
import { AttentionCount } from './AttentionCount';
import { isTab } from './routes';
import { tabLooks } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  if (useTheme().desk) return null;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: insets.left }]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        if (!isTab(name) || name === 'Board') return null;
        const { label, icon } = tabLooks[name];
        const current = index === state.index;
        return (
          <Press
            key={key}
            role="tab"
            aria-selected={current}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <View style={[styles.mark, current && styles.currentMark]}>
              <Icon icon={icon} tone={current ? 'onInk' : 'faint'} />
              {name === 'Dashboard' && <AttentionCount style={styles.badge} />}
            </View>
            <Text
              variant={current ? 'strong' : 'body'}
              size={12}
              tone={current ? 'ink' : 'faint'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.paper,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  mark: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: CORNER },
  badge: { position: 'absolute', top: -5, right: -8 },
  currentMark: { backgroundColor: colors.ink },
}));
