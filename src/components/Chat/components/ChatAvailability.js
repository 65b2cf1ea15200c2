import { MINUTE_MS } from '@quadlight/common/time.js';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CallBanner } from './CallBanner.js';
import { OfficeHoursButton } from './OfficeHoursButton.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { refreshResource } from '../../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../../state/directory/atoms.js';
import { districtAtom } from '../../../state/directory/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useNow } from '../../hooks/useNow.js';

/**
 * Returns 'open', 'closed' or 'unknown'. No event reports a change of `isOfficeOpen`, so the status
 * is 'unknown' until the district is refetched, which repeats each minute.
 */
function useOfficeStatus() {
  const store = useStore();
  const district = useAtomValue(districtAtom);
  const syncStatus = useAtomValue(DIRECTORY_RESOURCES.district.statusAtom);
  const isVisible = useIsScreenVisible();
  const now = useNow(MINUTE_MS);
  const [hasRevalidated, setHasRevalidated] = useState(false);

  useEffect(() => {
    if (isVisible) {
      refreshResource(store, 'district').then(() => setHasRevalidated(true));
    }
  }, [store, isVisible, now]);
  // `isOfficeOpen` can become stale while the screen is hidden, so it is revalidated on return.
  useEffect(() => () => setHasRevalidated(false), [isVisible]);

  if (!hasRevalidated || syncStatus !== 'succeeded' || !district) {
    return 'unknown';
  }
  return district.isOfficeOpen ? 'open' : 'closed';
}

/** Shows whether staff are available to reply, and offers a call when they are not. */
export function ChatAvailability({ hasOfficeHours }) {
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
      {hasOfficeHours && status === 'closed' && (
        <CallBanner tone="warning" title={t('chat.closed')} />
      )}
      {hasOfficeHours && district && <OfficeHoursButton district={district} status={status} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // `maxHeight` reserves space for the messages when the keyboard is open or text is large.
  container: { flexGrow: 0, maxHeight: '45%' },
  content: { paddingHorizontal: SPACING.lg },
});
