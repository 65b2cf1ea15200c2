import { Pressable, StyleSheet } from 'react-native';

import { usePressHandler } from './usePressHandler.js';
import { TOUCH_TARGET_SIZE } from '../../styles/theme.js';

/** The base of every control: it has a role, a full-size touch target and a pressed state. */
export function Touchable({ role = 'button', disabled, style, onPress, ...pressableProps }) {
  const handlePress = usePressHandler(onPress, pressableProps['aria-label']);
  return (
    <Pressable
      role={role}
      // Android's touch sound could reveal a member who is hiding.
      android_disableSound
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
