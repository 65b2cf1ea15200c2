import { MINUTE_MS } from '@quadlight/common/time.js';

import { DEFAULT_FEATURE_NAMES } from './defaultNames.js';
import { deleteFeatures, insertFeatures, listImportKeys } from './queries.js';
import { loadCampuses } from '../../directory/campuses/service.js';
import { publishDirectoryChange } from '../../infrastructure/cache.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { lockKey } from '../../infrastructure/database/rows.js';
import { ApiError, requireRecord } from '../../infrastructure/errors.js';
import { createThreadPool } from '../../infrastructure/threadPool.js';
import { recordAuditEntry } from '../../records/audit/service.js';

const STATUSES_BY_REFUSAL_CODE = { too_many_features: 413, unsupported_file: 415 };

const threadPool = createThreadPool(new URL('./worker.js', import.meta.url), {
  threadCount: 1,
  maxQueueSize: 4,
  taskTimeoutMs: MINUTE_MS,
  idleTimeoutMs: MINUTE_MS,
});

/** Runs the function `name` of worker.js on `task`, and throws its refusal as an ApiError. */
async function runImportTask(name, task) {
  const { refusal, ...result } = await threadPool.runTask(name, task);
  if (refusal) {
    const { code, message, ...details } = refusal;
    throw new ApiError(STATUSES_BY_REFUSAL_CODE[code] ?? 400, code, message, details);
  }
  return result;
}

async function requireCampus(context, campusId) {
  const campuses = await loadCampuses(context);
  const campus = campuses.find(({ id }) => id === campusId);
  return requireRecord(campus, 'Campus');
}

async function createTask(context, { campusId, layer, bytes, columns, filter }) {
  const campus = await requireCampus(context, campusId);
  const existingKeys = await listImportKeys(context.pool, { campusId, layer });
  return { bytes, layer, campus, existingKeys, columnOverrides: columns, requestedFilter: filter };
}

function lockLayer(client, { campusId, layer }) {
  return lockKey(client, `map layer ${campusId} ${layer}`);
}

function createAuditEntry(action, campus, layer, featureCount) {
  const summary = `${campus.name}: ${DEFAULT_FEATURE_NAMES[layer]} (${featureCount})`;
  return { action, subjectId: campus.id, summary, campusIds: [campus.id] };
}

/** Resolves to the JSON bytes of what `importMapFile` would do. */
export async function previewMapFile(context, request) {
  const { previewJson } = await runImportTask('createPreview', await createTask(context, request));
  return previewJson;
}

export async function importMapFile(context, staffUser, request) {
  const task = await createTask(context, request);
  const { batches, ...summary } = await runImportTask('createBatches', task);
  return runTransaction(context.pool, async (client) => {
    await lockLayer(client, request);
    let importedCount = 0;
    for (const featuresJson of batches) {
      importedCount += await insertFeatures(client, request, featuresJson);
    }
    const auditEntry = createAuditEntry('mapLayer.import', task.campus, task.layer, importedCount);
    await recordAuditEntry(client, staffUser, auditEntry);
    if (importedCount > 0) {
      await publishDirectoryChange(client, 'mappoints');
    }
    return { importedCount, ...summary };
  });
}

export async function clearMapLayer(context, staffUser, { campusId, layer }) {
  const campus = await requireCampus(context, campusId);
  await runTransaction(context.pool, async (client) => {
    await lockLayer(client, { campusId, layer });
    const deletedCount = await deleteFeatures(client, { campusId, layer });
    const auditEntry = createAuditEntry('mapLayer.delete', campus, layer, deletedCount);
    await recordAuditEntry(client, staffUser, auditEntry);
    if (deletedCount > 0) {
      await publishDirectoryChange(client, 'mappoints');
    }
  });
}
