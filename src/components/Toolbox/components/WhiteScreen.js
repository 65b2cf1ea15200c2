import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LIGHT_THEME, SPACING } from '../../../styles/theme.js';
import { Button } from '../../ui/Button.js';
import { Text } from '../../ui/Text.js';

/** The light of a phone without a usable torch. It is white in the dark theme too. */
export function WhiteScreen({ onTurnOff }) {
  const { t } = useTranslation();
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <SafeAreaView style={styles.screen}>
        <StatusBar style="dark" />
        <Text color="secondaryText" isCentered>
          {t('flashlight.brightnessHint')}
        </Text>
        <Button
          variant="outlined"
          icon="flashlight-off"
          label={t('flashlight.turnOff')}
          onPress={onTurnOff}
        />
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: LIGHT_THEME.colors.white,
  },
});
