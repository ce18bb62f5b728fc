import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AlertsButton } from '../features/alerts/AlertsButton';
import { ConnectionNotice } from '../features/unsent/ConnectionNotice';
import { Resumed } from '../features/unsent/Resumed';
import { useMe } from '../store/member';
import { InViewContext } from '../store/read';
import { Boundary } from '../ui/Boundary';
import { LeftContext } from '../ui/Dialog';
import { FrameContext } from '../ui/Screen';
import { makeStyles, useTheme } from '../ui/theme';
import { webProps } from '../ui/web-props';
import { useFocusReturn } from './focus-return';
import { useGo } from './go';
import { isForm, isTab } from './routes';

/** Stands around every screen, and gives it what depends on where it is shown. */
export function Frame({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { back } = useGo();
  const focused = useIsFocused();
  const focusReturn = useFocusReturn(focused);
  const tab = isTab(name);
  const drawer = useTheme().desk && isForm(name);
  const joined = useMe().member !== null;

  const frame = useMemo(
    () => ({
      onBack: tab || name === 'Welcome' ? undefined : back,
      headerEnd: tab && <AlertsButton />,
      notice: joined && <ConnectionNotice linked={name !== 'Unsent' && !isForm(name)} />,
      aboveTabs: tab,
    }),
    [tab, name, back, joined],
  );

  return (
    // A browser keeps a covered screen in the page, where the keyboard would still reach it.
    <View {...webProps({ inert: !focused })} {...focusReturn} style={styles.frame}>
      {drawer && (
        <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={back} />
      )}
      <View role="main" style={drawer ? styles.drawer : styles.fill}>
        <InViewContext value={focused}>
          <FrameContext value={frame}>
            <LeftContext value={!focused}>
              <Boundary>{isForm(name) ? <Resumed>{children}</Resumed> : children}</Boundary>
            </LeftContext>
          </FrameContext>
        </InViewContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, backgroundColor: colors.ground },
  scrim: { flex: 1, backgroundColor: 'rgba(12,10,6,0.35)' },
  drawer: { width: 600, backgroundColor: colors.ground, borderLeftWidth: 1, borderLeftColor: colors.edge },
}));
