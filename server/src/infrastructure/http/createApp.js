import fastifyCookie from '@fastify/cookie';
import fastifyMultipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import helmet, {
  crossOriginResourcePolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';

import { handleError, handleUnknownRoute } from './errorHandler.js';

// Created once: @fastify/helmet parses the policy again for each request.
function createDocumentMiddleware(publicUrl) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // In Safari on iOS 15, 'self' does not match a WebSocket URL.
        connectSrc: ["'self'", publicUrl.replace('http', 'ws')],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
}

/** A browser runs nothing in JSON, so it gets none of the 600 bytes of headers for documents. */
function addSecurityHeaders(app, publicUrl) {
  const documentMiddlewares = [createDocumentMiddleware(publicUrl)];
  const jsonMiddlewares = [
    crossOriginResourcePolicy(),
    strictTransportSecurity(),
    xContentTypeOptions(),
  ];
  app.addHook('onSend', (request, reply, payload, done) => {
    const isJson = reply.getHeader('content-type')?.startsWith('application/json');
    for (const setHeaders of isJson ? jsonMiddlewares : documentMiddlewares) {
      setHeaders(request.raw, reply.raw, () => {});
    }
    done();
  });
}

// Logs only these four properties, because others, such as pg's `detail`, can hold row values or
// tokens.
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

/** HTTP clients set a default content type even on a POST or DELETE that has no body. */
function removeUnusedContentType({ headers }) {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
    delete headers['content-type'];
  }
}

/** Creates the Fastify instance with its plugins and error handling, and no routes. */
export function createApp(config) {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: { err: serializeError } },
    // A request log would record when and from where an anonymous tip was sent.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    // Messaging apps and people add a slash to the end of a link.
    routerOptions: { ignoreTrailingSlash: true },
    requestTimeout: 120_000,
    // Serves a request that arrives on an open connection after close() was called.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);

  app.register(fastifyCookie, { hook: false });
  app.register(fastifyMultipart);
  addSecurityHeaders(app, config.publicUrl);
  app.addHook('onRequest', async (request, reply) => {
    removeUnusedContentType(request.raw);
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });
  return app;
}
