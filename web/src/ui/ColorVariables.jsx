import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';

function createRootRule(colors) {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

const STYLE_SHEET = `
  ${createRootRule({ ...BRAND_COLORS, ...LIGHT_COLORS })}
  @media screen and (prefers-color-scheme: dark) { ${createRootRule(DARK_COLORS)} }`;

/** Declares the shared colors as CSS variables, such as `--surface`. React inserts them once. */
export function ColorVariables() {
  return (
    <style href="color-variables" precedence="default">
      {STYLE_SHEET}
    </style>
  );
}
