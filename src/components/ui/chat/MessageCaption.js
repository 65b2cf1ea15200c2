import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { formatTime } from '../../../text/timeFormat.js';
import { Text } from '../Text.js';

const APPEARANCES = {
  received: { color: 'secondaryText' },
  waiting: { icon: 'clock-outline', color: 'warning' },
  sending: { icon: 'clock-outline', color: 'secondaryText' },
  sent: { icon: 'check', color: 'secondaryText' },
  read: { icon: 'check-all', color: 'success' },
};

export function MessageCaption({ time, status }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useAtomValue(localeAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const shownStatus = status === 'sending' && isDisconnected ? 'waiting' : status;
  const { icon, color } = APPEARANCES[shownStatus];

  return (
    <View style={styles.caption}>
      <Text variant="bodySmall" color={color} style={styles.text}>
        {t(`messages.captions.${shownStatus}`, { time: formatTime(time, locale) })}
      </Text>
      {icon && <Icon source={icon} size={14} color={colors[color]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, margin: SPACING.xs },
  text: { flexShrink: 1 },
});
