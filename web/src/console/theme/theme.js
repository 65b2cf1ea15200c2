import { createTheme, darken } from '@mui/material';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';

import { COMPONENT_OVERRIDES } from './componentOverrides.js';

/** `main` is for text and icons, `container` for their background, `fill` for white content. */
function createPalette(colors) {
  const createTone = (main, container, fill) => ({
    main,
    dark: darken(main, 0.12),
    container,
    fill,
    contrastText: colors.onPrimary,
  });
  return {
    primary: createTone(colors.primary, colors.infoContainer, BRAND_COLORS.navy),
    info: createTone(colors.info, colors.infoContainer, BRAND_COLORS.blue),
    success: createTone(colors.success, colors.successContainer, BRAND_COLORS.green),
    warning: createTone(colors.warning, colors.warningContainer, LIGHT_COLORS.warning),
    error: createTone(colors.emergency, colors.emergencyContainer, BRAND_COLORS.red),
    neutral: createTone(colors.secondaryText, colors.border, LIGHT_COLORS.secondaryText),
    secondary: { main: BRAND_COLORS.gold, contrastText: BRAND_COLORS.ink },
    background: { default: colors.background, paper: colors.surface },
    text: { primary: colors.text, secondary: colors.secondaryText },
    action: { active: colors.secondaryText },
    divider: colors.border,
    outline: colors.outline,
  };
}

export const theme = createTheme({
  cssVariables: true,
  colorSchemes: {
    light: { palette: createPalette(LIGHT_COLORS) },
    dark: { palette: createPalette(DARK_COLORS) },
  },
  typography: {
    fontFamily: '"Public Sans", system-ui, sans-serif',
    fontWeightMedium: 600,
    h1: { fontSize: '1.5rem', fontWeight: 700, lineHeight: 1.3 },
    h2: { fontSize: '1.125rem', fontWeight: 700, lineHeight: 1.35 },
    h3: { fontSize: '1rem', fontWeight: 700, lineHeight: 1.4 },
    subtitle1: { fontSize: '1rem', fontWeight: 700, lineHeight: 1.4 },
    subtitle2: { fontSize: '0.875rem', fontWeight: 700 },
    button: { fontSize: '1rem', textTransform: 'none', lineHeight: 1.25 },
  },
  components: COMPONENT_OVERRIDES,
});
