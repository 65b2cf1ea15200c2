import { RECIPIENT_CHANNELS } from '@quadlight/common/enums.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNEL_ICONS } from './channels.js';
import { createStylesHook, RADIUS } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../Button.js';

export function ChannelSelector({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();

  return (
    <View
      role="radiogroup"
      aria-label={t('recipients.channel')}
      style={[styles.group, !isCompact && styles.row]}>
      {RECIPIENT_CHANNELS.map((channel) => {
        const isChecked = channel === value;
        return (
          <Button
            key={channel}
            role="radio"
            aria-checked={isChecked}
            variant="text"
            tone={isChecked ? 'primary' : 'neutral'}
            icon={isChecked ? 'check' : CHANNEL_ICONS[channel]}
            label={t(`recipients.channels.${channel}`)}
            onPress={() => onChange(channel)}
            style={[styles.option, !isCompact && styles.column, isChecked && styles.checked]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  option: { borderWidth: 1, borderColor: colors.surface },
  checked: { borderColor: colors.primary, backgroundColor: colors.infoContainer },
}));
