// Copies the privacy policy into the app, which cannot import Markdown:
// node dev/assets/privacyPolicy.js
import { readFile, writeFile } from 'node:fs/promises';

const ROOT_URL = new URL('../../', import.meta.url);

const policiesByLanguage = {
  en: await readFile(new URL('PRIVACY_POLICY.md', ROOT_URL), 'utf8'),
  es: await readFile(new URL('docs/PRIVACY_POLICY.es.md', ROOT_URL), 'utf8'),
};

await writeFile(
  new URL('src/locales/privacyPolicy.json', ROOT_URL),
  `${JSON.stringify(policiesByLanguage, null, 2)}\n`
);
