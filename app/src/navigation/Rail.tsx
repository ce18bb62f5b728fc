import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompany, useMember } from '../store/member';
import { Press } from '../ui/Press';
import { Text } from '../ui/Text';
import { CORNER, makeStyles, palettes } from '../ui/theme';
import { AttentionCount } from './AttentionCount';
import { useGo } from './go';
import type { TabName } from './routes';
import { tabLooks } from './tabs';

// The rail is ink with chalk writing in both themes.
const chalk = palettes.dark;
const looks = { ...tabLooks, Settings: { label: 'Settings', icon: Settings } };

export function Rail({
  tabs,
  current,
}: {
  tabs: readonly TabName[];
  current: string | undefined;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const go = useGo();
  const company = useCompany();
  const names = useMember().role === 'driver' ? tabs : ([...tabs, 'Settings'] as const);
  return (
    <View
      id="rail"
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.head}>
        <Text variant="strong" numberOfLines={2} style={{ color: chalk.ink }}>
          {company.name}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.grow}>
        <View role="tablist" style={styles.items}>
          {names.map((name) => (
            <Item key={name} name={name} current={name === current} onPress={() => go.to(name)} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

type ItemProps = { name: keyof typeof looks; current: boolean; onPress: () => void };

function Item({ name, current, onPress }: ItemProps): ReactNode {
  const { label, icon: Shape } = looks[name];
  const styles = useStyles();
  const color = current ? palettes.light.ink : chalk.ink;
  return (
    <Press
      role="tab"
      aria-selected={current}
      filled
      onPress={onPress}
      style={[styles.item, current && styles.current, name === 'Settings' && styles.last]}
    >
      <View aria-hidden>
        <Shape size={18} color={color} />
      </View>
      <Text variant={current ? 'strong' : 'body'} style={{ color }}>
        {label}
      </Text>
      {name === 'Board' && <AttentionCount style={{ marginLeft: 'auto' }} />}
    </Press>
  );
}

const useStyles = makeStyles(({ dark }) => ({
  rail: { width: 148, backgroundColor: dark ? '#090B10' : palettes.light.ink },
  head: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderBottomColor: '#FFFFFF22',
  },
  grow: { flexGrow: 1 },
  items: { flexGrow: 1, gap: 2, padding: 8 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
    paddingHorizontal: 10,
    borderRadius: CORNER,
  },
  current: { backgroundColor: palettes.light.ground },
  last: { marginTop: 'auto' },
}));
