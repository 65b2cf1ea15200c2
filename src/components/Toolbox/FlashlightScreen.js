import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PowerButton } from './components/PowerButton.js';
import { WhiteScreen } from './components/WhiteScreen.js';
import { useQuietConfirmation } from './useQuietConfirmation.js';
import { isForegroundAtom } from '../../state/device/atoms.js';
import { permissionsAtom } from '../../state/permissions/atoms.js';
import { turnOffLight, turnOnLight } from '../../state/toolbox/actions.js';
import { isLightOnAtom } from '../../state/toolbox/atoms.js';
import { useScreenKeptOn } from '../hooks/useScreenKeptOn.js';
import { useServices } from '../hooks/useServices.js';
import { CheckboxRow } from '../ui/CheckboxRow.js';
import { PermissionNotice } from '../ui/PermissionNotice.js';
import { Screen } from '../ui/Screen.js';

export function FlashlightScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const { Torch, isAvailable: hasTorch } = useServices().torch;
  const isOn = useAtomValue(isLightOnAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isCameraGranted = useAtomValue(permissionsAtom).camera.status === 'granted';
  const [isScreenChosen, setIsScreenChosen] = useState(false);
  const [requestStart, quietSheet] = useQuietConfirmation('flashlight', () => turnOnLight(store));
  const canUseTorch = hasTorch && isCameraGranted;

  useScreenKeptOn(isOn);
  useFocusEffect(useCallback(() => () => turnOffLight(store), [store]));

  if (isOn && (isScreenChosen || !canUseTorch)) {
    return <WhiteScreen onTurnOff={() => turnOffLight(store)} />;
  }
  return (
    <Screen title={t('flashlight.title')}>
      {/* The system turns the torch off in the background. Mounting it again turns it back on. */}
      {isOn && isForeground && <Torch onError={() => setIsScreenChosen(true)} />}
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
          isChecked={isScreenChosen}
          onChange={setIsScreenChosen}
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
