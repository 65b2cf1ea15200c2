import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { hasInlineToastAtom, toastAtom } from '../../state/ui/atoms.js';
import { isToastInlineAtom } from '../../state/ui/selectors.js';
import { CONTENT_MAX_WIDTH, RADIUS, SPACING } from '../../styles/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused.js';
import { IconButton } from '../ui/IconButton.js';
import { BAR_MAX_FONT_SCALE } from '../ui/PillBar.js';
import { Text } from '../ui/Text.js';

function Toast() {
  const { t } = useTranslation();
  const [toast, setToast] = useAtom(toastAtom);
  const message = toast && t(toast.textKey, toast.values);
  const dismissToast = () => setToast(null);
  useAnnouncement(message);

  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      onDismiss={dismissToast}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}>
      <View style={styles.row}>
        <Text
          variant="bodyMedium"
          color="inverseOnSurface"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}>
          {message}
        </Text>
        {/* Snackbar's built-in button would play Android's touch sound. */}
        <IconButton
          icon="close"
          color="inverseOnSurface"
          label={t('common.dismiss')}
          onPress={dismissToast}
        />
      </View>
    </Snackbar>
  );
}

/** Renders below the pill bar, because the keyboard would cover a toast at the bottom. */
export function OverlayToast() {
  const hasToast = useAtomValue(toastAtom) !== null;
  const isInline = useAtomValue(isToastInlineAtom);

  if (!hasToast || isInline) {
    return null;
  }
  return (
    <SafeAreaView testID="overlayToast" edges={['top']} style={styles.overlay}>
      <Toast />
    </SafeAreaView>
  );
}

/** Replaces OverlayToast while its screen is focused. It takes layout space, so it covers nothing. */
export function InlineToast() {
  const isFocused = useIsScreenFocused();
  const isInline = useAtomValue(isToastInlineAtom);
  const setHasInlineToast = useSetAtom(hasInlineToastAtom);

  useEffect(() => {
    if (isFocused) {
      setHasInlineToast(true);
      return () => setHasInlineToast(false);
    }
  }, [isFocused, setHasInlineToast]);

  return isFocused && isInline && <Toast />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingTop: 60,
    pointerEvents: 'box-none',
  },
  // Snackbar's default `paddingBottom` is the bottom inset.
  wrapper: {
    position: 'relative',
    paddingBottom: 0,
    alignSelf: 'center',
    maxWidth: CONTENT_MAX_WIDTH,
  },
  snackbar: { marginVertical: SPACING.xs, marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  content: { marginVertical: 0, marginRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, paddingVertical: SPACING.md },
});
