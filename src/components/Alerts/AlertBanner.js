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

export function AlertBanner({ alert, now, hasBody }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { title, body, label, icon, tone, otherCampusNames } = useAlertPresentation(alert);
  const styles = useStyles(tone);
  const heading = [label, otherCampusNames, formatAge(alert.sentAt, now, t)].filter(Boolean);
  useAnnouncement(`${label}. ${title}`);

  return (
    <Touchable
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={styles.banner}>
      {!isCompact && <Icon source={icon} size={26} color={styles.accent.color} />}
      <View style={styles.content}>
        <Text variant="titleSmall" style={styles.accent}>
          {heading.join(' · ')}
        </Text>
        <Text variant="titleLarge" numberOfLines={3}>
          {title}
        </Text>
        {hasBody && !isCompact && <Text numberOfLines={2}>{body}</Text>}
      </View>
      <Icon source="chevron-right" size={24} />
    </Touchable>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: tone.accent,
    backgroundColor: tone.container,
  },
  content: { flex: 1 },
  accent: { color: tone.accent },
}));
