import { parsePhoneNumber } from '@quadlight/common/phoneNumbers.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';
import { useCallReportNote } from '../useCallReportNote.js';

export function CallConfirmSheet({ contact, hasDialerFailed, onCall, onCancel }) {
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
