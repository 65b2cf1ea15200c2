import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Text } from '../../ui/Text.js';

/** `summary` is a result of `usePositionSummary` that has a position. */
export function PositionDetails({ summary: { status, coordinates, warnings } }) {
  const { t } = useTranslation();
  return (
    <View style={styles.details}>
      <Text variant="bodyMedium" color="secondaryText" selectable>
        {coordinates}
      </Text>
      {warnings.map((warning) => (
        <Badge key={warning} tone="warning" icon="alert" label={warning} />
      ))}
      {status !== 'fresh' && <Text variant="bodyMedium">{t(`shares.oldFix.${status}`)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
});
