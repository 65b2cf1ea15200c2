import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { createStylesHook, SPACING } from '../../../styles/theme.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

const BUTTON_SIZE = 224;

/** A round button that is large enough to hit without looking. It fills the free space. */
export function PowerButton({ icon, label, tone, onPress }) {
  const styles = useStyles(tone);
  return (
    <View style={styles.container}>
      <Touchable aria-label={label} onPress={onPress} style={styles.ring}>
        <View style={styles.button}>
          <Icon source={icon} size={80} color={styles.label.color} />
          <Text variant="headlineSmall" isCentered maxFontSizeMultiplier={1.3} style={styles.label}>
            {label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: SPACING.xl, borderRadius: BUTTON_SIZE, backgroundColor: tone.container },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    padding: SPACING.lg,
    borderRadius: BUTTON_SIZE / 2,
    backgroundColor: tone.fill,
  },
  label: { color: tone.onFill },
}));
