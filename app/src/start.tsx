import { registerRootComponent } from 'expo';
import { App } from './App';
import type { Services } from './platform/types';

import { createStore } from './store/store';

export function startApp(services: Services): void {
  const store = createStore(services);

  registerRootComponent(() => <App store={store} />);
}
