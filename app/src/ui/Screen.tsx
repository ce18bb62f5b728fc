import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { AboveKeyboard, KeyboardScroll } from './keyboard';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { webProps } from './web-props';

type Frame = { onBack?: () => void; headerEnd?: ReactNode; notice?: ReactNode; aboveTabs?: boolean };

/** What the navigator adds to whichever screen it shows. */
export const FrameContext = createContext<Frame>({});
const UNFRAMED: Frame = {};

export const HEADER_HEIGHT = 56;
const LONG_TITLE = 18;
const LOW_WINDOW = 500;
const widths = { form: 600, page: 1120, full: undefined };

type Props = {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls: search and filters. */
  toolbar?: ReactNode;
  /** Stays within reach of the thumb and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself or fills the screen. It then gets no padding. */
  scroll?: boolean;
  width?: keyof typeof widths;
  /** For a screen shown as a pane beside a list. */
  onClose?: () => void;
  children?: ReactNode;
};

export function Screen(props: Props): ReactNode {
  const {
    title,
    subtitle,
    actions,
    toolbar,
    scroll = true,
    width = scroll ? 'page' : 'full',
    onClose,
  } = props;
  const { onBack, headerEnd, notice, aboveTabs } = use(FrameContext);
  const { desk, gutter } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Zoomed in or turned sideways, a footer above the tabs would leave a list no room.
  const raised = aboveTabs && window.height < LOW_WINDOW && window.width >= widths.form;
  const footer = !raised && props.footer;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const column = {
    width: '100%',
    maxWidth: widths[width],
    alignSelf: desk ? 'flex-start' : 'center',
  } as const;

  return (
    <View
      style={[
        styles.screen,
        !onClose && { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap={4} style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
        <Stack gap={0} grow>
          <Text
            variant="title"
            size={onClose || (!desk && title.length > LONG_TITLE) ? 18 : undefined}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="faint" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <Row gap={desk ? 8 : 4}>
          {actions}
          {raised && props.footer}
        </Row>
        {headerEnd}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      </Row>
      {notice}
      <FrameContext value={UNFRAMED}>
        {!!toolbar && (
          <Stack gap={8} style={[styles.toolbar, column]}>
            {toolbar}
          </Stack>
        )}
        {scroll ? (
          // On a desk a short form keeps its buttons right under it.
          <KeyboardScroll
            style={desk && footer ? styles.hug : styles.fill}
            {...webProps({ tabIndex: footer ? undefined : 0 })}
          >
            <Stack
              gap={20}
              style={[column, { padding: gutter, paddingBottom: gutter + (footer ? 0 : bottom) }]}
            >
              {props.children}
            </Stack>
          </KeyboardScroll>
        ) : (
          <View style={[styles.fill, column, !footer && { paddingBottom: bottom }]}>{props.children}</View>
        )}
        {!!footer && (
          <AboveKeyboard style={[styles.footer, { paddingBottom: bottom }]}>
            <Stack gap={8} style={[styles.footerContent, column]}>
              {footer}
            </Stack>
          </AboveKeyboard>
        )}
      </FrameContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors, desk, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  hug: { flexGrow: 0 },
  header: {
    minHeight: HEADER_HEIGHT,
    paddingLeft: gutter,
    paddingRight: desk ? gutter : 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  headerWithBack: { paddingLeft: desk ? 12 : 4 },
  toolbar: { paddingHorizontal: gutter, paddingVertical: 12 },
  footer: { backgroundColor: colors.ground, borderTopWidth: 1, borderTopColor: colors.rule },
  footerContent: { paddingHorizontal: gutter, paddingVertical: 12 },
}));
