import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-screen view whose content stays above the keyboard. Android draws edge to edge and does
 * not resize the window, so it needs the padding too. The content must end with the bottom
 * safe-area inset, which the keyboard is allowed to cover.
 */
export function KeyboardAvoidingFrame(viewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...viewProps} />
  );
}
