import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet.js';

/** While `isEnabled`, leaving the screen asks first whether to discard what was typed. */
export function DiscardPrompt({ isEnabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => {
    setBlockedAction(data.action);
    // Focuses this screen, because a screen above it may have dispatched `data.action` and would
    // cover the prompt.
    navigation.popTo(route.name, route.params);
  });

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('form.discard.title')}
        message={t('form.discard.message')}
        action={{ label: t('common.discard'), tone: 'emergency', onPress: leaveScreen }}
        cancelLabel={t('form.discard.keepEditing')}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
