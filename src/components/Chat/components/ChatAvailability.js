import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OfficeHoursButton } from './OfficeHoursButton.js';
import { confirmCall } from '../../../state/actions/calls.js';
import { isDisconnectedAtom } from '../../../state/selectors/connection.js';
import { districtAtom } from '../../../state/selectors/directory.js';
import { securityContactAtom } from '../../../state/selectors/securityContact.js';
import { SPACING } from '../../../styles/theme.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { Notice } from '../../ui/Notice.js';
import { useOfficeStatus } from '../useOfficeStatus.js';

/** Says whether staff can be expected to answer, and offers a call when they cannot. */
export function ChatAvailability() {
  const { t } = useTranslation();
  const store = useStore();
  const district = useAtomValue(districtAtom);
  const contact = useAtomValue(securityContactAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const officeStatus = useOfficeStatus();
  const status = isDisconnected ? 'unknown' : officeStatus;
  const callAction = {
    icon: 'phone',
    label: t('call.callNumber', { phone: contact.phone }),
    onPress: () => confirmCall(store, contact),
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}
      contentContainerStyle={styles.content}>
      {district && <OfficeHoursButton district={district} status={status} />}
      <ConnectionNotice
        message={t('chat.offline', { name: contact.name })}
        actions={[callAction]}
      />
      {status === 'closed' && (
        <Notice
          tone="warning"
          icon="weather-night"
          message={t('chat.closed', { name: contact.name })}
          actions={[callAction]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open or large text, the messages keep most of the space.
  container: { flexGrow: 0, maxHeight: '45%' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
