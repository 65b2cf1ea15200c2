import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyWalkFrame } from '../../../web/src/watcher/walkFrames.js';
import { expectProperty } from '../../support/assertions.js';

function createPointFrame(epochMs) {
  const time = new Date(epochMs).toISOString();
  return { type: 'walk:point', data: { recordedAt: time, lastPointAt: time } };
}

test('repeated and late points never move the walk back', () => {
  const property = fc.property(fc.array(fc.nat(20), { minLength: 1 }), (epochTimesMs) => {
    const walk = epochTimesMs.map(createPointFrame).reduce(applyWalkFrame, { points: [] });

    const pathTimes = walk.points.map(({ recordedAt }) => recordedAt);
    assert.deepEqual(pathTimes, [...new Set(pathTimes)].sort());
    assert.equal(Date.parse(walk.lastPointAt), Math.max(...epochTimesMs));
  });
  expectProperty(property);
});

test('the frame of a point that is already in the path updates lastPointAt', () => {
  const frame = createPointFrame(2000);
  const walk = { points: [{ recordedAt: frame.data.recordedAt }], lastPointAt: null };

  assert.equal(applyWalkFrame(walk, frame).lastPointAt, frame.data.lastPointAt);
});
