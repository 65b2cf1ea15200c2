import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';

import { applyWalkFrame } from '../../../web/src/watcher/walkFrames.js';

function createPointFrame(epochMs) {
  const time = new Date(epochMs).toISOString();
  return { type: 'walk:point', data: { recordedAt: time, lastPointAt: time } };
}

test('repeated and late points never move the walk back', () => {
  const property = fc.property(fc.array(fc.nat(20), { minLength: 1 }), (epochTimesMs) => {
    const walk = epochTimesMs.map(createPointFrame).reduce(applyWalkFrame, { points: [] });

    const pathTimes = walk.points.map(({ recordedAt }) => recordedAt);
    expect(pathTimes).toEqual([...new Set(pathTimes)].sort());
    expect(Date.parse(walk.lastPointAt)).toBe(Math.max(...epochTimesMs));
  });
  fc.assert(property, { seed: 7 });
});
