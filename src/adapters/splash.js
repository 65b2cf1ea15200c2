import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen up until `hideSplash`. */
export function createSplash() {
  SplashScreen.preventAutoHideAsync();
  return { hideSplash: () => SplashScreen.hide() };
}
