import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/Button';
import { Drawing } from '../../ui/Drawing';
import { KeyboardScroll } from '../../ui/keyboard';
import { Row, Stack } from '../../ui/layout';
import { FrameContext } from '../../ui/Screen';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';

type Props = { title: string; lead?: string; children: ReactNode; after?: ReactNode };

/** One slip with a cab parked on its edge: the page of everyone who is not in a company yet. */
export function AuthPage({ title, lead, children, after }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { onBack } = use(FrameContext);
  return (
    <KeyboardScroll
      style={{ marginTop: top }}
      contentContainerStyle={[styles.page, { paddingBottom: bottom + 24 }]}
    >
      <Stack gap={0} style={styles.column}>
        <Row align="flex-end" justify="space-between">
          <Text variant="label" tone="ink" size={17} maxFontSizeMultiplier={1.2} style={styles.name}>
            {'Cab Fleet\nDispatch'}
          </Text>
          <Stack style={styles.cab}>
            <Drawing name="cab" />
          </Stack>
        </Row>
        <Slip style={styles.slip}>
          <Stack gap={4}>
            <Row gap={0} style={onBack && styles.withBack}>
              {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
              <Text variant="title" role="heading" grow>
                {title}
              </Text>
            </Row>
            {!!lead && <Text tone="faint">{lead}</Text>}
          </Stack>
          {children}
        </Slip>
        <Stack style={styles.after}>{after}</Stack>
      </Stack>
    </KeyboardScroll>
  );
}

const useStyles = makeStyles(({ desk }) => ({
  page: { alignItems: 'center', paddingHorizontal: 16, paddingTop: desk ? 120 : 24 },
  column: { width: '100%', maxWidth: 440 },
  name: { paddingBottom: 12, letterSpacing: 1.5 },
  // The drawing's road lies on the slip's top edge.
  cab: { marginBottom: -13, zIndex: 1 },
  slip: { padding: desk ? 28 : 20, gap: 16 },
  withBack: { marginLeft: -10 },
  after: { paddingTop: 16 },
}));
