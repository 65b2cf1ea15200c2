// These functions run in a worker thread.
import { listCampusTiles } from './rendering/listCampusTiles.js';
import { renderTile } from './rendering/renderTile.js';
import { createScene } from './rendering/scene.js';

let cachedScene = null;

function getScene({ version, featuresJson }) {
  if (cachedScene?.version !== version) {
    const features = JSON.parse(Buffer.from(featuresJson).toString());
    cachedScene = { version, ...createScene(features) };
  }
  return cachedScene;
}

export function renderSnapshotTile({ snapshot, tile }) {
  return renderTile(getScene(snapshot), tile);
}

export function listSnapshotTiles({ snapshot, campus }) {
  return listCampusTiles(getScene(snapshot), campus);
}
