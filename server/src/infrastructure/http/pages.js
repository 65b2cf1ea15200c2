import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { PUBLIC } from './access.js';

const WEB_DIRECTORY = fileURLToPath(new URL('../../../../web/dist', import.meta.url));

const FILES_BY_ROUTE = {
  '/console': 'console.html',
  '/console/*': 'console.html',
  '/w/:token': 'watcher.html',
  '/location': 'location.html',
};

export async function registerPageRoutes(app) {
  if (!existsSync(WEB_DIRECTORY)) {
    app.log.warn('web/dist is missing, so no page is served: run `npm run build`');
  }
  await app.register(fastifyStatic, { root: WEB_DIRECTORY, serve: false, suppressWarning: true });

  app.get('/', PUBLIC, (request, reply) => reply.redirect('/console'));

  // Asset names contain a hash of their content.
  app.get('/assets/*', PUBLIC, (request, reply) =>
    reply.sendFile(`assets/${request.params['*']}`, { maxAge: '1y', immutable: true })
  );

  for (const [route, fileName] of Object.entries(FILES_BY_ROUTE)) {
    app.get(route, PUBLIC, (request, reply) => reply.sendFile(fileName, { cacheControl: false }));
  }
}
