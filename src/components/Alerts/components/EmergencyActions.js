import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { startPoliceCountdown } from '../../../state/actions/calls.js';
import { Button } from '../../ui/Button.js';

/** What a member can do from an active emergency. */
export function EmergencyActions() {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Button
      tone="emergency"
      icon="phone"
      label={t('call.callPolice')}
      onPress={() => startPoliceCountdown(store)}
    />
  );
}
