import { createAtomFeed } from './atomFeed.js';
import { createCapDocument } from './capDocument.js';
import { listPublicAlerts } from '../../alerts/queries.js';
import { requireThread } from '../../alerts/service.js';
import { requireCampuses, resolveCampusIds } from '../../directory/campuses/service.js';
import { loadDistrict } from '../../directory/district/service.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { loadCampusAreas } from '../campusAreas.js';

const FEED_ENTRY_COUNT = 100;

async function loadPublisher(context) {
  const district = await loadDistrict(context);
  return { name: district.name ?? 'Quadlight', url: context.config.publicUrl };
}

/**
 * Throws a 400 for an unknown id in `campusIds`, so that a mistyped feed URL fails instead of
 * omitting that campus's alerts.
 */
export async function loadAtomFeed(context, campusIds) {
  const { cache, pool } = context;
  const publisher = await loadPublisher(context);
  return cache.loadValue('alerts', `atom ${campusIds} ${publisher.name}`, async () => {
    const currentIds = await resolveCampusIds(pool, campusIds);
    await requireCampuses(pool, currentIds, 'campus');
    const alerts = await listPublicAlerts(pool, currentIds, { limit: FEED_ENTRY_COUNT });
    return createAtomFeed(alerts, { publisher, campusIds });
  });
}

export async function loadCapDocument(context, alertId) {
  const thread = await requireThread(context.pool, alertId);
  const alert = requireRecord(thread.alert.mode === 'test' ? null : thread.alert, 'Alert');
  return createCapDocument(alert, {
    earlierAlerts: thread.alerts.filter(({ sentAt }) => sentAt < alert.sentAt).reverse(),
    publisher: await loadPublisher(context),
    campuses: await loadCampusAreas(context),
  });
}
