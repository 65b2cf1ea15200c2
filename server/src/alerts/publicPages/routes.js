import { LANGUAGES } from '@quadlight/common/enums.js';
import { idSchema } from '@quadlight/common/schemas/fields.js';
import Negotiator from 'negotiator';

import { renderAlertPage } from './alertPage.js';
import { renderDisplayPage } from './displayPage.js';
import { getCachedPage } from './pageCache.js';
import { renderPrivacyPage } from './privacyPage.js';
import { findThread, loadOldThread, loadPublicSnapshot } from './service.js';
import { renderStatusPage } from './statusPage.js';
import { PUBLIC } from '../../infrastructure/http/access.js';
import { sendPossiblyStale } from '../../infrastructure/http/responses.js';
import { loadWithStaleFallback } from '../../infrastructure/staleFallback.js';

// A search engine may list the page, but its excerpt would be out of date.
const INDEXED_WITHOUT_EXCERPT = { 'x-robots-tag': 'nosnippet, noarchive' };

function chooseLanguage(request) {
  const { lang } = request.query;
  return LANGUAGES.includes(lang) ? lang : (new Negotiator(request).language(LANGUAGES) ?? 'en');
}

/** Refuses nothing: for an unknown campus, a page says so and shows every campus's alerts. */
function parseCampusIds({ query }) {
  return [query.campus || []].flat().map((campusId) => campusId.trim().toLowerCase());
}

async function loadSnapshotWithAlert(context, alertId) {
  const snapshot = await loadPublicSnapshot(context);
  if (!alertId || findThread(snapshot, alertId)) {
    return snapshot;
  }
  const oldThread = await loadOldThread(context, alertId);
  return oldThread ? { ...snapshot, threads: [...snapshot.threads, oldThread] } : snapshot;
}

export function registerPublicPageRoutes(app, context) {
  async function sendPage(reply, renderPage, parameters, loadSnapshot = loadPublicSnapshot) {
    const { value: snapshot, staleSince } = await loadWithStaleFallback(
      context,
      loadSnapshot,
      loadPublicSnapshot
    );
    const language = chooseLanguage(reply.request);
    const page = getCachedPage(context, snapshot, renderPage, {
      ...parameters,
      language,
      staleSince,
    });
    reply.header('vary', 'accept-language');
    return page.statusCode === 200
      ? sendPossiblyStale(reply, { value: page, staleSince })
      : reply.code(page.statusCode).type(page.type).send(page.body);
  }

  app.get('/', PUBLIC, (request, reply) => {
    reply.headers(INDEXED_WITHOUT_EXCERPT);
    return sendPage(reply, renderStatusPage, { campusIds: parseCampusIds(request) });
  });

  app.get('/a/:alertId', PUBLIC, ({ params }, reply) => {
    const alertId = idSchema.safeParse(params.alertId).data;
    return sendPage(reply, renderAlertPage, { alertId }, () =>
      loadSnapshotWithAlert(context, alertId)
    );
  });

  app.get('/display', PUBLIC, (request, reply) =>
    sendPage(reply, renderDisplayPage, { campusIds: parseCampusIds(request) })
  );

  app.get('/privacy', PUBLIC, (request, reply) => {
    reply.removeHeader('x-robots-tag');
    return sendPage(reply, renderPrivacyPage, {});
  });
}
