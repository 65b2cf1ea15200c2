import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Icon, useTheme } from 'react-native-paper';

import { startPoliceCountdown } from '../../../state/calls/actions.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

export function EmergencyLine() {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => startPoliceCountdown(store)} style={styles.line}>
      <Icon source="phone" size={20} color={colors.emergency} />
      <Text variant="labelMedium" color="emergency" style={styles.text}>
        {t('tips.emergencyLine')}
      </Text>
      <Icon source="chevron-right" size={20} color={colors.emergency} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.emergencyContainer,
  },
  text: { flex: 1 },
}));
