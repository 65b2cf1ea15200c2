import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { confirmCall } from '../../../state/calls/actions.js';
import { publicEmergencyContactAtom } from '../../../state/calls/selectors.js';
import { composeEmergencyText } from '../../../state/help/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';

export function EmergencyNumberOffer({ isOffCampus }) {
  const { t } = useTranslation();
  const store = useStore();
  const contact = useAtomValue(publicEmergencyContactAtom);
  const { phone } = contact;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleMedium">
        {isOffCampus ? t('help.offer.offCampusTitle', { phone }) : t('help.offer.title', { phone })}
      </Text>
      <View style={styles.buttons}>
        <Button
          tone="emergency"
          icon="phone"
          label={t('call.call')}
          aria-label={t('call.callNumber', { phone })}
          onPress={() => confirmCall(store, contact)}
          style={styles.button}
        />
        <Button
          tone="emergency"
          icon="message-text"
          label={t('help.offer.text')}
          aria-label={t('help.offer.textNumber', { phone })}
          onPress={() => composeEmergencyText(store)}
          style={styles.button}
        />
      </View>
      <Text variant="bodyMedium" color="secondaryText">
        {t('help.offer.textingNote')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
