import { Provider as StoreProvider, useAtomValue } from 'jotai';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './src/RootNavigator.js';
import { OtherCampusWatch } from './src/components/Alerts/OtherCampusWatch.js';
import { ErrorBoundary } from './src/components/Root/ErrorBoundary.js';
import { LaunchGate } from './src/components/Root/LaunchGate.js';
import { OverlayHost } from './src/components/Root/OverlayHost.js';
import { i18nAtom } from './src/state/profile/selectors.js';
import { ThemeProvider } from './src/styles/ThemeProvider.js';

function LanguageProvider({ children }) {
  return <I18nextProvider i18n={useAtomValue(i18nAtom)}>{children}</I18nextProvider>;
}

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
                  <OtherCampusWatch />
                </LaunchGate>
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </LanguageProvider>
    </StoreProvider>
  );
}
