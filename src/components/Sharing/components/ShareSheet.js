import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionDetails } from './PositionDetails.js';
import { ShareChannelButton } from './ShareChannelButton.js';
import { shareLocation } from '../../../state/sharing/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';

export function ShareSheet({ summary }) {
  const { t } = useTranslation();
  const [openShareSheet, isShareSheetOpen] = useAsyncAction(shareLocation);

  return (
    <Sheet title={summary.title}>
      <PositionDetails summary={summary} />
      <ShareChannelButton channel="sms" label={t('shareLocation.byText')} />
      <View style={styles.row}>
        <ShareChannelButton
          channel="email"
          variant="outlined"
          label={t('recipients.channels.email')}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
