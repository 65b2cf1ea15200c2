import { getRoomKey } from '@quadlight/common/rooms.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

for (const spellings of [
  ['214', 'Room 214', 'rm 214', 'RM. #214', 'room214', 'Salón núm. 214', ' ２１４ '],
  ['B-214', 'b214', 'Room B 214'],
]) {
  test(`${spellings.join(', ')} are one room`, () => {
    assert.equal(new Set(spellings.map(getRoomKey)).size, 1);
  });
}

test('different rooms keep different keys', () => {
  const rooms = ['214', '214B', 'N214', '2-14', 'Floor 2', 'Room 2', 'Restroom 2'];

  assert.equal(new Set(rooms.map(getRoomKey)).size, rooms.length);
});

test('text that names no room has no key', () => {
  assert.deepEqual([null, '', ' ? ', 'Room'].map(getRoomKey), [null, null, null, null]);
});

test('the word "Room" before any text does not change its key', () => {
  expectProperty(
    fc.property(fc.string(), (room) => getRoomKey(`Room ${room}`) === getRoomKey(room))
  );
});
