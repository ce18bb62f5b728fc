import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Press } from './Press';
import { Text } from './Text';
import { CORNER, makeStyles, type Tone } from './theme';

type Props = {
  title: string;
  detail?: string;
  /** Sets the title in mono: a plate. */
  figure?: boolean;
  tone?: Tone;
  icon?: Glyph;
  leading?: ReactNode;
  /** A stamp or a figure, inside the pressable part. */
  trailing?: ReactNode;
  /** Buttons, beside the pressable part. */
  actions?: ReactNode;
  onPress?: () => unknown;
  selected?: boolean;
  chevron?: boolean;
};

export function ListRow(props: Props): ReactNode {
  const {
    title,
    detail,
    figure,
    tone,
    icon,
    leading,
    trailing,
    actions,
    onPress,
    selected,
    chevron = !actions,
  } = props;
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      {leading}
      <Stack gap={0} grow>
        <Text variant={figure ? 'figure' : 'strong'} tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="faint" numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Press onPress={() => void onPress()} selected={selected} style={styles.content}>
          {content}
          {chevron && <Icon icon={ChevronRight} tone="faint" size={16} />}
        </Press>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!actions && (
        <Row gap={4} style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.paper, borderRadius: CORNER },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: desk ? 36 : 52,
    paddingHorizontal: 16,
    paddingVertical: desk ? 6 : 10,
  },
  actions: { paddingRight: 8 },
}));
