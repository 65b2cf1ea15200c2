import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CallBanner } from './CallBanner.js';
import { OfficeHoursButton } from './OfficeHoursButton.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { districtAtom } from '../../../state/directory/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { useOfficeStatus } from '../useOfficeStatus.js';

/** Says whether staff can be expected to answer, and offers a call when they cannot. */
export function ChatAvailability() {
  const { t } = useTranslation();
  const district = useAtomValue(districtAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const officeStatus = useOfficeStatus();
  const status = isDisconnected ? 'unknown' : officeStatus;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}
      contentContainerStyle={styles.content}>
      {isDisconnected && <CallBanner tone="neutral" title={t('common.notConnected')} />}
      {status === 'closed' && <CallBanner tone="warning" title={t('chat.closed')} />}
      {district && <OfficeHoursButton district={district} status={status} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open or large text, the messages keep most of the space.
  container: { flexGrow: 0, maxHeight: '45%' },
  content: { paddingHorizontal: SPACING.lg },
});
