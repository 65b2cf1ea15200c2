import { createTheme, darken } from '@mui/material';
import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';

const CARD_RADIUS_PX = 16;
const FIELD_RADIUS_PX = 12;
const PILL_RADIUS_PX = 24;

function createGlobalStyles({ vars }) {
  return {
    // Keeps a focused field clear of the sticky banners.
    html: { scrollPaddingTop: 120 },
    body: { overflowWrap: 'break-word' },
    'a:focus-visible, [tabindex="0"]:focus-visible, body .Mui-focusVisible': {
      outline: `3px solid ${vars.palette.info.main}`,
      outlineOffset: 2,
    },
    '@media (prefers-reduced-motion: reduce)': { '*': { transition: 'none !important' } },
    // Browsers print no backgrounds, so the dark theme's light text would be invisible. The
    // content of a `.print-colors` element sets its own colors, and forces its backgrounds.
    '@media print': {
      ':root': { colorScheme: 'light !important' },
      'body, .MuiPaper-root, .MuiBox-root:not(.print-colors *), .MuiChip-root': {
        background: 'none !important',
      },
      ':not(.print-colors *)': { color: 'black !important' },
    },
  };
}

const COMPONENT_OVERRIDES = {
  MuiCssBaseline: { styleOverrides: createGlobalStyles },
  MuiStack: { defaultProps: { useFlexGap: true } },
  MuiTypography: { defaultProps: { variantMapping: { subtitle1: 'p', subtitle2: 'p' } } },
  MuiButton: {
    defaultProps: { disableElevation: true, disableFocusRipple: true },
    styleOverrides: {
      root: ({ theme }) => ({
        minHeight: 44,
        paddingInline: 20,
        borderRadius: PILL_RADIUS_PX,
        variants: [
          { props: { size: 'small' }, style: { minHeight: 36, paddingInline: 14, fontSize: 14 } },
          {
            props: { variant: 'outlined', color: 'primary' },
            style: { '--variant-outlinedBorder': theme.vars.palette.outline },
          },
          {
            props: { variant: 'contained', color: 'error' },
            style: {
              '&:not(.Mui-disabled)': { background: BRAND_COLORS.red, color: BRAND_COLORS.white },
              '&:hover': { filter: 'brightness(0.9)' },
            },
          },
        ],
      }),
    },
  },
  MuiPaper: {
    styleOverrides: {
      root: { backgroundImage: 'none' },
      rounded: { borderRadius: CARD_RADIUS_PX },
    },
  },
  MuiCard: { defaultProps: { variant: 'outlined' } },
  MuiTextField: { defaultProps: { fullWidth: true } },
  MuiOutlinedInput: {
    styleOverrides: {
      root: ({ theme }) => ({
        borderRadius: FIELD_RADIUS_PX,
        background: theme.vars.palette.background.paper,
      }),
      input: ({ theme }) => ({
        '&::placeholder': { color: theme.vars.palette.text.secondary, opacity: 1 },
      }),
      notchedOutline: ({ theme }) => ({ borderColor: theme.vars.palette.outline }),
    },
  },
  MuiAlert: {
    styleOverrides: {
      root: ({ theme }) => ({
        alignItems: 'center',
        borderRadius: FIELD_RADIUS_PX,
        color: theme.vars.palette.text.primary,
        variants: ['info', 'success', 'warning', 'error'].map((severity) => ({
          props: { severity },
          style: { background: theme.vars.palette[severity].container },
        })),
      }),
      action: { paddingTop: 0, flexShrink: 0 },
    },
  },
  MuiTab: {
    styleOverrides: {
      root: ({ theme }) => ({
        '&.Mui-focusVisible': { outlineOffset: -3 },
        [theme.breakpoints.down('sm')]: { minWidth: 0, paddingInline: 10 },
      }),
    },
  },
  MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
  MuiDialog: {
    defaultProps: { fullWidth: true },
    styleOverrides: {
      paper: ({ theme }) => ({
        [theme.breakpoints.down('sm')]: { margin: 8, width: '100%', maxHeight: '96%' },
      }),
    },
  },
  MuiDialogTitle: { styleOverrides: { root: { fontWeight: 700, lineHeight: 1.3 } } },
  MuiDialogActions: {
    defaultProps: { disableSpacing: true },
    styleOverrides: { root: { flexWrap: 'wrap', gap: 8, padding: '12px 24px 20px' } },
  },
  MuiTableCell: {
    styleOverrides: { root: ({ theme }) => ({ borderColor: theme.vars.palette.divider }) },
  },
};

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
