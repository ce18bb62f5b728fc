import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { AlertBanners } from '../features/alerts/AlertBanners';
import { AttentionWatch } from '../features/attention/AttentionWatch';
import { DriverGate } from '../features/driver/DriverGate';
import { useMe } from '../store/member';
import { useTheme } from '../ui/theme';
import { Coverable } from './Coverable';
import { Frame } from './Frame';
import { Rail } from './Rail';
import { APP_SCHEME, isForm, isTab, paths, type RouteName } from './routes';
import { audiences, screens, type Audience } from './screens';
import { TabBar } from './TabBar';

type Root = { Tabs: NavigatorScreenParams<ParamListBase>; Welcome: undefined };

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function useAudience(): Audience {
  const role = useMe().member?.role;
  if (!role) return audiences.newcomer;
  return role === 'driver' ? audiences.driver : audiences.office;
}

function linkingOf({ tabs, above }: Audience, url: string | null): LinkingOptions<Root> {
  const pathsOf = (names: readonly RouteName[]): Record<string, string> =>
    Object.fromEntries(names.map((name) => [name, paths[name]]));
  return {
    prefixes: [APP_SCHEME, 'https://*'],
    getInitialURL: () => url,
    // With the first screen under whichever one a link opens, Back always leads somewhere.
    config:
      tabs.length > 0
        ? { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(above) } }
        : { initialRouteName: 'Welcome', screens: pathsOf(above) },
  };
}

function framed({
  route,
  children,
}: {
  route: { key: string; name: string };
  children: ReactElement;
}): ReactElement {
  return (
    <Coverable routeKey={route.key}>
      {route.name === 'Tabs' ? children : <Frame name={route.name}>{children}</Frame>}
    </Coverable>
  );
}

function Tabs(): ReactNode {
  const audience = useAudience();
  const tabs = (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={framed}
      screenOptions={{ headerShown: false }}
    >
      {audience.tabs.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screens[name].component}
          options={{ title: screens[name].title }}
        />
      ))}
    </Tab.Navigator>
  );
  return audience === audiences.driver ? <DriverGate>{tabs}</DriverGate> : tabs;
}

export function Navigator({ url }: { url: string | null }): ReactNode {
  const { colors, dark, desk } = useTheme();
  const audience = useAudience();
  const joined = audience.tabs.length > 0;
  const container = useNavigationContainerRef<Root>();
  const [linking] = useState(() => linkingOf(audience, url));
  const [ready, setReady] = useState(false);
  const [section, setSection] = useState<string>();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.ground, card: colors.paper, text: colors.ink },
    }),
    [colors, dark],
  );

  const followRoute = (): void => {
    const name = container.getCurrentRoute()?.name ?? '';
    if (isTab(name) || name === 'Settings') setSection(name);
  };

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => [options?.title, 'Cab Fleet Dispatch'].filter(Boolean).join(' · '),
      }}
      onReady={() => {
        setReady(true);
        followRoute();
      }}
      onStateChange={followRoute}
    >
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {desk && joined && <Rail tabs={audience.tabs} current={section} />}
        <Stack.Navigator screenLayout={framed} screenOptions={{ headerShown: false }}>
          {joined && <Stack.Screen name="Tabs" component={Tabs} />}
          {audience.above.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screens[name].component}
              options={{
                title: screens[name].title,
                // On the web, any other presentation takes the screen below out of the layout.
                presentation: Platform.OS === 'web' || (desk && isForm(name)) ? 'transparentModal' : 'card',
              }}
            />
          ))}
        </Stack.Navigator>
      </View>
      {/* Only once the screens are up, because a tapped notification opens one. */}
      {joined && ready && <AlertBanners />}
      {audience === audiences.office && <AttentionWatch />}
    </NavigationContainer>
  );
}
