import { registerRootComponent } from 'expo';

import { App } from './App.js';
import { createServices } from './src/adapters/createServices.js';
import { createAppStore } from './src/state/createAppStore.js';

// The store lives outside React, because the location task can run with no screen mounted.
const services = createServices();
const store = createAppStore(services);

registerRootComponent(() => <App store={store} />);
