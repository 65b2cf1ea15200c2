import { View } from 'react-native';

import { Touchable } from './Touchable.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';

/** A bordered surface. With `onPress` it is a control. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
