import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './platform/types';
import { createStore, type AppStore } from './store/store';

export function startApp(services: Services): AppStore {
  const store = createStore(services);
  registerRootComponent(() => <App store={store} />);
  return store;
}
