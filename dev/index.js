import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../App.js';
import { PreviewPage } from './preview/PreviewPage.js';
import { createPreviewServices } from './preview/createPreviewServices.js';
import { createAppStore } from '../src/state/createAppStore.js';

const phoneId = Number(new URLSearchParams(location.search).get('phone')) || 1;

// The app runs in an iframe at /screen, so that it has a phone's window size and its dialogs stay
// inside the frame. The control panel and scripts reach its fakes through `globalThis.services`.
if (location.pathname === '/screen') {
  globalThis.services = createPreviewServices(phoneId);
  const store = createAppStore(globalThis.services);
  registerRootComponent(() => <App store={store} />);
} else {
  registerRootComponent(() => <PreviewPage phoneId={phoneId} />);
}
