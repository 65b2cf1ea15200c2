import { Provider as StoreProvider } from 'jotai';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './src/RootNavigator.js';
import { ErrorBoundary } from './src/components/Root/ErrorBoundary.js';
import { LanguageProvider } from './src/components/Root/LanguageProvider.js';
import { LaunchGate } from './src/components/Root/LaunchGate.js';
import { OverlayHost } from './src/components/Root/OverlayHost.js';
import { ThemeProvider } from './src/styles/ThemeProvider.js';

export function App({ store }) {
  return (
    <StoreProvider store={store}>
      <LanguageProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <LaunchGate>
                  <OverlayHost>
                    <RootNavigator />
                  </OverlayHost>
                </LaunchGate>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </LanguageProvider>
    </StoreProvider>
  );
}
