import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './platform/types';
import { openSession } from './store/account';
import { createStore } from './store/store';

export function startApp(services: Services): void {
  const store = createStore(services);
  void store.dispatch(openSession());
  registerRootComponent(() => <App store={store} />);
}
