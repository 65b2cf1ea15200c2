// These functions run in a worker thread. They return geometry already serialized, because copying
// a million vertices between threads as objects would block the event loop.
import { createHash } from 'node:crypto';

import { convertMapFile } from './conversion/convertMapFile.js';

const FEATURES_PER_BATCH = 250;

/**
 * Gives each feature an `importKey` that is the same in every import of the file. Equal features
 * are numbered, because two AEDs on different floors can share a name and a position.
 */
function addImportKeys(features, layer) {
  const countsByDigest = new Map();
  return features.map((feature) => {
    const identity = JSON.stringify([layer, feature.name, feature.geometry]);
    const digest = createHash('sha256').update(identity).digest('base64url');
    const occurrenceCount = (countsByDigest.get(digest) ?? 0) + 1;
    countsByDigest.set(digest, occurrenceCount);
    return { ...feature, importKey: `${digest}:${occurrenceCount}` };
  });
}

function findNewFeatures({ bytes, existingKeys, ...options }) {
  const { refusal, features, skippedFeatures, columns, filter } = convertMapFile(bytes, options);
  if (refusal) {
    return { refusal: { ...refusal, columns, filter } };
  }
  const existingKeySet = new Set(existingKeys);
  const keyedFeatures = addImportKeys(features, options.layer);
  const repeatedFeatures = keyedFeatures
    .filter((feature) => existingKeySet.has(feature.importKey))
    .map(({ index, rowNumber, name }) => ({
      index,
      rowNumber,
      name,
      code: 'already_imported',
      reason: 'It was imported before.',
    }));
  return {
    features: keyedFeatures.filter((feature) => !existingKeySet.has(feature.importKey)),
    skippedFeatures: [...skippedFeatures, ...repeatedFeatures].sort(
      (first, second) => first.index - second.index
    ),
    columns,
    filter,
  };
}

/** Returns `{previewJson}`, the response body of a dry run, or `{refusal}`. */
export function createPreview(task) {
  const { refusal, features, ...summary } = findNewFeatures(task);
  if (refusal) {
    return { refusal };
  }
  const preview = {
    importedCount: features.length,
    ...summary,
    features: features.map(({ importKey, rowNumber, ...feature }) => feature),
  };
  return { previewJson: new TextEncoder().encode(JSON.stringify(preview)) };
}

/**
 * Returns `{batches, skippedFeatures, columns, filter}`, each batch a JSON array of features, or
 * `{refusal}`.
 */
export function createBatches(task) {
  const { refusal, features, ...summary } = findNewFeatures(task);
  if (refusal) {
    return { refusal };
  }
  const batches = [];
  for (let start = 0; start < features.length; start += FEATURES_PER_BATCH) {
    batches.push(JSON.stringify(features.slice(start, start + FEATURES_PER_BATCH)));
  }
  return { batches, ...summary };
}
