import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';

import { OnboardingScreen } from './components/Onboarding/OnboardingScreen.js';
import { ScreenFocusProvider } from './components/hooks/useIsScreenFocused.js';
import { SCREENS } from './screens.js';
import { isOnboardedAtom } from './state/profile/selectors.js';
import { requestedRouteAtom } from './state/ui/atoms.js';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

function renderScreenLayout({ children }) {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const isOnboarded = useAtomValue(isOnboardedAtom);
  const [requestedRoute, setRequestedRoute] = useAtom(requestedRouteAtom);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && requestedRoute) {
      setRequestedRoute(null);
      if (isOnboarded) {
        const { name, params } = requestedRoute;
        // Without `pop`, a screen that is lower in the stack would be opened a second time.
        navigationRef.navigate(name, params, { pop: params === undefined });
      }
    }
  }, [isReady, isOnboarded, navigationRef, requestedRoute, setRequestedRoute]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        {isOnboarded ? (
          SCREENS.map((screenProps) => <Stack.Screen key={screenProps.name} {...screenProps} />)
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
