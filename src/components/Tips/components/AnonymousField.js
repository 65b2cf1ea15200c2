import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Switch, useTheme } from 'react-native-paper';

import { SPACING } from '../../../styles/theme.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

const CAVEAT_ICONS = {
  noReply: 'message-off-outline',
  chat: 'forum-outline',
  location: 'map-marker-alert-outline',
};

export function AnonymousField({ control }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'anonymous' });
  const stateDescription = field.value ? t('tips.anonymous.on') : t('tips.anonymous.off');

  return (
    <Card style={styles.card}>
      <Touchable
        role="switch"
        aria-label={t('tips.anonymous.label')}
        aria-checked={field.value}
        accessibilityHint={stateDescription}
        onPress={() => field.onChange(!field.value)}
        style={styles.toggle}>
        <View style={styles.text}>
          <Text variant="titleMedium">{t('tips.anonymous.label')}</Text>
          <Text variant="bodyMedium">{stateDescription}</Text>
        </View>
        <View aria-hidden style={styles.switch}>
          <Switch value={field.value} />
        </View>
      </Touchable>
      {Object.entries(CAVEAT_ICONS).map(([caveat, icon]) => (
        <View key={caveat} style={styles.caveat}>
          <Icon source={icon} size={20} color={colors.secondaryText} />
          <Text variant="bodyMedium" color="secondaryText" style={styles.text}>
            {t(`tips.anonymous.caveats.${caveat}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The enclosing row handles the press, so the switch ignores touches.
  switch: { pointerEvents: 'none' },
  caveat: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
