import { fillPrivacyPolicy } from '@quadlight/common/privacyPolicy.js';
import { html } from 'htm/preact';
import { readFileSync } from 'node:fs';

import { renderDocument } from './components/Document.js';
import { Markdown } from './components/Markdown.js';
import { Page } from './components/Page.js';
import { TEXT } from './presentation.js';

const ROOT_URL = new URL('../../../../', import.meta.url);

const POLICIES = {
  en: readFileSync(new URL('PRIVACY_POLICY.md', ROOT_URL), 'utf8'),
  es: readFileSync(new URL('docs/PRIVACY_POLICY.es.md', ROOT_URL), 'utf8'),
};

export function renderPrivacyPage(view) {
  const { language, snapshot } = view;
  const policy = fillPrivacyPolicy(POLICIES[language], snapshot.district, language);
  const document = renderDocument(html`
    <${Page} view=${view} title=${TEXT[language].privacyTitle} path="/privacy">
      <article class="card"><${Markdown} source=${policy} /></article>
    <//>
  `);
  return { statusCode: 200, document };
}
