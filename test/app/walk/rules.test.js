import * as fc from 'fast-check';

import { getWalkPhase, mergeWalk } from '../../../src/state/walks/rules.js';

function createView(id, state, serverTimeMs) {
  const createdAt = new Date(id === 'first' ? 0 : 10).toISOString();
  return { id, state, createdAt, serverTime: new Date(serverTimeMs).toISOString() };
}

const OPEN_VIEWS = [
  createView('first', 'invited', 0),
  createView('first', 'accepted', 1),
  createView('first', 'active', 2),
  createView('first', 'active', 3),
];

function expectEveryOrder({ storedWalk = null, views }, checkWalk) {
  const orders = fc.shuffledSubarray(views, { minLength: views.length });
  const property = fc.property(orders, (orderedViews) => {
    checkWalk(orderedViews.reduce((walk, view) => mergeWalk(walk, view, 0), storedWalk));
  });
  fc.assert(property, { seed: 1 });
}

test('views of one walk give the newest, in whatever order they arrive', () => {
  expectEveryOrder({ views: OPEN_VIEWS }, (walk) => expect(walk).toMatchObject(OPEN_VIEWS.at(-1)));
});

test('no late view reopens a walk that the server has ended', () => {
  const views = [...OPEN_VIEWS, createView('first', 'arrived', 2)];

  expectEveryOrder({ storedWalk: OPEN_VIEWS[0], views }, (walk) =>
    expect(getWalkPhase(walk)).toBe('arrived')
  );
});

test('no view reopens a walk that the walker has cancelled', () => {
  const storedWalk = { ...OPEN_VIEWS[0], endEvent: 'cancel' };

  expectEveryOrder({ storedWalk, views: OPEN_VIEWS }, (walk) =>
    expect(getWalkPhase(walk)).toBe('cancelled')
  );
});

test('no view of an earlier walk replaces the next one', () => {
  const views = [...OPEN_VIEWS, createView('second', 'invited', 10)];

  expectEveryOrder({ views }, (walk) => expect(walk.id).toBe('second'));
});
