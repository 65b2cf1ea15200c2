import { receiveCapMessage, recordRefusal } from './service.js';
import { getBearerToken, PUBLIC } from '../../infrastructure/http/access.js';
import { authenticateIntegration } from '../integrations/service.js';
import { DOCUMENT_MAX_SIZE_BYTES } from '../limits.js';

const MEDIA_TYPES = ['application/cap+xml', 'application/xml', 'text/xml'];
const REFUSAL_REASONS_BY_STATUS = { 400: 'invalid_cap', 413: 'too_large', 415: 'invalid_cap' };

/** `app` is a plugin scope, so the XML parser and the hook apply to no other route. */
export function registerCapInboundRoutes(app, context) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    MEDIA_TYPES,
    { parseAs: 'buffer', bodyLimit: DOCUMENT_MAX_SIZE_BYTES },
    async (request, bytes) => bytes
  );

  // The key is checked before the body is read.
  app.decorateRequest('integration', null);
  app.addHook('onRequest', async (request) => {
    request.integration = await authenticateIntegration(context, getBearerToken(request));
  });

  app.addHook('onError', async ({ integration }, reply, error) => {
    const reason = REFUSAL_REASONS_BY_STATUS[error.status ?? error.statusCode];
    if (integration && reason) {
      await recordRefusal(context, integration, { reason });
    }
  });

  app.post('/integrations/cap', PUBLIC, (request) => {
    const document = {
      bytes: request.body ?? Buffer.alloc(0),
      contentType: request.headers['content-type'],
    };
    return receiveCapMessage(context, request.integration, document);
  });
}
