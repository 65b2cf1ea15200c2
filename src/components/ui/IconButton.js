import { StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Touchable } from './Touchable.js';

/** `label` is the accessible name and `color` a key of the theme's colors. */
export function IconButton({ icon, label, color = 'text', style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon source={icon} size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
