import { receiveCapMessage } from './service.js';
import { getBearerToken, PUBLIC } from '../../infrastructure/http/access.js';
import { authenticateIntegration } from '../integrations/service.js';

const MEDIA_TYPES = ['application/cap+xml', 'application/xml', 'text/xml'];
const MESSAGE_MAX_SIZE_BYTES = 1024 * 1024;

function getCharset({ headers }) {
  return headers['content-type']?.match(/;\s*charset="?([\w.:-]+)/i)?.[1];
}

/** `app` is a plugin scope, so the XML parser and the hook apply to no other route. */
export function registerCapInboundRoutes(app, context) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    MEDIA_TYPES,
    { parseAs: 'buffer', bodyLimit: MESSAGE_MAX_SIZE_BYTES },
    async (request, bytes) => bytes
  );

  // The key is checked before the body is read.
  app.decorateRequest('integration', null);
  app.addHook('onRequest', async (request) => {
    request.integration = await authenticateIntegration(context, getBearerToken(request));
  });

  app.post('/integrations/cap', PUBLIC, (request) => {
    const document = { bytes: request.body ?? Buffer.alloc(0), charset: getCharset(request) };
    return receiveCapMessage(context, request.integration, document);
  });
}
