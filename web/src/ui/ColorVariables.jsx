import { COLOR_STYLE_SHEET } from '@quadlight/common/colorStyleSheet.js';

/** Declares the shared colors as CSS variables, such as `--surface`. React inserts them once. */
export function ColorVariables() {
  return (
    <style href="color-variables" precedence="default">
      {COLOR_STYLE_SHEET}
    </style>
  );
}
