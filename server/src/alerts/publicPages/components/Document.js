import { COLOR_STYLE_SHEET } from '@quadlight/common/colorStyleSheet.js';
import { html } from 'htm/preact';
import { renderToString } from 'preact-render-to-string';

import { IconDefinitions } from './Icon.js';

/**
 * `assets` come from readPageAssets. With `refreshIntervalS`, the page's script fetches the page at
 * that interval, and a browser without JavaScript reloads it every `reloadIntervalS`.
 */
export function Document({ language, title, assets, refreshIntervalS, reloadIntervalS, children }) {
  return html`
    <html lang=${language} data-refresh-interval-s=${refreshIntervalS}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
        <style dangerouslySetInnerHTML=${{ __html: COLOR_STYLE_SHEET }}></style>
        <link rel="icon" href=${assets.iconUrl} />
        ${assets.styleUrls.map((url) => html`<link rel="stylesheet" href=${url} />`)}
        <script type="module" src=${assets.scriptUrl}></script>
        ${
          reloadIntervalS &&
          html`<noscript><meta http-equiv="refresh" content=${reloadIntervalS} /></noscript>`
        }
      </head>
      <body>
        ${children}
        <${IconDefinitions} />
      </body>
    </html>
  `;
}

/** Preact escapes every text and attribute of `element`. */
export function renderDocument(element) {
  return `<!doctype html>${renderToString(element)}`;
}
