import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme, wash } from './theme';

const icons = { ink: Info, blue: Info, green: CircleCheck, amber: TriangleAlert, red: CircleAlert };

type Props = {
  title: string;
  body?: string;
  tone?: keyof typeof icons;
  icon?: Glyph;
  action?: ReactNode;
  /** From edge to edge, under a header. */
  flush?: boolean;
  children?: ReactNode;
};

export function Banner({ title, body, tone = 'amber', icon, action, flush, children }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      wrap
      style={[
        flush ? styles.flush : styles.framed,
        { borderColor: colors[tone], backgroundColor: wash(colors, tone) },
      ]}
    >
      <Row align="flex-start" style={styles.message}>
        <Icon icon={icon ?? icons[tone]} tone={tone} size={20} />
        <Stack gap={2} grow>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {!!body && <Text variant="small">{body}</Text>}
          {children}
        </Stack>
      </Row>
      {action}
    </Row>
  );
}

const useStyles = makeStyles(({ gutter }) => ({
  framed: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 1, borderRadius: CORNER },
  flush: { paddingHorizontal: gutter, paddingVertical: 4, borderBottomWidth: 1 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 4 },
}));
