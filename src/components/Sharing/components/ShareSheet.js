import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionDetails } from './PositionDetails.js';
import { ShareRecipientSheet } from './ShareRecipientSheet.js';
import { shareLocation } from '../../../state/actions/shares.js';
import { SPACING } from '../../../styles/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { CHANNEL_ICONS } from '../../ui/recipients/channels.js';

export function ShareSheet({ summary }) {
  const { t } = useTranslation();
  const [openShareSheet, isShareSheetOpen] = useAsyncAction(shareLocation);
  const [channel, setChannel] = useState(null);

  return (
    <Sheet title={summary.title}>
      <PositionDetails summary={summary} />
      <Button
        icon={CHANNEL_ICONS.sms}
        label={t('shareLocation.byText')}
        onPress={() => setChannel('sms')}
      />
      <View style={styles.row}>
        <Button
          variant="outlined"
          icon={CHANNEL_ICONS.email}
          label={t('recipients.channels.email')}
          onPress={() => setChannel('email')}
          style={styles.button}
        />
        <Button
          variant="outlined"
          icon="share-variant"
          label={t('shareLocation.otherApp')}
          isLoading={isShareSheetOpen}
          onPress={() => openShareSheet(null)}
          style={styles.button}
        />
      </View>
      <Text variant="bodyMedium" color="secondaryText" isCentered>
        {t('shareLocation.hint')}
      </Text>
      {channel && <ShareRecipientSheet channel={channel} onClose={() => setChannel(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
