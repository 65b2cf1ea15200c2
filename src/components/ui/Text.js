import { Text as PaperText } from 'react-native-paper';

import { createStylesHook } from '../../styles/theme.js';

/** `variant` is a key of the theme's fonts and `color` a key of its colors. */
export function Text({ variant = 'bodyLarge', color = 'text', isCentered, style, ...textProps }) {
  const styles = useStyles();
  return (
    <PaperText
      variant={variant}
      style={[styles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const useStyles = createStylesHook(({ colors: { elevation, ...colors } }) => ({
  ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  centered: { textAlign: 'center' },
}));
