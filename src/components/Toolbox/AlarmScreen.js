import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { PowerButton } from './components/PowerButton.js';
import { useQuietConfirmation } from './useQuietConfirmation.js';
import { startPoliceCountdown } from '../../state/calls/actions.js';
import { startSiren, stopSiren } from '../../state/toolbox/actions.js';
import { isSirenOnAtom, isSirenPausedAtom } from '../../state/toolbox/atoms.js';
import { useScreenKeptOn } from '../hooks/useScreenKeptOn.js';
import { Button } from '../ui/Button.js';
import { Screen } from '../ui/Screen.js';
import { Text } from '../ui/Text.js';

export function AlarmScreen() {
  const { t } = useTranslation();
  const store = useStore();
  const isOn = useAtomValue(isSirenOnAtom);
  const activeStatus = useAtomValue(isSirenPausedAtom) ? t('alarm.paused') : t('alarm.on');
  const [requestStart, quietSheet] = useQuietConfirmation('alarm', () => startSiren(store));

  useScreenKeptOn(isOn);
  // Stops the siren on unmount, because only this screen has a stop button.
  useEffect(() => () => stopSiren(store), [store]);

  function callPolice() {
    stopSiren(store);
    startPoliceCountdown(store);
  }

  const callButton = (
    <Button
      variant="outlined"
      tone="emergency"
      icon="phone"
      label={t('call.callPolice')}
      onPress={callPolice}
    />
  );
  return (
    <Screen title={t('alarm.title')} footer={callButton}>
      {isOn ? (
        <PowerButton
          icon="stop"
          tone="emergency"
          label={t('alarm.stop')}
          onPress={() => stopSiren(store)}
        />
      ) : (
        <PowerButton icon="bullhorn" label={t('alarm.start')} onPress={() => requestStart()} />
      )}
      <Text accessibilityLiveRegion="polite" variant="titleLarge" isCentered>
        {isOn ? activeStatus : t('alarm.off')}
      </Text>
      <Text color="secondaryText" isCentered>
        {t('alarm.hint')}
      </Text>
      {quietSheet}
    </Screen>
  );
}
