import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { AvoidKeyboard } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme } from './theme';
import { webProps } from './web-props';

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** Buttons, the main one first. */
  actions?: ReactNode;
  /** On a desk. */
  width?: number;
  /** Keeps its full height while its content changes. */
  tall?: boolean;
  children?: ReactNode;
};

/** The paper of a dialog: centred on a desk, and at the thumb's end of a phone. */
export function Sheet({ title, onClose, actions, width = 460, tall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { desk } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <AvoidKeyboard style={[styles.scrim, { paddingTop: insets.top + 24 }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            desk ? { maxWidth: width } : { paddingBottom: insets.bottom },
          ]}
        >
          <Text
            variant="title"
            size={19}
            role="heading"
            // A browser focuses the first thing that it can. On a phone a field would raise the keyboard unasked.
            {...webProps({ 'aria-level': 2, tabIndex: desk ? undefined : -1 })}
            style={styles.title}
          >
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!actions && <View style={styles.actions}>{actions}</View>}
          <View style={styles.close}>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        </View>
      </AvoidKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, desk }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: desk ? 'center' : 'flex-end',
    backgroundColor: 'rgba(12,10,6,0.6)',
  },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    marginBottom: desk ? 24 : 0,
    backgroundColor: colors.paper,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: CORNER,
  },
  tall: { flexGrow: 1 },
  title: { paddingTop: 16, paddingBottom: 8, paddingLeft: 16, paddingRight: 56 },
  close: { position: 'absolute', top: desk ? 10 : 6, right: 6 },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
  actions: { flexDirection: desk ? 'row-reverse' : 'column', gap: 8, padding: 16, paddingTop: 4 },
}));
