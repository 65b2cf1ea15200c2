import fastifyStatic from '@fastify/static';
import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PUBLIC } from './access.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../../web/dist', import.meta.url));
const MANIFEST_PATH = `${WEB_DIRECTORY}/.vite/manifest.json`;

const FILES_BY_ROUTE = {
  '/console': 'console.html',
  '/console/*': 'console.html',
  // The page, not a JSON error, explains a link whose token is missing or damaged.
  '/w': 'watcher.html',
  '/w/*': 'watcher.html',
  '/r': 'responder.html',
  '/r/*': 'responder.html',
  '/location': 'location.html',
};

/**
 * Returns `{scriptUrl, styleUrls, iconUrl}` of the built `web/src/<entryName>/main.js`, for a page
 * that the server renders. Without a build that page is still readable, so this returns no URLs.
 */
export function readPageAssets(entryName) {
  if (!existsSync(MANIFEST_PATH)) {
    return { styleUrls: [] };
  }
  const manifest = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  const { file, css } = manifest[`src/${entryName}/main.js`];
  return {
    scriptUrl: `/${file}`,
    styleUrls: css.map((styleFile) => `/${styleFile}`),
    iconUrl: `/${manifest['../assets/icon.svg'].file}`,
  };
}

export async function registerPageRoutes(app) {
  if (!existsSync(WEB_DIRECTORY)) {
    app.log.warn('web/dist is missing, so no page is served: run `npm run build`');
  }
  await app.register(fastifyStatic, { root: WEB_DIRECTORY, serve: false, suppressWarning: true });

  // Asset names contain a hash of their content.
  app.get('/assets/*', PUBLIC, (request, reply) =>
    reply.sendFile(`assets/${request.params['*']}`, { maxAge: '1y', immutable: true })
  );

  for (const [route, fileName] of Object.entries(FILES_BY_ROUTE)) {
    app.get(route, PUBLIC, (request, reply) => reply.sendFile(fileName, { cacheControl: false }));
  }
}
