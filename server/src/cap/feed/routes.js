import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';

import { loadAtomFeed, loadCapDocument, loadLatestCapDocument, loadRssFeed } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { campusFilterSchema, parsePathId } from '../../infrastructure/http/requests.js';
import { addEtag, sendPossiblyStale } from '../../infrastructure/http/responses.js';
import { loadWithStaleFallback } from '../../infrastructure/staleFallback.js';

/** `app` is a plugin scope, so only these routes are readable from other origins. */
export function registerCapFeedRoutes(app, context) {
  /** Sends `loadXml(context, parameter)`, which must also work with a stale context. */
  async function sendXml(reply, mediaType, loadXml, parameter) {
    const { value: body, staleSince } = await loadWithStaleFallback(context, (loadContext) =>
      loadXml(loadContext, parameter)
    );
    const value = addEtag({ body, type: `${mediaType}; charset=utf-8` });
    return sendPossiblyStale(reply, { value, staleSince });
  }

  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': STALE_SINCE_HEADER,
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  app.get('/feeds/cap.atom', PUBLIC, ({ query }, reply) =>
    sendXml(reply, 'application/atom+xml', loadAtomFeed, campusFilterSchema.parse(query.campus))
  );

  app.get('/feeds/active.rss', PUBLIC, ({ query }, reply) =>
    sendXml(reply, 'application/rss+xml', loadRssFeed, campusFilterSchema.parse(query.campus))
  );

  app.get('/feeds/cap/latest.xml', PUBLIC, ({ query }, reply) =>
    sendXml(
      reply,
      'application/cap+xml',
      loadLatestCapDocument,
      campusFilterSchema.parse(query.campus)
    )
  );

  app.get('/feeds/cap/:id.xml', PUBLIC, (request, reply) =>
    sendXml(reply, 'application/cap+xml', loadCapDocument, parsePathId(request))
  );
}
