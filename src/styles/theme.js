import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';
import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { field: 12, card: 16, sheet: 20, pill: 28 };
export const TOUCH_TARGET_SIZE = 48;
export const CONTENT_MAX_WIDTH = 600;
export const FLOATING_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.22)';

// Each weight is its own family, because Android does not select a bundled font by `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'PublicSans_400Regular',
  semiBold: 'PublicSans_600SemiBold',
  bold: 'PublicSans_700Bold',
};

function createFont(weight, fontSize, lineHeight) {
  const fontFamily = FONT_FAMILIES[weight];
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', letterSpacing: 0 };
}

const fonts = configureFonts({
  config: {
    default: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    displayLarge: createFont('bold', 56, 64),
    displayMedium: createFont('bold', 44, 52),
    displaySmall: createFont('bold', 36, 44),
    headlineLarge: createFont('bold', 30, 36),
    headlineMedium: createFont('bold', 26, 32),
    headlineSmall: createFont('bold', 22, 28),
    titleLarge: createFont('bold', 18, 24),
    titleMedium: createFont('bold', 16, 22),
    titleSmall: createFont('bold', 14, 20),
    labelLarge: createFont('semiBold', 16, 22),
    labelMedium: createFont('semiBold', 14, 20),
    labelSmall: createFont('semiBold', 12, 16),
    bodyLarge: createFont('regular', 16, 24),
    bodyMedium: createFont('regular', 14, 20),
    bodySmall: createFont('regular', 12, 16),
  },
});

/**
 * A tone has a solid `fill` with `onFill` content, and a tonal `container` with `accent` content.
 * `areaFill` is for a large area with white content, which must not light up a room in quiet mode.
 */
function createTones(palette, { isDark, isQuiet }) {
  function createTone(fill, accent, container, brightAreaFill = fill) {
    const areaFill = isQuiet ? container : brightAreaFill;
    return { fill, onFill: BRAND_COLORS.white, accent, container, areaFill };
  }
  const neutralContainer = isDark ? palette.border : '#E6EAF0';
  return {
    primary: {
      ...createTone(palette.primary, palette.primary, palette.infoContainer),
      onFill: palette.onPrimary,
    },
    info: createTone(BRAND_COLORS.blue, palette.info, palette.infoContainer),
    success: createTone(BRAND_COLORS.green, palette.success, palette.successContainer),
    warning: createTone(LIGHT_COLORS.warning, palette.warning, palette.warningContainer),
    emergency: createTone(
      BRAND_COLORS.red,
      palette.emergency,
      palette.emergencyContainer,
      '#A50F28'
    ),
    neutral: createTone(LIGHT_COLORS.secondaryText, palette.secondaryText, neutralContainer),
    // For controls on an `areaFill`.
    inverse: {
      ...createTone(BRAND_COLORS.white, BRAND_COLORS.white, 'transparent'),
      onFill: BRAND_COLORS.red,
    },
  };
}

function createTheme(name, paperTheme, navigationTheme, palette) {
  const { background, surface, text, secondaryText, primary, border } = palette;
  return {
    ...paperTheme,
    name,
    fonts,
    tones: createTones(palette, { isDark: paperTheme.dark, isQuiet: name === 'quiet' }),
    colors: {
      ...paperTheme.colors,
      ...BRAND_COLORS,
      sheetHeader: BRAND_COLORS.gold,
      onSheetHeader: BRAND_COLORS.ink,
      onBackground: text,
      onSurface: text,
      onSurfaceVariant: secondaryText,
      surfaceVariant: border,
      outlineVariant: border,
      primaryContainer: palette.infoContainer,
      onPrimaryContainer: text,
      secondaryContainer: palette.infoContainer,
      onSecondaryContainer: text,
      error: palette.emergency,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: palette.infoContainer,
      backdrop: 'rgba(5, 10, 18, 0.6)',
      ...palette,
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, background, card: surface, text, primary, border },
    },
  };
}

export const LIGHT_THEME = createTheme('light', MD3LightTheme, DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme('dark', MD3DarkTheme, DarkTheme, DARK_COLORS);

/** The dark theme with its bright surfaces dimmed: primary fills, sheet headers and toasts. */
export const QUIET_THEME = createTheme('quiet', MD3DarkTheme, DarkTheme, {
  ...DARK_COLORS,
  primary: '#84A7DE',
  sheetHeader: DARK_COLORS.border,
  onSheetHeader: DARK_COLORS.text,
  inverseSurface: DARK_COLORS.border,
  inverseOnSurface: DARK_COLORS.text,
});

/**
 * Returns a hook `useStyles(toneName?)`. `defineStyles(theme, tone)` runs once for each theme and
 * tone in use.
 */
export function createStylesHook(defineStyles) {
  const styleSheets = new Map();
  function getStyleSheet(theme, toneName) {
    const key = `${theme.name}:${toneName}`;
    if (!styleSheets.has(key)) {
      styleSheets.set(key, StyleSheet.create(defineStyles(theme, theme.tones[toneName])));
    }
    return styleSheets.get(key);
  }
  return function useStyles(toneName = 'primary') {
    return getStyleSheet(useTheme(), toneName);
  };
}
