import { useTranslation } from 'react-i18next';

import { CountdownSheet } from '../../ui/CountdownSheet.js';

export function CallCountdownSheet({ contact: { name, phone }, onCall, onCancel }) {
  const { t } = useTranslation();
  return (
    <CountdownSheet
      title={t('call.countdownTitle', { name })}
      message={t('call.countdownMessage', { phone })}
      skipLabel={t('call.callNow')}
      skipIcon="phone"
      onComplete={onCall}
      onCancel={onCancel}
    />
  );
}
