import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { retryOutboxEntry } from '../../../state/outbox/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { describeError } from '../../../text/errorMessages.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../Button.js';
import { DiscardEntryButton } from '../DiscardEntryButton.js';
import { Text } from '../Text.js';

export function FailedMessageActions({ entryId, refusal }) {
  const { t } = useTranslation();
  const store = useStore();
  const message = t('messages.captions.failed', { reason: describeError(refusal, t) });

  useAnnouncement(message);
  return (
    <>
      <Text variant="bodySmall" color="warning" style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>
        <DiscardEntryButton entryId={entryId} />
        {refusal.code !== 'request_closed' && (
          <Button
            variant="text"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={() => retryOutboxEntry(store, entryId)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '84%', marginTop: SPACING.xs, marginRight: SPACING.xs, textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
