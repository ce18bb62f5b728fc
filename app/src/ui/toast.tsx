import X from 'lucide-react-native/icons/x';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { CORNER, makeStyles, useTheme } from './theme';

type Options = { tone?: 'ink' | 'amber' | 'red'; action?: { label: string; onPress: () => unknown } };
type Note = Options & { message: string };
type Toast = (message: string, options?: Options) => void;

const ToastContext = createContext<Toast>(() => undefined);

export function useToast(): Toast {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [note, setNote] = useState<Note>();
  const toast = useCallback<Toast>((message, options) => setNote({ message, ...options }), []);

  useEffect(() => {
    if (!note) return;
    AccessibilityInfo.announceForAccessibility(note.message);
    const timer = setTimeout(() => setNote(undefined), note.action || note.tone ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [note]);

  return (
    <ToastContext value={toast}>
      {children}
      <View role="status" style={[styles.place, { marginBottom: bottom }]}>
        {note && <Strip {...note} onClose={() => setNote(undefined)} />}
      </View>
    </ToastContext>
  );
}

/** Only its buttons take presses, so a toast never blocks what lies under it. */
function Strip({ message, tone = 'ink', action, onClose }: Note & { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const act = (): void => {
    onClose();
    action?.onPress();
  };
  return (
    <View style={[styles.strip, { backgroundColor: useTheme().colors[tone] }]}>
      <View style={styles.message}>
        <Text tone="onInk">{message}</Text>
      </View>
      {action && <Button label={action.label} size="small" tone={tone} onPress={act} />}
      {(action !== undefined || tone !== 'ink') && (
        <Press aria-label="Dismiss" filled onPress={onClose} style={styles.dismiss}>
          <Icon icon={X} tone="onInk" />
        </Press>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ desk, target }) => ({
  place: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: desk ? 24 : 144,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: desk ? 560 : '100%',
    borderRadius: CORNER,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingHorizontal: 16, paddingVertical: 12, pointerEvents: 'none' },
  dismiss: { width: target, height: target, alignItems: 'center', justifyContent: 'center' },
}));
