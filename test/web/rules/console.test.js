import { ALERT_MODES, FOLLOW_UP_KINDS } from '@quadlight/common/enums.js';
import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { followUpSchema } from '@quadlight/common/schemas/alerts.js';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createFollowUpText } from '../../../web/src/console/alerts/followUps/followUpText.js';
import { createId } from '../../../web/src/console/api/createId.js';
import { describeError } from '../../../web/src/console/components/status/errorMessages.js';
import { groupByBuilding } from '../../../web/src/console/helpRequests/helpRequestOrder.js';
import { selectUnseenChanges } from '../../../web/src/console/helpRequests/helpRequestRules.js';
import { expectProperty } from '../../support/assertions.js';

const helpRequestsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    isHurt: fc.boolean(),
    state: fc.constantFrom('open', 'acknowledged', 'cancelled'),
    createdAt: fc.nat(3).map((timeMs) => new Date(timeMs).toISOString()),
    proximity: fc.option(
      fc.record({
        isOnCampus: fc.boolean(),
        isCampusUncertain: fc.boolean(),
        campusId: fc.constantFrom('north', 'south'),
        buildingId: fc.constantFrom('library', 'arts', null),
      })
    ),
  }),
  { selector: ({ id }) => id }
);

function createTextArbitrary(maxLength) {
  return fc
    .tuple(fc.constantFrom('a', 'ñ', '🚨'), fc.integer({ min: 1, max: maxLength }))
    .map(([character, length]) => character.repeat(length));
}

const TEXT_SHAPE = {
  title: createTextArbitrary(ALERT_TITLE_MAX_LENGTH),
  body: createTextArbitrary(ALERT_BODY_MAX_LENGTH),
};

const alertArbitrary = fc
  .record({
    ...TEXT_SHAPE,
    mode: fc.constantFrom(...ALERT_MODES),
    translations: fc.record({ es: fc.record(TEXT_SHAPE) }, { requiredKeys: [] }),
    followUps: fc.constant([]),
  })
  .map(applyModeLabel);

test('grouping lists every help request once', () => {
  const property = fc.property(helpRequestsArbitrary, (helpRequests) => {
    const listIds = (records) => records.map(({ id }) => id).sort();
    const groupedRequests = groupByBuilding(helpRequests).flatMap((group) => group.helpRequests);
    assert.deepEqual(listIds(groupedRequests), listIds(helpRequests));
  });
  expectProperty(property);
});

test('two buildings with one name are two groups', () => {
  const helpRequests = ['east', 'west'].map((id) => ({
    id,
    createdAt: new Date(0).toISOString(),
    proximity: { isOnCampus: true, campusName: 'North', buildingId: id, buildingName: 'Portable' },
  }));

  assert.equal(groupByBuilding(helpRequests).length, 2);
});

test('the order of the queue does not depend on the order of arrival', () => {
  const property = fc.property(helpRequestsArbitrary, (helpRequests) => {
    assert.deepEqual(groupByBuilding(helpRequests.toReversed()), groupByBuilding(helpRequests));
  });
  expectProperty(property);
});

test('the changes after a revision include a message that a colleague has read', () => {
  const timeline = [
    { type: 'requested', createdAt: '10:00' },
    { type: 'updated', createdAt: '10:02' },
    { type: 'acknowledged', createdAt: '10:04' },
  ];
  const messages = [
    { sender: 'user', sentAt: '10:01', readAt: '10:01' },
    { sender: 'user', sentAt: '10:03', readAt: '10:03' },
    { sender: 'staff', sentAt: '10:05', readAt: null },
  ];

  assert.deepEqual(selectUnseenChanges({ revision: 4, timeline, messages }, 2), {
    timeline: [timeline[1]],
    messages: [messages[1]],
  });
});

test('the prefilled follow-up of any alert is valid', () => {
  const property = fc.property(
    alertArbitrary,
    fc.constantFrom(...FOLLOW_UP_KINDS),
    (alert, kind) => {
      const followUp = { id: createId(), kind, ...createFollowUpText(alert, kind) };
      assert.equal(followUpSchema.safeParse(followUp).error, undefined);
    }
  );
  expectProperty(property);
});

test('every error code of the API reference has its own words', () => {
  const codes = readFileSync('docs/api.md', 'utf8')
    .match(/^\| [45]\d\d .*/gm)
    .flatMap((row) => row.match(/(?<=`)\w+(?=`)/g));
  const describeCode = (code) => describeError({ status: 400, code, body: {} });

  assert.ok(codes.includes('rate_limit'));
  assert.deepEqual(
    codes.filter((code) => describeCode(code) === describeCode('unlisted')),
    []
  );
});
