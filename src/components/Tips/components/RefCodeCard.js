import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '../../../state/ui/actions.js';
import { SPACING } from '../../../styles/theme.js';
import { useServices } from '../../hooks/useServices.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { Text } from '../../ui/Text.js';

export function RefCodeCard({ refCode }) {
  const { t } = useTranslation();
  const store = useStore();
  const { clipboard } = useServices();
  // Screen readers would otherwise pronounce the code as a word.
  const spelledCode = [...refCode].join(' ');

  async function copyRefCode() {
    await clipboard.copyText(refCode);
    showToast(store, 'tips.toasts.copied');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Text variant="titleSmall" color="secondaryText">
          {t('tips.refCode.label')}
        </Text>
        <Text
          variant="headlineLarge"
          aria-label={spelledCode}

          style={styles.code}>
          {refCode}
        </Text>
      </View>
      <IconButton icon="content-copy" label={t('tips.refCode.copy')} onPress={copyRefCode} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  content: { flex: 1 },
  code: { letterSpacing: SPACING.xs },
});
