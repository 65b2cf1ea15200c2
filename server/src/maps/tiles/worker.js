// These functions run in a worker thread.
import { listCampusTiles } from './rendering/listCampusTiles.js';
import { renderTile } from './rendering/renderTile.js';
import { createScene } from './rendering/scene.js';

let cachedScene = null;

function getScene({ version, jsonLines }) {
  if (cachedScene?.version !== version) {
    const lines = Buffer.from(jsonLines).toString().split('\n').filter(Boolean);
    const features = lines.map((line) => JSON.parse(line));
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
