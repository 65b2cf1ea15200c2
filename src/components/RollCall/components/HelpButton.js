import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { startHelpCountdown } from '../../../state/help/actions.js';
import { Button } from '../../ui/Button.js';

export function HelpButton({ onStart }) {
  const { t } = useTranslation();
  const store = useStore();

  function requestHelp() {
    startHelpCountdown(store);
    onStart?.();
  }

  return (
    <Button
      tone="emergency"
      icon="message-alert"
      label={t('alerts.needHelp')}
      onPress={requestHelp}
    />
  );
}
