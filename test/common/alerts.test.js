import {
  getThreadStatus,
  groupAlertThreads,
  selectBannerThreads,
} from '@quadlight/common/alerts.js';
import { addModeLabel } from '@quadlight/common/modeLabels.js';
import {
  fillPlaceholders,
  hasPlaceholder,
  listPlaceholders,
} from '@quadlight/common/placeholders.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { expectProperty } from '../support/assertions.js';

const NOW = 500;

function createAlert(id, sentAt, fields) {
  return {
    id,
    sentAt,
    parentId: null,
    kind: 'alert',
    mode: 'live',
    severity: 'info',
    expiresAt: 1000,
    ...fields,
  };
}

function listBannerIds(alerts) {
  return selectBannerThreads(groupAlertThreads(alerts), NOW).map((thread) => thread.id);
}

test('every arrival order gives the same threads', () => {
  const alerts = [
    createAlert('a', 1),
    createAlert('b', 2, { parentId: 'a', kind: 'update' }),
    createAlert('c', 3, { parentId: 'a', kind: 'allClear' }),
    createAlert('d', 3),
  ];
  const arrivalOrders = fc.shuffledSubarray(alerts, { minLength: alerts.length });

  expectProperty(
    fc.property(arrivalOrders, (order) =>
      assert.deepEqual(groupAlertThreads(order), groupAlertThreads(alerts))
    )
  );
});

test('a cancellation ends its thread before the original arrives', () => {
  const [thread] = groupAlertThreads([createAlert('b', 2, { parentId: 'a', kind: 'cancel' })]);

  assert.equal(getThreadStatus(thread, NOW), 'cancel');
});

test('an older active emergency stays above the latest alert', () => {
  const alerts = [
    createAlert('a', 1, { severity: 'emergency' }),
    createAlert('b', 2),
    createAlert('c', 3),
  ];

  assert.deepEqual(listBannerIds(alerts), ['a', 'c']);
});

test('a newer drill or notice leaves a real warning on the banner', () => {
  const alerts = [
    createAlert('warning', 1, { severity: 'warning' }),
    createAlert('drill', 2, { severity: 'emergency', mode: 'drill' }),
    createAlert('notice', 3),
  ];

  assert.deepEqual(listBannerIds(alerts), ['warning', 'notice']);
});

test("a drill's update ranks below every real alert", () => {
  const drillFields = { severity: 'emergency', mode: 'drill' };
  const alerts = [
    createAlert('drill', 1, drillFields),
    createAlert('fire', 2, { severity: 'emergency' }),
    createAlert('warning', 3, { severity: 'warning' }),
    createAlert('update', 4, { ...drillFields, parentId: 'drill', kind: 'update' }),
  ];

  assert.deepEqual(listBannerIds(alerts), ['fire', 'warning', 'drill']);
});

test('an expired alert leaves the banner', () => {
  assert.deepEqual(listBannerIds([createAlert('a', 1, { expiresAt: NOW })]), []);
});

test('a drill label is never doubled', () => {
  assert.equal(addModeLabel('DRILL: Lockdown', 'drill', 'en'), 'DRILL: Lockdown');
});

test('placeholder names ignore case and spacing', () => {
  assert.deepEqual(listPlaceholders('{{Building}} or {{ building }}'), ['building']);
});

test('a blank value leaves its placeholder unfilled', () => {
  assert.equal(fillPlaceholders('{{a}} {{b}}', { a: '$& Hall', b: ' ' }), '$& Hall {{b}}');
});

test('a partly deleted placeholder is detected', () => {
  assert.equal(hasPlaceholder('Leave {{building now'), true);
});
