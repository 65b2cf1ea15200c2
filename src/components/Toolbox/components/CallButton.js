import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { CALL_COLORS, CallText } from './CallText.js';
import { SPACING } from '../../../styles/theme.js';
import { Touchable } from '../../ui/Touchable.js';

const DISC_SIZE = 76;

/** `variant` is 'answer', 'end', 'plain' or 'selected'. */
export function CallButton({ icon, label, variant, ...touchableProps }) {
  const iconColor = variant === 'selected' ? CALL_COLORS.background : CALL_COLORS.text;
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <View style={[styles.disc, styles[variant]]}>
        <Icon source={icon} size={34} color={iconColor} />
      </View>
      <CallText variant="label">{label}</CallText>
    </Touchable>
  );
}

/** Toggles only its appearance, because the fake call has no audio. */
export function CallToggle(buttonProps) {
  const [isOn, setIsOn] = useState(false);
  return (
    <CallButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'selected' : 'plain'}
      onPress={() => setIsOn(!isOn)}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
  },
  answer: { backgroundColor: CALL_COLORS.answer },
  end: { backgroundColor: CALL_COLORS.end },
  plain: { backgroundColor: CALL_COLORS.control },
  selected: { backgroundColor: CALL_COLORS.text },
});
