import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { staffTypingAtom } from '../../../state/chat/atoms.js';
import { isDisconnectedAtom } from '../../../state/connection/selectors.js';
import { SPACING } from '../../../styles/theme.js';
import { Badge } from '../Badge.js';

export function TypingIndicator({ conversationKey }) {
  const { t } = useTranslation();
  const isTyping = useAtomValue(staffTypingAtom)[conversationKey];
  const isDisconnected = useAtomValue(isDisconnectedAtom);

  if (!isTyping || isDisconnected) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.indicator}>
      <Badge icon="dots-horizontal" label={t('messages.staffTyping')} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.lg },
});
