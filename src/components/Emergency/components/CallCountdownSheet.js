import { useTranslation } from 'react-i18next';

import { CountdownSheet } from '../../ui/CountdownSheet.js';
import { useCallReportNote } from '../useCallReportNote.js';

export function CallCountdownSheet({ contact, onCall, onCancel }) {
  const { t } = useTranslation();
  const { name, phone } = contact;
  const sentences = [t('call.countdownMessage', { phone }), useCallReportNote(contact)];

  return (
    <CountdownSheet
      title={t('call.countdownTitle', { name })}
      message={sentences.filter(Boolean).join(' ')}
      skipLabel={t('call.callNow')}
      skipIcon="phone"
      onComplete={onCall}
      onCancel={onCancel}
    />
  );
}
