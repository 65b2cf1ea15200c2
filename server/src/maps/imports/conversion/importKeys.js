import { createHash } from 'node:crypto';

/**
 * Gives each feature an `importKey` that is the same in every import of the file. Equal features
 * are numbered, because two AEDs on different floors can share a name and a position.
 */
export function addImportKeys(features, layer) {
  const countsByDigest = new Map();
  return features.map((feature) => {
    const identity = JSON.stringify([layer, feature.name, feature.geometry]);
    const digest = createHash('sha256').update(identity).digest('base64url');
    const occurrenceCount = (countsByDigest.get(digest) ?? 0) + 1;
    countsByDigest.set(digest, occurrenceCount);
    return { ...feature, importKey: `${digest}:${occurrenceCount}` };
  });
}
