import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { closeCallPrompt, dialContact, isCallReported } from '../../state/calls/actions.js';
import { callPromptAtom } from '../../state/calls/atoms.js';
import { canLocateAtom } from '../../state/tracking/selectors.js';
import { ConfirmSheet } from '../ui/ConfirmSheet.js';
import { CountdownSheet } from '../ui/CountdownSheet.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** Returns the sentence that says what a call to `contact` sends to dispatch, or null. */
function useCallReportNote(contact) {
  const { t } = useTranslation();
  const canLocate = useAtomValue(canLocateAtom);

  if (!isCallReported(contact)) {
    return null;
  }
  return canLocate ? t('call.report.located') : t('call.report.unlocated');
}

function CallCountdownSheet({ contact, onCall, onCancel }) {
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

function CallConfirmSheet({ contact, hasDialerFailed, onCall, onCancel }) {
  const { t } = useTranslation();
  const { name, description, phone, kind } = contact;
  const extension = parsePhoneNumber(phone)?.extension;
  const reportNote = useCallReportNote(contact);
  const tone = kind === 'nonEmergency' ? 'primary' : 'emergency';

  return (
    <ConfirmSheet
      title={t('call.confirmTitle', { name })}
      action={{ label: t('call.call'), icon: 'phone', tone, onPress: onCall }}
      onCancel={onCancel}>
      {hasDialerFailed && (
        <Notice
          tone="warning"
          icon="phone-off"
          title={t('call.notStarted')}
          message={t('call.notStartedMessage')}
        />
      )}
      <View>
        <Text variant="headlineMedium" maxFontSizeMultiplier={1.4} selectable>
          {phone}
        </Text>
        {description ? <Text color="secondaryText">{description}</Text> : null}
      </View>
      {extension && <Text>{t('call.extension', { extension })}</Text>}
      {reportNote && <Text>{reportNote}</Text>}
    </ConfirmSheet>
  );
}

/** Shows `callPromptAtom`, set by `confirmCall` or `startPoliceCountdown`, over any screen. */
export function CallPrompt() {
  const store = useStore();
  const prompt = useAtomValue(callPromptAtom);

  if (!prompt) {
    return null;
  }
  const sheetProps = {
    contact: prompt.contact,
    onCall: () => dialContact(store, prompt.contact),
    onCancel: () => closeCallPrompt(store),
  };
  return prompt.step === 'countdown' ? (
    <CallCountdownSheet {...sheetProps} />
  ) : (
    <CallConfirmSheet hasDialerFailed={prompt.step === 'noDialer'} {...sheetProps} />
  );
}
