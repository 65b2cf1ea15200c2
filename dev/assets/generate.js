// Regenerates every image and sound in assets/: node dev/assets/generate.js
import { mkdir, writeFile } from 'node:fs/promises';

import { renderIcons } from './icons.js';
import { renderMarkers } from './markers.js';
import { renderSounds } from './sounds.js';

const ASSETS_URL = new URL('../../assets/', import.meta.url);

const contentsByPath = {
  ...(await renderIcons(new URL('icon.svg', ASSETS_URL))),
  ...(await renderMarkers()),
  ...renderSounds(),
};

for (const [relativePath, content] of Object.entries(contentsByPath)) {
  const fileUrl = new URL(relativePath, ASSETS_URL);
  await mkdir(new URL('.', fileUrl), { recursive: true });
  await writeFile(fileUrl, content);
}
