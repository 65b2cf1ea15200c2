import { loadAtomFeed, loadCapDocument, loadLatestCapDocument, loadRssFeed } from './service.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { campusFilterSchema, parsePathId } from '../../infrastructure/http/requests.js';
import { addEtag, sendWithEtag } from '../../infrastructure/http/responses.js';

function sendXml(reply, mediaType, xml) {
  return sendWithEtag(reply, addEtag({ body: xml, type: `${mediaType}; charset=utf-8` }));
}

/** `app` is a plugin scope, so only these routes are readable from other origins. */
export function registerCapFeedRoutes(app, context) {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  app.get('/feeds/cap.atom', PUBLIC, async ({ query }, reply) => {
    const xml = await loadAtomFeed(context, campusFilterSchema.parse(query.campus));
    return sendXml(reply, 'application/atom+xml', xml);
  });

  app.get('/feeds/active.rss', PUBLIC, async ({ query }, reply) => {
    const xml = await loadRssFeed(context, campusFilterSchema.parse(query.campus));
    return sendXml(reply, 'application/rss+xml', xml);
  });

  app.get('/feeds/cap/latest.xml', PUBLIC, async ({ query }, reply) => {
    const xml = await loadLatestCapDocument(context, campusFilterSchema.parse(query.campus));
    return sendXml(reply, 'application/cap+xml', xml);
  });

  app.get('/feeds/cap/:id.xml', PUBLIC, async (request, reply) => {
    const xml = await loadCapDocument(context, parsePathId(request));
    return sendXml(reply, 'application/cap+xml', xml);
  });
}
