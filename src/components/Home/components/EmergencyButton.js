import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { hasRealEmergency } from '../../../state/alerts/rules.js';
import { relevantThreadsAtom } from '../../../state/alerts/selectors.js';
import { createStylesHook, SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useNow } from '../../hooks/useNow.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

export function EmergencyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const styles = useStyles();
  // The banner of a real emergency must be the only solid red area on Home.
  const isOutlined = hasRealEmergency(useAtomValue(relevantThreadsAtom), useNow());

  return (
    <Touchable
      aria-label={t('emergency.title')}
      accessibilityHint={t('home.emergencyHint')}
      onPress={() => navigation.navigate('EmergencyOptions')}
      style={[styles.button, isOutlined && styles.outlinedButton]}>
      {!isCompact && (
        <View style={[styles.disc, isOutlined && styles.filledDisc]}>
          <Icon
            source="alarm-light"
            size={36}
            color={isOutlined ? BRAND_COLORS.white : BRAND_COLORS.red}
          />
        </View>
      )}
      <View style={styles.content}>
        <Text
          variant={isOutlined ? 'headlineSmall' : 'headlineLarge'}
          color={isOutlined ? 'emergency' : 'white'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}>
          {t('emergency.title')}
        </Text>
        <Text color={isOutlined ? 'text' : 'white'}>{t('home.emergencyHint')}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 128,
    padding: 20,
    borderRadius: 24,
    backgroundColor: BRAND_COLORS.red,
  },
  outlinedButton: {
    minHeight: 96,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: colors.emergency,
    backgroundColor: colors.surface,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: 32,
    backgroundColor: BRAND_COLORS.white,
  },
  filledDisc: { backgroundColor: BRAND_COLORS.red },
  content: { flex: 1, marginRight: -SPACING.md },
}));
