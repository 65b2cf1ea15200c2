import { isRealEmergency } from '@quadlight/common/alerts.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { useAlertPresentation } from './useAlertPresentation.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';
import { formatAge } from '../../text/timeFormat.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** With `isExpanded` it has a larger title and the start of the body. */
export function AlertBanner({ alert, now, isExpanded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { title, body, label, icon, tone, otherCampusNames } = useAlertPresentation(alert);
  const styles = useStyles(tone);
  const heading = [label, otherCampusNames, formatAge(alert.sentAt, now, t)].filter(Boolean);
  const isSolid = isRealEmergency(alert);
  const accentStyle = isSolid ? styles.solidText : styles.accent;
  const textStyle = isSolid ? styles.solidText : styles.text;
  useAnnouncement(`${label}. ${title}`);

  return (
    <Touchable
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={[styles.banner, isSolid && styles.solidBanner]}>
      {!isCompact && <Icon source={icon} size={26} color={accentStyle.color} />}
      <View style={styles.content}>
        <Text variant="titleSmall" style={accentStyle}>
          {heading.join(' · ')}
        </Text>
        <Text
          variant={isExpanded ? 'headlineSmall' : 'titleMedium'}
          numberOfLines={3}
          style={textStyle}>
          {title}
        </Text>
        {isExpanded && (
          <Text numberOfLines={2} style={textStyle}>
            {body}
          </Text>
        )}
      </View>
      <Icon source="chevron-right" size={24} color={textStyle.color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: tone.accent,
    backgroundColor: tone.container,
  },
  solidBanner: { borderColor: tone.fill, backgroundColor: tone.areaFill },
  content: { flex: 1 },
  text: { color: colors.text },
  solidText: { color: tone.onFill },
  accent: { color: tone.accent },
}));
