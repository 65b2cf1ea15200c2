import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from './colors.js';

function createRootRule(colors) {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

/** Declares the colors as CSS variables, such as `--surface`, for both themes. */
export const COLOR_STYLE_SHEET = `
  ${createRootRule({ ...BRAND_COLORS, ...LIGHT_COLORS })}
  @media screen and (prefers-color-scheme: dark) { ${createRootRule(DARK_COLORS)} }`;
