import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, SPACING } from '../../../styles/theme.js';
import { Badge } from '../../ui/Badge.js';
import { ListRow } from '../../ui/ListRow.js';
import { useHelpStatus } from '../useHelpStatus.js';

export function RequestRow({ request, unreadCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, icon, tone } = useHelpStatus(request);
  const styles = useStyles(tone);
  const unreadLabel = t('messages.unread', { count: unreadCount });

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('help.bannerTitle')}
      description={t(`help.statuses.${status}.title`)}
      onPress={() => navigation.navigate('HelpRequest')}
      style={styles.row}>
      {unreadCount > 0 && (
        <View aria-live="polite" style={styles.badge}>
          <Badge tone="emergency" icon="message-text" isSolid label={unreadLabel} />
        </View>
      )}
    </ListRow>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  row: { borderWidth: 2, borderColor: tone.accent, backgroundColor: tone.container },
  badge: { marginTop: SPACING.xs },
}));
