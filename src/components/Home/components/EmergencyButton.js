import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

export function EmergencyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Touchable
      aria-label={t('emergency.title')}
      accessibilityHint={t('home.emergencyHint')}
      onPress={() => navigation.navigate('EmergencyOptions')}
      style={styles.button}>
      {!isCompact && (
        <View style={styles.disc}>
          <Icon source="alarm-light" size={36} color={BRAND_COLORS.red} />
        </View>
      )}
      <View style={styles.content}>
        <Text
          variant="headlineLarge"
          color="white"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}>
          {t('emergency.title')}
        </Text>
        <Text color="white">{t('home.emergencyHint')}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 128,
    padding: 20,
    borderRadius: 24,
    backgroundColor: BRAND_COLORS.red,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: 32,
    backgroundColor: BRAND_COLORS.white,
  },
  content: { flex: 1, marginRight: -SPACING.md },
});
