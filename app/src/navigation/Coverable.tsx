import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../ui/theme';
import { webProps } from '../ui/web-props';
import { isForm } from './routes';

/**
 * In a browser, hides a screen that another one covers, but leaves it its size. With `display: none` a list
 * would measure its rows as empty, render all of them, and forget how far it was scrolled.
 */
export function Coverable({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const { desk } = useTheme();
  const covered = useNavigationState(({ type, routes, index }) => {
    const own = routes.findIndex(({ key }) => key === routeKey);
    return type === 'tab' ? own !== index : routes.slice(own + 1).some(({ name }) => !(desk && isForm(name)));
  });
  return <View style={[{ flex: 1 }, covered && webProps({ visibility: 'hidden' })]}>{children}</View>;
}
