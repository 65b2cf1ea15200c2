import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME, QUIET_THEME } from './theme.js';
import { isQuietAtom } from '../state/quiet/atoms.js';

const FONT_ASSETS = {
  PublicSans_400Regular,
  PublicSans_600SemiBold,
  PublicSans_700Bold,
  ...MaterialCommunityIcons.font,
};

export function ThemeProvider({ children }) {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const theme = useAtomValue(isQuietAtom) ? QUIET_THEME : systemTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {/* After a font error the app still has to work, with the system font. */}
      {areFontsLoaded || fontError ? children : null}
    </PaperProvider>
  );
}
