import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PowerButton } from './components/PowerButton.js';
import { useQuietConfirmation } from './useQuietConfirmation.js';
import { isForegroundAtom } from '../../state/device/atoms.js';
import { permissionsAtom } from '../../state/permissions/atoms.js';
import { turnOffLight, turnOnLight } from '../../state/toolbox/actions.js';
import { isLightOnAtom } from '../../state/toolbox/atoms.js';
import { LIGHT_THEME, SPACING } from '../../styles/theme.js';
import { useScreenKeptOn } from '../hooks/useScreenKeptOn.js';
import { useServices } from '../hooks/useServices.js';
import { Button } from '../ui/Button.js';
import { CheckboxRow } from '../ui/CheckboxRow.js';
import { PermissionNotice } from '../ui/PermissionNotice.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

/** A full-screen light that replaces the torch. It is white in every theme. */
function WhiteScreen({ onTurnOff }) {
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

export function FlashlightScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const { Torch, isAvailable: hasTorch } = useServices().torch;
  const isOn = useAtomValue(isLightOnAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isCameraGranted = useAtomValue(permissionsAtom).camera.status === 'granted';
  const [isScreenLightSelected, setIsScreenLightSelected] = useState(false);
  const [requestStart, quietSheet] = useQuietConfirmation('flashlight', () => turnOnLight(store));
  const canUseTorch = hasTorch && isCameraGranted;

  useScreenKeptOn(isOn);
  useFocusEffect(useCallback(() => () => turnOffLight(store), [store]));

  if (isOn && (isScreenLightSelected || !canUseTorch)) {
    return <WhiteScreen onTurnOff={() => turnOffLight(store)} />;
  }
  return (
    <Screen title={t('flashlight.title')}>
      {/* The system turns the torch off in the background. Mounting it again turns it back on. */}
      {isOn && isForeground && <Torch onError={() => setIsScreenLightSelected(true)} />}
      {isOn ? (
        <PowerButton
          icon="flashlight"
          tone="info"
          label={t('flashlight.turnOff')}
          onPress={() => turnOffLight(store)}
        />
      ) : (
        <PowerButton
          icon="flashlight-off"
          tone="neutral"
          label={t('flashlight.turnOn')}
          onPress={() => requestStart()}
        />
      )}
      {canUseTorch && (
        <CheckboxRow
          icon="cellphone"
          title={t('flashlight.useScreen')}
          isChecked={isScreenLightSelected}
          onChange={setIsScreenLightSelected}
        />
      )}
      {hasTorch && !isCameraGranted && (
        <PermissionNotice
          name="camera"
          icon="camera-off"
          title={t('flashlight.denied.title')}
          message={t('flashlight.denied.message')}
        />
      )}
      {quietSheet}
    </Screen>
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
