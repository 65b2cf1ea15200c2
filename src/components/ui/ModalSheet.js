import { useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardAvoidingFrame } from './KeyboardAvoidingFrame.js';
import { Sheet } from './Sheet.js';
import { SlideIn } from './SlideIn.js';
import { usePressHandler } from './usePressHandler.js';
import { createStylesHook, SPACING } from '../../styles/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused.js';
import { useModalRegistration } from '../hooks/useModalRegistration.js';

function SheetPortal({ onClose, isDismissable = true, ...sheetProps }) {
  const styles = useStyles();
  const onDismiss = isDismissable ? onClose : undefined;
  const handleBackdropPress = usePressHandler(onDismiss);

  useAnnouncement(sheetProps.title);
  useBackHandler(onClose);
  useModalRegistration();
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingFrame
        accessibilityViewIsModal

        onAccessibilityEscape={onClose}
        style={styles.backdrop}>
        <SafeAreaView edges={['top']} style={styles.container}>
          <Pressable
            aria-hidden
            android_disableSound
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <SlideIn>
            <Sheet onClose={onDismiss} {...sheetProps} />
          </SlideIn>
        </SafeAreaView>
      </KeyboardAvoidingFrame>
    </Portal>
  );
}

/**
 * A Sheet over the whole app, open while it is mounted. Android's back button and VoiceOver's escape
 * gesture always call `onClose`; the backdrop and a close button do so if `isDismissable`.
 *
 * It is a portal, since iOS cannot present a picker or composer while a native modal is closing. So
 * `children` are outside the navigator and any FormProvider: pass them what they need as props.
 */
export function ModalSheet(sheetProps) {
  // A notification or the fake call can open another screen, which the sheet must not cover.
  return useIsScreenFocused() && <SheetPortal {...sheetProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', paddingTop: SPACING.lg },
}));
