import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { Card } from '../../ui/Card.js';
import { Disc } from '../../ui/Disc.js';
import { Text } from '../../ui/Text.js';
import { useQuietConfirmation } from '../useQuietConfirmation.js';

/** One press runs `startAction(store)` and opens `screen`, which has the button that stops it. */
export function ToolCard({ textKey, icon, tone, screen, startAction, style }) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const [requestStart, quietSheet] = useQuietConfirmation(textKey, () => {
    startAction(store);
    navigation.navigate(screen);
  });

  return (
    <>
      <Card
        aria-label={t(`${textKey}.title`)}
        accessibilityHint={t(`${textKey}.summary`)}
        onPress={() => requestStart()}
        style={[styles.card, style]}>
        <Disc icon={icon} tone={tone} size="large" isTonal />
        <Text variant="titleLarge" isCentered style={styles.title}>
          {t(`${textKey}.title`)}
        </Text>
        <Text variant="bodyMedium" color="secondaryText" isCentered>
          {t(`${textKey}.summary`)}
        </Text>
      </Card>
      {quietSheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.md },
});
