import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { isTab, type RouteName, type Routes } from './routes';

type Target<N extends RouteName> = object extends Routes[N]
  ? [name: N, params?: Routes[N]]
  : [name: N, params: Routes[N]];

export type Go = {
  to: <N extends RouteName>(...target: Target<N>) => void;
  /** Takes this screen's place, as a record does after its form is saved. */
  replace: <N extends RouteName>(...target: Target<N>) => void;
  back: () => void;
};

/** Goes to any screen by its name alone, whether it is a tab or lies above them. */
export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const to = (name: RouteName, params: object = {}): void =>
      navigation.dispatch(
        isTab(name)
          ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );
    const replace = (name: RouteName, params?: object): void =>
      isTab(name) ? to(name, params) : navigation.dispatch(StackActions.replace(name, params));
    return { to, replace, back: () => navigation.goBack() } as Go;
  }, [navigation]);
}

const NO_PARAMS = {};

/** This screen's parameters, and a way to change some of them in place. */
export function useParams<N extends RouteName>(): [Routes[N], (changes: Partial<Routes[N]>) => void] {
  const navigation = useNavigation();
  const { params = NO_PARAMS } = useRoute();
  const set = useMemo(
    () => (changes: object) => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  return [params as Routes[N], set];
}
