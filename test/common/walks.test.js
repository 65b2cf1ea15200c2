import { isAtDrivingSpeed, isPointDue } from '@quadlight/common/tracking.js';
import { getNextWalkState, isArrivalFix, isWalkOpen } from '@quadlight/common/walks.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';
import { createPoint, NORTH_CAMPUS } from '../support/records.js';

const eventSequences = fc.array(
  fc.constantFrom('accept', 'decline', 'start', 'arrive', 'cancel', 'expire')
);

function listVisitedStates(events) {
  const states = ['invited'];
  for (const event of events) {
    const nextState = getNextWalkState(states.at(-1), event);
    if (nextState) {
      states.push(nextState);
    }
  }
  return states;
}

function createTrack(distancesM) {
  return distancesM.map((northM, index) => createPoint({ northM, recordedAt: index * 10_000 }));
}

test('no event sequence leaves an ended state', () => {
  expectProperty(
    fc.property(eventSequences, (events) =>
      listVisitedStates(events)
        .slice(0, -1)
        .every((state) => isWalkOpen({ state }))
    ),
    2000
  );
});

test('a walk arrives only after it was accepted and started', () => {
  const property = fc.property(eventSequences, (events) => {
    const path = listVisitedStates(events).join();
    return !path.includes('arrived') || path === 'invited,accepted,active,arrived';
  });

  expectProperty(property, 2000);
});

for (const [northM, accuracyM, expected] of [
  [29, 100, true],
  [31, 5, false],
  [0, 101, false],
  [0, 0, false],
  [0, null, false],
]) {
  test(`a fix ${northM} m away with accuracy ${accuracyM} arrives: ${expected}`, () => {
    assert.equal(isArrivalFix(createPoint({ northM, accuracyM }), NORTH_CAMPUS), expected);
  });
}

for (const [northM, recordedAt, expected] of [
  [0, 10_000, true],
  [16, 1000, true],
  [14, 9000, false],
]) {
  test(`a point after ${northM} m and ${recordedAt} ms is due: ${expected}`, () => {
    assert.equal(
      isPointDue(createPoint({ recordedAt: 0 }), createPoint({ northM, recordedAt })),
      expected
    );
  });
}

for (const [name, distancesM, expected] of [
  ['a car', [0, 120, 240], true],
  ['a runner', [0, 45, 90], false],
  ['one stray fix', [0, 300, 20], false],
  ['a single point', [0], false],
]) {
  test(`${name} is at driving speed: ${expected}`, () => {
    assert.equal(isAtDrivingSpeed(createTrack(distancesM)), expected);
  });
}
