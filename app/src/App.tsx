import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SignInScreen } from './features/auth/SignInScreen';
import { useLink } from './navigation/link';
import { Navigator } from './navigation/Navigator';
import { useConnection } from './store/connection';
import { useAppSelector } from './store/hooks';
import { MeContext } from './store/member';
import { identityOf } from './store/session';
import type { AppStore } from './store/store';
import { Boundary } from './ui/Boundary';
import { ConfirmProvider } from './ui/confirm';
import { useFontsReady } from './ui/fonts';
import { KeyboardRoot } from './ui/keyboard';
import { Loading } from './ui/states';
import { ThemeProvider, useTheme } from './ui/theme';
import { ToastProvider } from './ui/toast';

export function App({ store }: { store: AppStore }): ReactNode {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <ThemeProvider>
            <StatusBar />
            <Boundary>
              <Session />
            </Boundary>
          </ThemeProvider>
        </KeyboardRoot>
      </SafeAreaProvider>
    </Provider>
  );
}

function Session(): ReactNode {
  const { colors } = useTheme();
  const me = useAppSelector(({ session }) => session.me);
  const { url, forget } = useLink();
  const ready = useFontsReady() && me !== undefined && url !== undefined;
  useConnection();

  const who = identityOf(me);
  const last = useRef(who);
  const forgetLink = useEffectEvent(forget);
  useEffect(() => {
    if (last.current && !who) forgetLink();
    last.current = who;
  }, [who]);

  return (
    // The key takes every screen, dialog and toast away with the member whom they were for.
    <View key={who} style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.ground }}>
      <ToastProvider>
        <ConfirmProvider>
          {!ready && <Loading />}
          {ready && !me && <SignInScreen url={url} />}
          {ready && me && (
            <MeContext value={me}>
              <Navigator url={url} />
            </MeContext>
          )}
        </ConfirmProvider>
      </ToastProvider>
    </View>
  );
}
