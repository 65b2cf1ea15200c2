import { isRealEmergency } from '@quadlight/common/alerts.js';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';

import { seenAlertIdsAtom } from '../../../state/alerts/atoms.js';
import { findUnseenEmergency } from '../../../state/alerts/rules.js';
import { relevantThreadsAtom } from '../../../state/alerts/selectors.js';
import { toastAtom } from '../../../state/ui/atoms.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { useAlertPresentation } from '../../Alerts/useAlertPresentation.js';
import { useNow } from '../../hooks/useNow.js';
import { BAR_MAX_FONT_SCALE } from '../../ui/PillBar.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

/** Returns the `{alert, onPress}` of a real emergency that the member has not opened, or null. */
export function useUnseenEmergency() {
  const navigation = useNavigation();
  const threads = useAtomValue(relevantThreadsAtom);
  const seenIds = useAtomValue(seenAlertIdsAtom);
  const [openedIds, setOpenedIds] = useState([]);
  const now = useNow();
  const alert = findUnseenEmergency(threads, { seenIds: [...seenIds, ...openedIds], now });

  function openAlert() {
    setOpenedIds([...openedIds, alert.id]);
    navigation.navigate('AlertDetail', { alertId: alert.id });
  }

  return alert && isRealEmergency(alert) ? { alert, onPress: openAlert } : null;
}

/** An open request blocks an emergency's full-screen prompt, and a banner can scroll out of view. */
export function UnseenEmergencyBar({ alert, onPress }) {
  const { t } = useTranslation();
  const { title, icon, tone, isUnconfirmed } = useAlertPresentation(alert);
  const styles = useStyles(tone);
  const hasToast = useAtomValue(toastAtom) !== null;

  // The bar and a toast together would leave no room for the newest message on a small phone.
  if (hasToast) {
    return null;
  }
  return (
    <Touchable testID="emergencyBar" onPress={onPress} style={styles.bar}>
      <Icon source={icon} size={20} color={tone.onFill} />
      <Text
        variant="titleSmall"
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.title}>
        {isUnconfirmed ? `${t('alerts.unconfirmed.label')} · ${title}` : title}
      </Text>
      <Icon source="chevron-right" size={24} color={tone.onFill} />
    </Touchable>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: tone.fill,
    backgroundColor: tone.areaFill,
  },
  title: { flex: 1, color: tone.onFill },
}));
