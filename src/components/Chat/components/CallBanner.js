import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { createStylesHook, RADIUS, SPACING } from '../../../styles/theme.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { IconButton } from '../../ui/IconButton.js';
import { BAR_MAX_FONT_SCALE } from '../../ui/PillBar.js';
import { Text } from '../../ui/Text.js';

/** Offers the non-emergency line. Unlike a Notice it is one row, which fits above the keyboard. */
export function CallBanner({ title, tone }) {
  const { t } = useTranslation();
  const store = useStore();
  const styles = useStyles(tone);
  const contact = useAtomValue(securityContactAtom);
  const isCompact = useIsCompact();

  useAnnouncement(title);
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        <Text variant="titleMedium" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </Text>
        <View style={styles.contact}>
          {!isCompact && <Text variant="bodyMedium">{contact.name}</Text>}
          <Text variant="labelMedium" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {contact.phone}
          </Text>
        </View>
      </View>
      <IconButton
        icon="phone"
        color="onPrimary"
        label={t('call.callNumber', { phone: contact.phone })}
        onPress={() => confirmCall(store, contact)}
        style={styles.callButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: tone.container,
  },
  content: { flex: 1 },
  contact: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  callButton: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
