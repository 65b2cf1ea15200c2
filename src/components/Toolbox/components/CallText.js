import { StyleSheet, Text } from 'react-native';

// The fake call imitates the system call screen, so it uses neither the app's theme nor its font.
export const CALL_COLORS = {
  background: '#1C1C1E',
  control: '#48484A',
  text: '#FFFFFF',
  secondaryText: '#B8B8BD',
  answer: '#2BA84A',
  end: '#EB3B30',
};

/** `variant` is 'name', 'status' or 'label'. */
export function CallText({ variant, ...textProps }) {
  return <Text maxFontSizeMultiplier={1.3} style={[styles.text, styles[variant]]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { color: CALL_COLORS.text, textAlign: 'center' },
  name: { fontSize: 38 },
  status: { color: CALL_COLORS.secondaryText, fontSize: 18, fontVariant: ['tabular-nums'] },
  label: { fontSize: 15 },
});
